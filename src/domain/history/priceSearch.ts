import type { Urge } from '../../../shared/records';
import { priceOf, toMajorText } from '../money/amounts';
import { findSigns } from '../money/currencySigns';

const priceTexts = new WeakMap<Urge, string>();

function priceTextOf(urge: Urge): string {
  const text = priceTexts.get(urge) ?? toMajorText(priceOf(urge));
  priceTexts.set(urge, text);
  return text;
}

/** `1,234` may be the start of 1234.00 or of 1.23, so a search tries both. */
function readingsOf(figures: string): string[] {
  const whole = figures.replace(/\D/g, '');
  const [, units, cents] = /^(.*\d)[.,](\d{0,2})$/.exec(figures) ?? [];
  if (units === undefined) return [whole];
  const decimal = `${units.replace(/\D/g, '')}.${cents}`;
  // "1,2" is on its way to either, and "89,99" is finished.
  return cents?.length === 2 && whole.length > 3 ? [decimal] : [decimal, whole];
}

/**
 * Tells whether an urge's price starts with the amount typed, in the currency typed if any.
 * Unlike the price field, this takes an amount that is only half typed.
 */
export function priceMatcher(typed: string): ((urge: Urge) => boolean) | null {
  const signs = findSigns(typed);
  const figures = signs
    .reduce((text, { written }) => text.replace(written, ''), typed)
    .replace(/[\s']/g, '')
    .replace(/[.,]?-$/, '.');
  if (!/^(\d[\d.,]*)?$/.test(figures) || (figures === '' && signs.length === 0)) return null;
  const readings = readingsOf(figures);
  return (urge) =>
    signs.every(({ currencies }) => currencies.includes(urge.currency)) &&
    readings.some((reading) => `${priceTextOf(urge)}.`.startsWith(reading));
}
