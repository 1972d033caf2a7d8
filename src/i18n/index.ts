import { createInstance, type FormatterModule } from 'i18next';

import { app as en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

let formatNumber: (value: number) => string = String;

/** Every number in a sentence is written this way, whatever the language. */
export function setNumberFormat(format: (value: number) => string): void {
  formatNumber = format;
}

const i18n = createInstance().use({
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value) => (typeof value === 'number' ? formatNumber(value) : value),
} satisfies FormatterModule);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React already keeps users' text as text.
  interpolation: { escapeValue: false, alwaysFormat: true },
});

export const { t } = i18n;
