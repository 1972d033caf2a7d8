import { CURRENCIES, decimalPlaces, type Currency } from '../../../shared/currencies';
import type { Urge } from '../../../shared/records';

/** Whole minor units. The largest possible sum, 50,000 × 10⁹, is an exact integer. */
export type Amounts = Partial<Record<Currency, number>>;

export interface Money {
  minor: number;
  currency: Currency;
}

export function priceOf({ priceMinor, currency }: Urge): Money {
  return { minor: priceMinor, currency };
}

export function amountIn(amounts: Amounts, currency: Currency): Money {
  return { minor: amounts[currency] ?? 0, currency };
}

export function inOtherCurrencies(amounts: Amounts, main: Currency): Money[] {
  return CURRENCIES.flatMap((currency) => {
    const minor = amounts[currency];
    return minor === undefined || currency === main ? [] : [{ minor, currency }];
  });
}

/** The amount in major units with a dot and no grouping, such as `1234.50`. */
export function toMajorText({ minor, currency }: Money): string {
  const places = decimalPlaces(currency);
  const digits = String(minor).padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** Each currency that has an amount. */
export function ownCurrencyFirst(amounts: Amounts, own: Currency): Money[] {
  const others = inOtherCurrencies(amounts, own);
  return amounts[own] === undefined ? others : [amountIn(amounts, own), ...others];
}
