import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod';

import { CURRENCIES, minorPerMajor } from '../currencies';
import {
  CATEGORY_NAME_LIMIT,
  EMOJI_LIMIT,
  isCoolHours,
  MAX_COOL_HOURS,
  MAX_PRICE_MAJOR,
  MIN_COOL_HOURS,
  NOTE_LIMIT,
  URGE_NAME_LIMIT,
  type TextLimit,
} from '../limits';
import {
  THEME_IDS,
  URGE_STATUSES,
  type Category,
  type Settings,
  type Tombstone,
  type Urge,
} from './index';
import { fitsLimit } from '../text';
import { toIso, toMillis } from '../time';

const CANONICAL_TIME = /^\d{4}-.{14}\.\d{3}Z$/;

/** Any ISO time with a zone, brought to the one spelling that sorts as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => (CANONICAL_TIME.test(time) ? time : toIso(toMillis(time))))
  .regex(CANONICAL_TIME);

const idSchema = z.guid().toLowerCase();

// Forms look up their wording by the messages `required` and `tooLong`.
function textSchema(limit: TextLimit): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => fitsLimit(text, limit), 'tooLong');
}

export const urgeNameSchema = textSchema(URGE_NAME_LIMIT).min(1, 'required');
export const noteSchema = textSchema(NOTE_LIMIT);
export const categoryNameSchema = textSchema(CATEGORY_NAME_LIMIT).min(1, 'required');
export const emojiSchema = textSchema(EMOJI_LIMIT).min(1, 'required');
export const coolHoursSchema = z
  .number()
  .refine(isCoolHours, `must be a whole number from ${MIN_COOL_HOURS} to ${MAX_COOL_HOURS}`);

const stamped = { id: idSchema, updatedAt: timeSchema };

export const urgeSchema: z.ZodType<Urge> = z
  .object({
    ...stamped,
    name: urgeNameSchema,
    priceMinor: z.int().positive(),
    currency: z.enum(CURRENCIES),
    categoryId: idSchema.nullable(),
    note: noteSchema.nullable(),
    parkedAt: timeSchema,
    coolHours: coolHoursSchema,
    endsAt: timeSchema,
    status: z.enum(URGE_STATUSES),
    decidedAt: timeSchema.nullable(),
    deleted: z.literal(false),
  })
  .refine((urge) => urge.priceMinor <= MAX_PRICE_MAJOR * minorPerMajor(urge.currency), {
    path: ['priceMinor'],
    error: `must be at most ${MAX_PRICE_MAJOR} in major units`,
  })
  .refine(
    (urge) =>
      toMillis(urge.endsAt) === toMillis(urge.parkedAt) + urge.coolHours * millisecondsInHour,
    { path: ['endsAt'], error: 'must equal parkedAt plus coolHours' }
  )
  .refine(
    (urge) => (urge.decidedAt !== null) === (urge.status === 'kept' || urge.status === 'bought'),
    { path: ['decidedAt'], error: 'must be set exactly when the urge is kept or bought' }
  );

export const categorySchema: z.ZodType<Category> = z.object({
  ...stamped,
  name: categoryNameSchema,
  emoji: emojiSchema,
  cleanSince: timeSchema,
  bestStreakDays: z.int().nonnegative(),
  createdAt: timeSchema,
  deleted: z.literal(false),
});

/** Other fields are dropped, so nothing of a deleted record's content is kept. */
export const tombstoneSchema: z.ZodType<Tombstone> = z.object({
  ...stamped,
  deleted: z.literal(true),
});

/** `proUnlocked` is dropped like any unknown field: only `Billing` knows about Pro. */
export const settingsSchema: z.ZodType<Settings> = z.object({
  currency: z.enum(CURRENCIES),
  themeId: z.enum(THEME_IDS),
  defaultCoolHours: coolHoursSchema,
  notificationsOn: z.boolean(),
  updatedAt: timeSchema,
});
