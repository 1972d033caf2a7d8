import * as z from 'zod';

import { urgeNameSchema } from '../../../shared/records/schemas';
import { daysSchema } from '../categories/categoryForm';
import { priceSchema, type PriceFormat } from '../money/priceSchema';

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
