import { decimalPlaces, type Currency } from '../../shared/currencies';
import { languageOf } from '../../shared/languageTags';
import { cached } from './cached';
import { toMajorText, type Money } from './money/amounts';

export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceLocale {
  languageTag: string;
  /** The others that the user reads, best first. */
  otherLanguages?: readonly string[];
  region?: string | null;
  decimalMark: string;
  /** 0 is Sunday. */
  weekStartsOn: Weekday;
  /** The device's own clock style. Left out, the language tag decides. */
  hourCycle?: 'h12' | 'h23';
}

const isAmerican = (region?: string | null): boolean => region === 'US' || region === 'CA';

/** For a device that does not say. */
export const usualWeekStart = (region: string | null): Weekday => (isAmerican(region) ? 0 : 1);

const DATE_STYLES = {
  moment: { weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  momentWithYear: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  clock: { hour: 'numeric', minute: '2-digit' },
  month: { year: 'numeric', month: 'long' },
  monthName: { month: 'long' },
  monthInitial: { month: 'narrow' },
  weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formats extends DeviceLocale {
  /** The app's language, which the words in a date are in. */
  language: string;
  money(amount: Money): string;
  /** The amount as the price field would have it typed. */
  priceText(amount: Money): string;
  number(value: number): string;
  /** A share from 0 to 1. Only none is 0%, and only all is 100%. */
  percent(share: number): string;
  time(at: number | string, style: keyof typeof DATE_STYLES): string;
}

function currencyOptions(currency: Currency): Intl.NumberFormatOptions {
  const places = decimalPlaces(currency);
  return {
    style: 'currency',
    currency,
    minimumFractionDigits: places,
    maximumFractionDigits: places,
  };
}

/**
 * Months and days are counted in that calendar, so they must be named in it. Hermes on iOS
 * misreads the `calendar` option.
 */
const inGregorianCalendar = (languageTag: string): string =>
  languageTag.replace(/-u(?=-)(-ca(-\w{3,})+)?|$/, '-u-ca-gregory');

/** The app's language, as near to the device's way of writing dates as it comes. */
function tagForDates({ languageTag, region }: DeviceLocale, language: string): string {
  if (languageOf(languageTag) === language) return languageTag;
  // English for a region that has no rules of its own would put the month first.
  if (language === 'en' && !isAmerican(region)) return 'en-GB';
  return region ? `${language}-${region}` : language;
}

export function createFormats(locale: DeviceLocale, language = 'en'): Formats {
  const { languageTag, decimalMark, hourCycle } = locale;
  const dateTag = inGregorianCalendar(tagForDates(locale, language));
  // Making an `Intl` formatter costs far more than using one.
  const numbers = cached<Intl.NumberFormat>();
  const dates = cached<Intl.DateTimeFormat>();
  return {
    ...locale,
    language,
    // Hermes formats only numbers. No total has over 15 digits, so each one converts exactly.
    money: (amount) =>
      numbers(
        amount.currency,
        () => new Intl.NumberFormat(languageTag, currencyOptions(amount.currency))
      ).format(Number(toMajorText(amount))),
    priceText: (amount) => toMajorText(amount).replace('.', decimalMark === ',' ? ',' : '.'),
    number: (value) => numbers('plain', () => new Intl.NumberFormat(languageTag)).format(value),
    percent: (share) =>
      numbers('percent', () => new Intl.NumberFormat(languageTag, { style: 'percent' })).format(
        Number.isInteger(share) ? share : Math.min(0.99, Math.max(0.01, share))
      ),
    // A formatter keeps the zone it was made in, so travel needs a new one.
    time: (at, style) =>
      dates(
        `${style} ${new Date().getTimezoneOffset()}`,
        () => new Intl.DateTimeFormat(dateTag, { ...DATE_STYLES[style], hourCycle })
      ).format(new Date(at)),
  };
}
