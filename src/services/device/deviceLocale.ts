import { getCalendars, getLocales } from 'expo-localization';

import { usualWeekStart, type DeviceLocale, type Weekday } from '../../domain/formats';

export interface LocaleSettings extends DeviceLocale {
  region: string | null;
  timeZone: string | null;
}

export function readDeviceLocale(): LocaleSettings {
  const [{ languageTag, decimalSeparator, regionCode }, ...others] = getLocales();
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  return {
    languageTag,
    otherLanguages: others.map((other) => other.languageTag),
    decimalMark: decimalSeparator ?? '.',
    // Phones count from 1 for Sunday.
    weekStartsOn: firstWeekday ? ((firstWeekday - 1) as Weekday) : usualWeekStart(regionCode),
    hourCycle: uses24hourClock ? 'h23' : 'h12',
    region: regionCode,
    timeZone,
  };
}
