import * as z from 'zod';

import { coolHoursSchema, noteSchema, urgeNameSchema } from '../../../shared/records/schemas';
import { priceSchema, type PriceFormat } from '../money/priceSchema';
import type { UrgeDetails } from './urges';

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
