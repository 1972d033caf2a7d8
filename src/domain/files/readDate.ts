import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { isExists } from 'date-fns/isExists';

import { timeSchema } from '../../../shared/records/schemas';
import { toMillis } from '../../../shared/time';
import { fold } from '../fold';
import { quickParser } from './quickParser';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateFormat {
  order: DateOrder;
  /** The zone of a time that names none. */
  zone: 'local' | 'utc';
}

const TIME =
  /[t\s,]+(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})[./-] ?(\d{1,2})[./-] ?(\d{1,2})\.?$/;
const YEAR_LAST = /^(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
/** Days since the end of 1899, as a spreadsheet keeps a date. These are the years 1982 to 2091. */
const SERIAL = /^([3-6]\d{4})(?:[.,](\d+))?$/;
const SERIAL_START = Date.UTC(1899, 11, 30);
const MONTH_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'sv'];

const timeParser = quickParser(timeSchema);

type Day = [year: number, month: number, day: number];

const wordsOf = (text: string): string[] => text.match(/[a-z]{3,}/g) ?? [];
const fullYear = (year: string): number => Number(year) + (year.length === 2 ? 2000 : 0);

let monthNames: { name: string; month: number }[] | undefined;

/** The month whose name, in any of the languages, starts with `word`. */
function monthNamed(word: string): number | undefined {
  monthNames ??= MONTH_LANGUAGES.flatMap((language) =>
    (['long', 'short'] as const).flatMap((style) => {
      const dates = new Intl.DateTimeFormat(language, { day: 'numeric', month: style });
      return Array.from({ length: 12 }, (_, month) => ({
        name: wordsOf(fold(dates.format(new Date(2000, month, 15))))[0] ?? '',
        month: month + 1,
      }));
    })
  );
  const months = new Set(
    monthNames.filter(({ name }) => name.startsWith(word)).map(({ month }) => month)
  );
  return months.size === 1 ? [...months][0] : undefined;
}

function readDay(text: string, order: DateOrder): Day | undefined {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  if (year) return [Number(year), Number(month), Number(day)];

  const [, first, mark, second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (lastYear) {
    // Nobody who writes dots puts the month first.
    const isDayFirst = mark === '.' || order === 'dayFirst';
    const [dayText, monthText] = isDayFirst ? [first, second] : [second, first];
    return [fullYear(lastYear), Number(monthText), Number(dayText)];
  }

  // The last, since a weekday before it can look like a month: `mar. 5 janv. 2027`.
  const named = wordsOf(text).map(monthNamed).filter(Boolean).at(-1);
  const [one = '', other = '', ...more] = text.match(/\d+/g) ?? [];
  const [dayText, yearText] = one.length === 4 ? [other, one] : [one, other];
  if (!named || more.length > 0 || !/^(?:\d\d){1,2}$/.test(yearText)) return undefined;
  return [fullYear(yearText), named, Number(dayText)];
}

function fromSerial(days: string, fraction: string | undefined): string {
  const seconds = Math.round(
    (Number(`${days}.${fraction ?? 0}`) * millisecondsInDay) / millisecondsInSecond
  );
  const written = new Date(SERIAL_START + seconds * millisecondsInSecond).toISOString();
  return written.slice(0, fraction ? 19 : 10).toLowerCase();
}

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

function zoneSuffix(written: string | undefined, { zone }: DateFormat): string {
  if (written === undefined) return zone === 'utc' ? 'Z' : '';
  const [, hours, minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(written) ?? [];
  return hours ? `${hours}:${minutes}` : 'Z';
}

/** Undefined for what is no date. A day without a time means its first or its last moment. */
export function readDate(
  cell: string,
  format: DateFormat,
  moment: 'first' | 'last'
): number | undefined {
  // A time as our export writes it needs none of the guesses below.
  if (cell.endsWith('Z') && cell >= '1970' && timeParser.safeParse(cell).success)
    return toMillis(cell);
  const folded = fold(cell.slice(0, 80)).trim();
  const [, days, fraction] = SERIAL.exec(folded) ?? [];
  const text = days ? fromSerial(days, fraction) : folded;
  const time = TIME.exec(text);
  const [year = 0, month = 0, day = 0] = readDay(text.slice(0, time?.index), format.order) ?? [];
  if (year < 1970 || !isExists(year, month - 1, day)) return undefined;
  const start = new Date(year, month - 1, day);
  if (!time) return (moment === 'first' ? start : endOfDay(start)).getTime();

  const [, hour, minute, second = '00', part = '', half, zone] = time;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const clock = `${twoDigits(hours)}:${minute}:${second}.${part.padEnd(3, '0').slice(0, 3)}`;
  const at = Date.parse(
    `${year}-${twoDigits(month)}-${twoDigits(day)}T${clock}${zoneSuffix(zone, format)}`
  );
  return Number.isNaN(at) ? undefined : at;
}

/** The order that the dates themselves show, or one of them that could be read both ways. */
export function findDateOrder(cells: readonly string[]): DateOrder | { ambiguous: string } {
  const orders = new Set<DateOrder>();
  let ambiguous: string | undefined;
  for (const cell of cells) {
    const match = /^(\d{1,2})[/-] ?(\d{1,2})[/-] ?\d+/.exec(cell);
    if (!match) continue;
    const [date, first, second] = match;
    if (Number(first) > 12) orders.add('dayFirst');
    else if (Number(second) > 12) orders.add('monthFirst');
    else if (Number(first) !== Number(second)) ambiguous ??= date;
  }
  const [shown = 'dayFirst'] = orders;
  return orders.size === 1 || ambiguous === undefined ? shown : { ambiguous };
}
