import * as z from 'zod';

import { CATEGORY_NAME_LIMIT, EMOJI_LIMIT } from '../limits';
import { idSchema, recordSchema, textSchema, timeSchema } from './fields';

export const categoryNameSchema = textSchema(CATEGORY_NAME_LIMIT).min(1, 'required');
export const emojiSchema = textSchema(EMOJI_LIMIT).min(1, 'required');

export const categorySchema = recordSchema({
  id: idSchema,
  /** The id that it had first, if it was deleted and brought back. */
  originalId: idSchema.nullish(),
  updatedAt: timeSchema,
  name: categoryNameSchema,
  emoji: emojiSchema,
  /** Where the first run starts. Later runs are worked out from the bought urges. */
  cleanSince: timeSchema,
  bestStreakDays: z.int().nonnegative(),
  createdAt: timeSchema,
  deleted: z.literal(false),
});

export type Category = z.output<typeof categorySchema>;
