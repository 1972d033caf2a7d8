import * as z from 'zod';

import { emojiSchema } from '../../../shared/records/schemas';
import { dayFieldSchemas } from '../days/dayFields';
import { firstMomentOf, momentOf } from '../days/days';
import { typedCategoryName } from '../typedNames';
import type { CategoryDetails } from './categories';
import { readDays } from './readDays';
import { daysBefore, spanBetween } from './streaks';

const daysOrBlank = z.string().transform(readDays).pipe(z.number('notDays'));

/** Pictographs, flags and keycaps. The schema has already held it to one visible character. */
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

/** The start is given as `daysClean` while `day` is blank, and otherwise as that date. */
export const newStartSchema = z.object({ daysClean: daysOrBlank, ...dayFieldSchemas });

/** A blank would wipe out the streak, which nobody means by it. */
export const editedStartSchema = newStartSchema.extend({
  daysClean: z.string().trim().min(1, 'notDays').pipe(daysOrBlank),
});

const details = {
  name: typedCategoryName,
  emoji: emojiSchema.regex(EMOJI, 'required'),
  bestStreakDays: daysOrBlank,
};

export const newCategorySchema = newStartSchema.extend(details);
export const editedCategorySchema = editedStartSchema.extend(details);

export type CategoryFields = z.input<typeof newCategorySchema>;
export type CategoryValues = z.output<typeof newCategorySchema>;

/** A category's start as it stood when its form was opened. */
export interface OpenedStart {
  cleanSince: number;
  openedAt: number;
}

/** The start that the form's fields mean. Its preview and Save both ask here. */
export function startFor(
  { daysClean, ...picked }: z.output<typeof newStartSchema>,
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
