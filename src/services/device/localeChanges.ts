import { millisecondsInDay } from 'date-fns/constants';

import { onAppResume } from './appResume';
import { readDeviceLocale, type LocaleSettings } from './deviceLocale';

/** Hermes remembers 32 spans of time, and extends one to a date within 19 days of it. */
const DATES_TO_ASK = 64;
const DAYS_APART = 40;

/**
 * Hermes keeps the offsets that it has looked up, and React Native never tells it of a new zone.
 * It notices one only when asked about a date that it does not remember.
 */
function forgetOldZone(): void {
  for (let step = 1; step <= DATES_TO_ASK; step += 1) {
    new Date(Date.now() + step * DAYS_APART * millisecondsInDay).getTimezoneOffset();
  }
}

/**
 * Calls back when the app returns to another time zone, clock style or region.
 * Returns a function that stops it.
 */
export function onLocaleChange(listener: (locale: LocaleSettings) => void): () => void {
  let known = JSON.stringify(readDeviceLocale());
  return onAppResume(() => {
    const locale = readDeviceLocale();
    if (JSON.stringify(locale) === known) return;
    known = JSON.stringify(locale);
    forgetOldZone();
    listener(locale);
  });
}
