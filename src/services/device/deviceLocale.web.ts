import { usualWeekStart } from '../../domain/formats';
import type { LocaleSettings } from './deviceLocale';

/** Some browsers pass on the system's own name for it, such as `C` or `en_US.UTF-8@posix`. */
function browserLocale(): Intl.Locale {
  try {
    return new Intl.Locale(navigator.language.replace(/[.@].*/, '').replaceAll('_', '-'));
  } catch {
    return new Intl.Locale('en-US');
  }
}

export function readDeviceLocale(): LocaleSettings {
  const locale = browserLocale();
  const languageTag = locale.toString();
  // Many browsers send only a language, which stands for its usual region.
  const region = locale.maximize().region ?? null;
  const parts = new Intl.NumberFormat(languageTag).formatToParts(0.5);
  const clock = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag,
    otherLanguages: navigator.languages,
    hourCycle: clock.hour12 ? 'h12' : 'h23',
    decimalMark: parts.find(({ type }) => type === 'decimal')?.value ?? '.',
    weekStartsOn: usualWeekStart(region),
    region,
    timeZone: clock.timeZone,
  };
}
