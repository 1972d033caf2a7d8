import { createInstance, type TFunction } from 'i18next';

import { languageFile } from '../../src/i18n/languageFile';
import { LANGUAGE_CODES, type Language } from '../../src/i18n/languages';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../auth/fields';

/** The hosted pages' words in one language. */
export interface Wording {
  language: Language;
  t: TFunction<'pages'>;
}

export const PASSWORD_LENGTHS = { shortest: MIN_PASSWORD_LENGTH, longest: MAX_PASSWORD_LENGTH };

export async function loadWordings(): Promise<(language: Language) => Wording> {
  const i18n = createInstance();
  await i18n.init({
    fallbackLng: 'en',
    interpolation: {
      // The templates escape every value.
      escapeValue: false,
      defaultVariables: PASSWORD_LENGTHS,
    },
    // A key in a template is out of the compiler's sight.
    parseMissingKeyHandler(key) {
      throw new Error(`The pages have no wording for ${key}.`);
    },
  });
  for (const language of LANGUAGE_CODES) {
    i18n.addResourceBundle(language, 'pages', languageFile(language).pages);
  }
  return (language) => ({ language, t: i18n.getFixedT(language, 'pages') });
}
