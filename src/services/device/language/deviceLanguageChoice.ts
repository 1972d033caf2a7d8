import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { LANGUAGE_PARAMETER } from '../../../../shared/languageTags';
import type { LanguageChoice } from './languageChoice';

const KEY = 'language';

const askedBy = (link: string | null): string | null =>
  new URLSearchParams(link?.match(/\?([^#]*)/)?.[1]).get(LANGUAGE_PARAMETER);

/** The system reports that link for as long as the app runs. */
let isLaunchLinkTaken = false;

export const deviceLanguageChoice: LanguageChoice = {
  read: () => AsyncStorage.getItem(KEY),
  write: (language) =>
    language === null ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, language),
  async takeAsked() {
    if (isLaunchLinkTaken) return null;
    isLaunchLinkTaken = true;
    return askedBy(await Linking.getInitialURL());
  },
  onAsked(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const language = askedBy(url);
      if (language !== null) listener(language);
    });
    return () => subscription.remove();
  },
};
