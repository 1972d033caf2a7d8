import * as z from 'zod';

import { categoryNameSchema, emojiSchema } from '../../../shared/records/schemas';
import { readDays } from './readDays';

export const daysSchema = z.string().transform(readDays).pipe(z.number('notDays'));

/** Pictographs, flags and keycaps. The schema has already held it to one visible character. */
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

export const categoryFormSchema = z.object({
  name: categoryNameSchema,
  emoji: emojiSchema.regex(EMOJI, 'required'),
  daysClean: daysSchema,
});
export type CategoryFields = z.input<typeof categoryFormSchema>;
export type CategoryValues = z.output<typeof categoryFormSchema>;
