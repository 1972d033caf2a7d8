import * as z from 'zod';

import type { Currency } from '../../shared/currencies';
import {
  categoryNameSchema,
  coolHoursSchema,
  emojiSchema,
  noteSchema,
  urgeNameSchema,
} from '../../shared/records/schemas';
import { readPrice } from './money/readPrice';
import { readDays } from './categories/readDays';
import type { UrgeDetails } from './urges/urges';

// A field looks up its wording by the message that it is given here.

export interface PriceFormat {
  currency: Currency;
  decimalMark: string;
}

function priceSchema({ currency, decimalMark }: PriceFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = readPrice(text, currency, decimalMark);
    if ('minor' in reading) return reading.minor;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
}

const daysSchema = z.string().transform(readDays).pipe(z.number('notDays'));

export interface UrgeFields extends Omit<UrgeDetails, 'priceMinor' | 'note'> {
  priceMinor: string;
  note: string;
}

export function urgeFormSchema(format: PriceFormat): z.ZodType<UrgeDetails, UrgeFields> {
  return z.object({
    name: urgeNameSchema,
    priceMinor: priceSchema(format),
    categoryId: z.string().nullable(),
    note: noteSchema.transform((note) => note || null),
    coolHours: coolHoursSchema,
  });
}

/** Pictographs, flags and keycaps. The schema has already held it to one visible character. */
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

export const categoryFormSchema = z.object({
  name: categoryNameSchema,
  emoji: emojiSchema.regex(EMOJI, 'required'),
  daysClean: daysSchema,
});
export type CategoryFields = z.input<typeof categoryFormSchema>;
export type CategoryValues = z.output<typeof categoryFormSchema>;

export interface PurchaseFields {
  /** True for one of the waiting urges, which has its own name and price. */
  wasParked: boolean;
  urgeId: string;
  name: string;
  priceMinor: string;
  daysAgo: string;
}

export type PurchaseValues = { daysAgo: number } & (
  { wasParked: true; urgeId: string } | { wasParked: false; name: string; priceMinor: number }
);

export function purchaseFormSchema(format: PriceFormat): z.ZodType<PurchaseValues, PurchaseFields> {
  const common = { urgeId: z.string(), daysAgo: daysSchema };
  return z.discriminatedUnion('wasParked', [
    z.object({ ...common, wasParked: z.literal(true), name: z.string(), priceMinor: z.string() }),
    z.object({
      ...common,
      wasParked: z.literal(false),
      name: urgeNameSchema,
      priceMinor: priceSchema(format),
    }),
  ]);
}
