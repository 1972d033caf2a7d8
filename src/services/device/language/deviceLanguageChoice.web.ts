import { BROWSER_LANGUAGE_KEY, LANGUAGE_PARAMETER } from '../../../../shared/languageTags';
import type { LanguageChoice } from './languageChoice';

/** In localStorage, where the page can read it before the app's script has arrived. */
export const deviceLanguageChoice: LanguageChoice = {
  read: async () => localStorage.getItem(BROWSER_LANGUAGE_KEY),
  async write(language) {
    if (language === null) localStorage.removeItem(BROWSER_LANGUAGE_KEY);
    else localStorage.setItem(BROWSER_LANGUAGE_KEY, language);
  },
  // Out of the address, so that a reload does not undo a later choice in Settings.
  async takeAsked() {
    const address = new URL(location.href);
    const language = address.searchParams.get(LANGUAGE_PARAMETER);
    if (language === null) return null;
    address.searchParams.delete(LANGUAGE_PARAMETER);
    history.replaceState(history.state, '', address);
    return language;
  },
  onAsked(listener) {
    function onStorage({ key }: StorageEvent): void {
      if (key === BROWSER_LANGUAGE_KEY) listener(null);
    }
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};
