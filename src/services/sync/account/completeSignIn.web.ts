// The whole script of the page that the sign-in popup lands on. The app then closes the popup.
import { BROWSER_LANGUAGE_KEY, firstOffered } from '../../../../shared/languageTags';
import { SIGN_IN_CHANNEL } from './signInChannel';

/** By language, then by the `id` of an element. The web build fills it in. */
declare const PAGE_WORDS: Record<string, Record<string, string>>;

new BroadcastChannel(SIGN_IN_CHANNEL).postMessage(window.location.href);

const wanted = [localStorage.getItem(BROWSER_LANGUAGE_KEY), ...navigator.languages];
const language = firstOffered(wanted, Object.keys(PAGE_WORDS)) ?? 'en';
document.documentElement.lang = language;
for (const [id, text] of Object.entries(PAGE_WORDS[language] ?? {})) {
  document.getElementById(id)?.replaceChildren(text);
}
