import * as z from 'zod';

import { emojiSchema } from '../../../shared/records/schemas';
import { dayFieldSchemas, type DayFields } from '../days/dayFields';
import { firstMomentOf, momentOf, type PickedDay } from '../days/days';
import { typedCategoryName } from '../typedNames';
import type { TypedWords } from '../typedWords';
import type { CategoryDetails } from './categories';
import { readDays } from './readDays';
import { daysBefore, spanBetween } from './streaks';

/** Pictographs, flags and keycaps. The schema has already held it to one visible character. */
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

/** The start is given as `daysClean` while `day` is blank, and otherwise as that date. */
type StartFields = DayFields & { daysClean: string };
type StartValues = PickedDay & { daysClean: number };

export type CategoryFields = StartFields & { name: string; emoji: string; bestStreakDays: string };
export type CategoryValues = StartValues & { name: string; emoji: string; bestStreakDays: number };

export interface CategorySchemas {
  start: z.ZodType<StartValues, StartFields>;
  whole: z.ZodType<CategoryValues, CategoryFields>;
}

export function categorySchemas(words: TypedWords, isEdit: boolean): CategorySchemas {
  const daysOrBlank = z
    .string()
    .transform((typed) => readDays(typed, words.dayCount))
    .pipe(z.number('notDays'));
  const start = z.object({
    // A blank would wipe out the streak, which nobody means by it.
    daysClean: isEdit ? z.string().trim().min(1, 'notDays').pipe(daysOrBlank) : daysOrBlank,
    ...dayFieldSchemas(words),
  });
  const whole = start.extend({
    name: typedCategoryName,
    emoji: emojiSchema.regex(EMOJI, 'required'),
    bestStreakDays: daysOrBlank,
  });
  return { start, whole };
}

/** A category's start as it stood when its form was opened. */
export interface OpenedStart {
  cleanSince: number;
  openedAt: number;
}

/** The start that the form's fields mean. Its preview and Save both ask here. */
export function startFor(
  { daysClean, ...picked }: StartValues,
  now: number,
  opened?: OpenedStart
): number {
  if (picked.day !== '') return momentOf(picked, firstMomentOf, now, opened?.cleanSince);
  if (!opened) return daysBefore(now, daysClean);
  // Moved by whole days, so the start keeps its time and an untouched field changes nothing.
  const { days } = spanBetween(opened.cleanSince, opened.openedAt);
  return daysBefore(opened.cleanSince, daysClean - days);
}

export function detailsIn(
  values: CategoryValues,
  now: number,
  opened?: OpenedStart
): Required<CategoryDetails> {
  const { name, emoji, bestStreakDays } = values;
  return { name, emoji, bestStreakDays, cleanSince: startFor(values, now, opened) };
}
