import { firstOffered } from '../../shared/languageTags';

/** What `npm run check:languages` holds to the English. */
interface LanguageFile {
  app: object;
  pages: object;
}

/** Each under its own name, in the order that Settings lists them. */
export const LANGUAGES = {
  de: { name: 'Deutsch', load: () => import('./locales/de') },
  en: { name: 'English', load: () => import('./locales/en') },
  es: { name: 'Español', load: () => import('./locales/es') },
  fr: { name: 'Français', load: () => import('./locales/fr') },
  it: { name: 'Italiano', load: () => import('./locales/it') },
  nl: { name: 'Nederlands', load: () => import('./locales/nl') },
  pl: { name: 'Polski', load: () => import('./locales/pl') },
  sv: { name: 'Svenska', load: () => import('./locales/sv') },
} satisfies Record<string, { name: string; load(): Promise<LanguageFile> }>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The first wanted language that the app has, or else English. */
export const languageFor = (wanted: readonly unknown[]): Language =>
  firstOffered(wanted, LANGUAGE_CODES) ?? 'en';
