import * as z from 'zod';

import type { Currency } from '../../../shared/currencies';
import { readPrice } from './readPrice';

export interface PriceFormat {
  currency: Currency;
  decimalMark: string;
}

/** The field looks up its wording by the message that it is given here. */
export function priceSchema({ currency, decimalMark }: PriceFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = readPrice(text, currency, decimalMark);
    if ('minor' in reading) return reading.minor;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
}
