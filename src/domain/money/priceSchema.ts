import * as z from 'zod';

import { CURRENCIES, type Currency } from '../../../shared/currencies';
import type { Money } from './amounts';
import { choicesOf, type PriceFormat, type PriceReading } from './readings';
import { readPrice } from './readPrice';

const currencySchema = z.enum(CURRENCIES);

export const priceFieldsSchema = z.object({
  text: z.string(),
  /** The one on the button. A sign in the text comes first. */
  currency: currencySchema,
  /** Amounts found in shared text, to pick from while none is typed. */
  offered: z.array(z.object({ minor: z.int(), currency: currencySchema })),
});

export type PriceFields = z.output<typeof priceFieldsSchema>;

export function emptyPrice(currency: Currency, offered: Money[] = []): PriceFields {
  return { text: '', currency, offered };
}

export function filledPrice(
  money: Money,
  formats: { priceText(money: Money): string }
): PriceFields {
  return { ...emptyPrice(money.currency), text: formats.priceText(money) };
}

export function readPriceFields(
  { text, currency, offered }: PriceFields,
  { currency: own, decimalMark }: PriceFormat
): PriceReading {
  const reading = readPrice(text, currency, decimalMark);
  if ('minor' in reading) return reading;
  if (reading.problem === 'required') return { ...reading, choices: offered };
  const inOwn = choicesOf(reading).find((choice) => choice.currency === own);
  return reading.problem === 'whichCurrency' && inOwn ? inOwn : reading;
}

/** The field looks up its wording by the message that it is given here. */
export function priceSchema(format: PriceFormat): z.ZodType<Money, PriceFields> {
  return priceFieldsSchema.transform((fields, context) => {
    const reading = readPriceFields(fields, format);
    if ('minor' in reading) return reading;
    context.addIssue({ code: 'custom', path: ['text'], message: reading.problem });
    return z.NEVER;
  });
}
