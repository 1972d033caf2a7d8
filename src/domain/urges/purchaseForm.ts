import * as z from 'zod';

import { dayFieldSchemas, type DayFields } from '../days/dayFields';
import type { PickedDay } from '../days/days';
import type { Money } from '../money/amounts';
import { priceFieldsSchema, priceSchema, type PriceFields } from '../money/priceSchema';
import type { PriceFormat } from '../money/readings';
import { typedUrgeName } from '../typedNames';
import type { TypedWords } from '../typedWords';

export interface PurchaseFields extends DayFields {
  /** True for one of the waiting urges, which has its own name and price. */
  wasParked: boolean;
  urgeId: string;
  name: string;
  price: PriceFields;
}

export type PurchaseValues = PickedDay &
  ({ wasParked: true; urgeId: string } | { wasParked: false; name: string; price: Money });

export function purchaseFormSchema(
  format: PriceFormat,
  words: TypedWords
): z.ZodType<PurchaseValues, PurchaseFields> {
  const common = { urgeId: z.string(), ...dayFieldSchemas(words) };
  return z.discriminatedUnion('wasParked', [
    z.object({ ...common, wasParked: z.literal(true), name: z.string(), price: priceFieldsSchema }),
    z.object({
      ...common,
      wasParked: z.literal(false),
      name: typedUrgeName,
      price: priceSchema(format),
    }),
  ]);
}
