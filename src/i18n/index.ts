import { createInstance } from 'i18next';

import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React already keeps users' text as text.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
