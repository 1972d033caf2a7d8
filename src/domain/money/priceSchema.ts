import * as z from 'zod';

import type { PriceFormat } from './readings';
import { readPrice } from './readPrice';

export type { PriceFormat };

/** The field looks up its wording by the message that it is given here. */
export function priceSchema({ currency, decimalMark }: PriceFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = readPrice(text, currency, decimalMark);
    if ('minor' in reading && reading.currency === currency) return reading.minor;
    context.addIssue('problem' in reading ? reading.problem : 'otherCurrency');
    return z.NEVER;
  });
}
