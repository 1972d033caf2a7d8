import { BROWSER_LANGUAGE_KEY, LANGUAGE_PARAMETER } from './languageTags';

export const LOCALE_DATA_FILE = 'load-locale-data.js';

/**
 * Written into the web app's page, to use the time in which the app's own script downloads. Its tag
 * names the other scripts in `data-` attributes. The server's policy allows this exact text.
 * The language downloads beside the app, and the later screens as soon as the app has arrived.
 */
export const EARLY_SCRIPT = `try {
  const { later, ...languages } = document.currentScript.dataset;
  const preload = (href) =>
    document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
  addEventListener('DOMContentLoaded', () => preload(later));
  new Worker('/${LOCALE_DATA_FILE}');
  const scripts = new Map(Object.entries(languages));
  const asked = new URLSearchParams(location.search).get('${LANGUAGE_PARAMETER}');
  preload([asked, localStorage.getItem('${BROWSER_LANGUAGE_KEY}'), ...navigator.languages, 'en']
    .map((tag) => scripts.get(tag?.toLowerCase().split(/[^a-z]/)[0]))
    .find(Boolean));
} catch {}`;
