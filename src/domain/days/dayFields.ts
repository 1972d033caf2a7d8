import { minutesInHour } from 'date-fns/constants';
import * as z from 'zod';

import { NO_TYPED_WORDS, withoutWords, type TypedWords } from '../typedWords';
import { dayOf, type Day, type PickedDay } from './days';

const TIME = /^(\d{1,2})(?: ?[:.,h ] ?)?(\d\d)?(?: ?h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Minutes after midnight, from `18:30`, `1830`, `18h30` or `6.30 pm`. Undefined if it is no time. */
function readTimeOfDay(typed: string, words: TypedWords): number | null | undefined {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return null;
  const [, hourText, minuteText = '0', half] =
    TIME.exec(text) ?? TIME.exec(withoutWords(text, words.timeOfDay)) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  const isHour = half ? hour >= 1 && hour <= 12 : hour < 24;
  if (!isHour || minute >= minutesInHour) return undefined;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return hourOfDay * minutesInHour + minute;
}

/** The two fields by which any form takes a day. */
export interface DayFields {
  day: Day;
  timeOfDay: string;
}

export interface DayFieldSchemas {
  day: z.ZodString;
  timeOfDay: z.ZodType<number | null, string>;
}

export const dayFieldSchemas = (words: TypedWords): DayFieldSchemas => ({
  day: z.string(),
  timeOfDay: z
    .string()
    .transform((typed) => readTimeOfDay(typed, words))
    .pipe(z.number('notATime').nullable()),
});

export function dayFieldsAt(time: number | string): DayFields {
  return { day: dayOf(time), timeOfDay: '' };
}

/** What Save would read from the fields, or null while the time is not one. */
export function pickedDayIn(
  { day, timeOfDay: typed }: DayFields,
  words = NO_TYPED_WORDS
): PickedDay | null {
  const timeOfDay = readTimeOfDay(typed, words);
  return timeOfDay === undefined ? null : { day, timeOfDay };
}
