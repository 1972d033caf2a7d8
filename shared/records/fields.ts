import * as z from 'zod';

import {
  isCoolHours,
  MAX_COOL_HOURS,
  MAX_UNKNOWN_FIELD_BYTES,
  MIN_COOL_HOURS,
  type TextLimit,
} from '../limits';
import { utf8Length } from '../bytes';
import { fitsLimit } from '../text';
import { toIso, toMillis } from '../time';

const CANONICAL_LENGTH = 'YYYY-MM-DDTHH:MM:SS.sssZ'.length;
const isCanonical = (iso: string): boolean => iso.length === CANONICAL_LENGTH && iso.endsWith('Z');

/** Any ISO time with a zone, brought to the one spelling that sorts as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => (isCanonical(time) ? time : toIso(toMillis(time))))
  .refine(isCanonical, 'must have a year of four digits in UTC');

export const idSchema = z.guid().toLowerCase();

// Forms look up their wording by the messages `required` and `tooLong`.
export function textSchema(limit: TextLimit): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => fitsLimit(text, limit), 'tooLong');
}

export const coolHoursSchema = z
  .number()
  .refine(isCoolHours, `must be a whole number from ${MIN_COOL_HOURS} to ${MAX_COOL_HOURS}`);

function unknownFieldsFit(record: object, known: z.ZodRawShape): boolean {
  if (Object.keys(record).every((name) => Object.hasOwn(known, name))) return true;
  const unknown = Object.entries(record).filter(([name]) => !Object.hasOwn(known, name));
  try {
    return utf8Length(JSON.stringify(Object.fromEntries(unknown))) <= MAX_UNKNOWN_FIELD_BYTES;
  } catch {
    // Nested too deeply to be written out.
    return false;
  }
}

/**
 * A record with these fields. It keeps the ones that a later build added, which its type leaves out.
 * Make a new field `.nullish()`: older records lack it, and only `null` clears it in the backup.
 */
export function recordSchema<Fields extends z.ZodRawShape>(
  fields: Fields
): z.ZodType<z.output<z.ZodObject<Fields>>> {
  const schema: z.ZodType<unknown> = z
    .looseObject(fields)
    .refine(
      (record) => unknownFieldsFit(record, fields),
      `unknown fields must take at most ${MAX_UNKNOWN_FIELD_BYTES} bytes`
    );
  return schema as z.ZodType<z.output<z.ZodObject<Fields>>>;
}
