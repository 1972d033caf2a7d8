import BigNumber from 'bignumber.js';

import { decimalPlaces } from '../../../shared/currencies';
import type { Money } from '../tally';

/** The amount in major units with a dot and no grouping, such as `1234.50`. */
export function toMajorText({ minor, currency }: Money): string {
  const places = decimalPlaces(currency);
  return new BigNumber(minor).shiftedBy(-places).toFixed(places);
}
