import { useMemo, useState } from 'react';

import type { Currency } from '../../../shared/currencies';
import { yearsWithDecisions } from '../../domain/history/months';
import { keptInYear, type KeptInYear } from '../../domain/progress/keptByMonth';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useZoneOffset } from '../../hooks/time/useZoneOffset';

export interface ShownYear extends KeptInYear {
  year: number;
  /** The nearest years with decisions. */
  earlier: number | undefined;
  later: number | undefined;
  showYear(year: number): void;
}

/** One year of `decided` at a time, starting at the latest. Undefined when there are none. */
export function useKeptInYear(
  decided: readonly DecidedUrge[],
  currency: Currency,
  firstShown?: number
): ShownYear | undefined {
  const [chosen, showYear] = useState(firstShown);
  const zoneOffset = useZoneOffset();
  return useMemo(() => {
    const years = yearsWithDecisions(decided);
    const year = years.find((each) => each === chosen) ?? years.at(-1);
    if (year === undefined) return undefined;
    const place = years.indexOf(year);
    const neighbours = { earlier: years[place - 1], later: years[place + 1] };
    return { ...keptInYear(decided, year, currency), year, ...neighbours, showYear };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- months begin at other times in another zone
  }, [decided, currency, chosen, zoneOffset]);
}
