import './pluralRules';

import { createInstance, type FormatterModule } from 'i18next';

import { LANGUAGES, type Language } from './languages';
import { general } from './locales/en/general';

const NAMESPACE = 'translation';

let formatNumber: (value: number) => string = String;

const i18n = createInstance().use({
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value) => (typeof value === 'number' ? formatNumber(value) : value),
} satisfies FormatterModule);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  // Enough to say that no language could be loaded.
  resources: { en: { [NAMESPACE]: general } },
  initAsync: false,
  // React already keeps users' text as text.
  interpolation: { escapeValue: false, alwaysFormat: true },
});

/** A browser fetches it, which can fail. */
export async function loadLanguage(language: Language): Promise<void> {
  i18n.addResourceBundle(language, NAMESPACE, (await LANGUAGES[language].load()).app);
}

/** Makes `t` answer in a loaded language, with every number in a sentence written by `number`. */
export function switchLanguage(language: Language, number: (value: number) => string): void {
  formatNumber = number;
  void i18n.changeLanguage(language);
}

export const languageInUse = (): string => i18n.language;

export const { t } = i18n;
