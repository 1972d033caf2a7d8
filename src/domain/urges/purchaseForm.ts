import * as z from 'zod';

import { urgeNameSchema } from '../../../shared/records/schemas';
import { daysSchema } from '../categories/categoryForm';
import type { Money } from '../money/amounts';
import { priceFieldsSchema, priceSchema, type PriceFields } from '../money/priceSchema';
import type { PriceFormat } from '../money/readings';

export interface PurchaseFields {
  /** True for one of the waiting urges, which has its own name and price. */
  wasParked: boolean;
  urgeId: string;
  name: string;
  price: PriceFields;
  daysAgo: string;
}

export type PurchaseValues = { daysAgo: number } & (
  { wasParked: true; urgeId: string } | { wasParked: false; name: string; price: Money }
);

export function purchaseFormSchema(format: PriceFormat): z.ZodType<PurchaseValues, PurchaseFields> {
  const common = { urgeId: z.string(), daysAgo: daysSchema };
  return z.discriminatedUnion('wasParked', [
    z.object({ ...common, wasParked: z.literal(true), name: z.string(), price: priceFieldsSchema }),
    z.object({
      ...common,
      wasParked: z.literal(false),
      name: urgeNameSchema,
      price: priceSchema(format),
    }),
  ]);
}
