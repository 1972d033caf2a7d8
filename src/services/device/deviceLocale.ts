import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale, Weekday } from '../../domain/formats';

const SUNDAY_FIRST_REGIONS = ['US', 'CA'];

export function readDeviceLocale(): DeviceLocale & { region: string | null } {
  const [{ languageTag, decimalSeparator, regionCode }] = getLocales();
  // Phones count from 1 for Sunday. Browsers give none.
  const [{ firstWeekday }] = getCalendars();
  const usualStart = SUNDAY_FIRST_REGIONS.includes(regionCode ?? '') ? 0 : 1;
  return {
    languageTag,
    decimalMark: decimalSeparator ?? '.',
    weekStartsOn: firstWeekday ? ((firstWeekday - 1) as Weekday) : usualStart,
    region: regionCode,
  };
}
