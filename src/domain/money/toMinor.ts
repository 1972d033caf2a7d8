import BigNumber from 'bignumber.js';

import { decimalPlaces, type Currency } from '../../../shared/currencies';
import { MAX_PRICE_MAJOR } from '../../../shared/limits';

export type NumberProblem = 'zero' | 'tooLarge' | 'grouping' | 'tooManyDecimals' | 'noDecimals';

export interface WrittenNumber {
  /** With their separators: `1.234,5`. */
  digits: string;
  /** Set where something other than a decimal mark says what they are: `14€99`, `49,-`. */
  cents?: string;
}

export const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

function splitAtDecimalMark(digits: string, decimalMark: string | null): [string, string] {
  const [, whole = digits, mark, fraction = ''] = /^(.*)([.,]|'(?=\d\d$))(\d+)$/.exec(digits) ?? [];
  if (mark === undefined || whole.includes(mark)) return [digits, ''];
  // Three digits after the device's own mark may be a slip, so they are never a thousand.
  if (GROUPED.test(digits)) return mark === decimalMark ? [whole, fraction] : [digits, ''];
  // Shops' databases pad with zeros: `25.0000`.
  return [whole, mark === decimalMark ? fraction.replace(/(?<=\d\d)0+$/, '') : fraction];
}

/** With no `decimalMark`, `1,234` and `1.234` are both thousands. */
export function toMinor(
  { digits, cents }: WrittenNumber,
  currency: Currency,
  decimalMark: string | null
): number | NumberProblem {
  const places = decimalPlaces(currency);
  const [whole, fraction] =
    cents === undefined
      ? splitAtDecimalMark(digits, places > 0 ? decimalMark : null)
      : [digits, cents];
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return 'grouping';
  // `4990,00` is a fine way to write forints.
  if (fraction.length > places && !/^00?$/.test(fraction)) {
    return places === 0 ? 'noDecimals' : 'tooManyDecimals';
  }
  const major = new BigNumber(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (major.isZero()) return 'zero';
  if (major.isGreaterThan(MAX_PRICE_MAJOR)) return 'tooLarge';
  return major.shiftedBy(places).toNumber();
}
