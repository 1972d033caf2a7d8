import 'i18next';

import type { app, pages } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof app; pages: typeof pages };
  }
}
