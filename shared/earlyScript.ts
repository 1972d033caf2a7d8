import { BROWSER_LANGUAGE_KEY, LANGUAGE_PARAMETER } from './languageTags';

/**
 * Written into the web app's page, to use the time in which the app's own script downloads. Its tag
 * names the other scripts in `data-` attributes. The server's policy allows this exact text.
 *
 * - The language downloads beside the app, and the later screens as soon as the app has arrived.
 * - The first formatter of each kind makes the browser load its locale data, which is slow.
 */
export const EARLY_SCRIPT = `try {
  const { later, ...languages } = document.currentScript.dataset;
  const preload = (href) =>
    document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
  addEventListener('DOMContentLoaded', () => preload(later));
  setTimeout(() => {
    new Intl.DateTimeFormat(undefined, { weekday: 'short', hour: 'numeric' }).format();
    new Intl.NumberFormat(undefined, { style: 'currency', currency: 'EUR' }).format(1);
    new Intl.PluralRules().select(1);
  });
  const scripts = new Map(Object.entries(languages));
  const asked = new URLSearchParams(location.search).get('${LANGUAGE_PARAMETER}');
  preload([asked, localStorage.getItem('${BROWSER_LANGUAGE_KEY}'), ...navigator.languages, 'en']
    .map((tag) => scripts.get(tag?.toLowerCase().split(/[^a-z]/)[0]))
    .find(Boolean));
} catch {}`;
