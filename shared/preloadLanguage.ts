import { BROWSER_LANGUAGE_KEY, LANGUAGE_PARAMETER } from './languageTags';

/**
 * Written into the web app's page, with each language's script in a `data-` attribute, so that the
 * language downloads beside the app's own script. The server's policy allows this exact text.
 */
export const PRELOAD_LANGUAGE = `try {
  const scripts = new Map(Object.entries(document.currentScript.dataset));
  const asked = new URLSearchParams(location.search).get('${LANGUAGE_PARAMETER}');
  const href = [asked, localStorage.getItem('${BROWSER_LANGUAGE_KEY}'), ...navigator.languages, 'en']
    .map((tag) => scripts.get(tag?.toLowerCase().split(/[^a-z]/)[0]))
    .find(Boolean);
  const link = Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href });
  document.head.append(link);
} catch {}`;
