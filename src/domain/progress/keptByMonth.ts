import type { Currency } from '../../../shared/currencies';
import { decidedIn, monthsOfYear, type Month } from '../history/months';
import { amountIn, type Money } from '../money/amounts';
import type { DecidedUrge } from '../urges/urges';
import { tallyOf } from './tally';

export interface KeptInMonth {
  month: Month;
  kept: Money;
  /** These two count urges in every currency. */
  letGo: number;
  decided: number;
}

export interface KeptInYear {
  kept: Money;
  /** All twelve. */
  months: KeptInMonth[];
  /** The month in which most was kept, the later of equals. Undefined if nothing was. */
  most: KeptInMonth | undefined;
}

/** Reads only that year's decisions. */
export function keptInYear(
  decided: readonly DecidedUrge[],
  year: number,
  currency: Currency
): KeptInYear {
  const months = monthsOfYear(year).map((month): KeptInMonth => {
    const { kept, beaten, urges } = tallyOf(decidedIn(decided, month));
    return { month, kept: amountIn(kept, currency), letGo: beaten, decided: urges };
  });
  const amounts = months.map(({ kept }) => kept.minor);
  return {
    kept: { currency, minor: amounts.reduce((sum, minor) => sum + minor) },
    months,
    most: months[amounts.lastIndexOf(Math.max(1, ...amounts))],
  };
}
