import { minutesInHour } from 'date-fns/constants';
import * as z from 'zod';

import { dayOf, type Day, type PickedDay } from './days';

const TIME = /^(\d{1,2})(?: ?[:.,h ] ?)?(\d\d)?(?: ?h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Minutes after midnight, from `18:30`, `1830`, `18h30` or `6.30 pm`. Undefined if it is no time. */
function readTimeOfDay(typed: string): number | null | undefined {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return null;
  const [, hourText, minuteText = '0', half] = TIME.exec(text) ?? [];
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

export const dayFieldSchemas = {
  day: z.string(),
  timeOfDay: z.string().transform(readTimeOfDay).pipe(z.number('notATime').nullable()),
};

export function dayFieldsAt(time: number | string): DayFields {
  return { day: dayOf(time), timeOfDay: '' };
}

/** What Save would read from the fields, or null while the time is not one. */
export function pickedDayIn({ day, timeOfDay: typed }: DayFields): PickedDay | null {
  const timeOfDay = readTimeOfDay(typed);
  return timeOfDay === undefined ? null : { day, timeOfDay };
}
