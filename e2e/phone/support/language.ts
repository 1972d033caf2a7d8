import { languageFile } from '../../../src/i18n/languageFile';
import { DEVICE_LANGUAGES } from '../../support/languages';

const wanted = process.env.PHONE_LANGUAGE ?? 'en';
const chosen = DEVICE_LANGUAGES.find(({ language }) => language === wanted);
if (!chosen) throw new Error(`PHONE_LANGUAGE is "${wanted}", which the app does not have.`);

/** A journey that calls `test.use({ locale })` and taps by `words` runs in any language. */
export const { locale } = chosen;
export const words = languageFile(chosen.language).app;
