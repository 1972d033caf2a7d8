import { tallyOf, type Tally } from '../../domain/progress/tally';
import { isDecided } from '../../domain/urges/urges';
import { liveUrges } from '../../services/storage/entries';
import type { Summarize, Summary } from '../../services/storage/summary';

/** Home needs only the totals of decided urges, so it opens without reading them. */
export const summarizeTotals: Summarize = (entries) => {
  const urges = liveUrges(entries);
  if (entries.some(({ kind }) => kind !== 'urge') || !urges.every(isDecided)) return null;
  const { kept, ...counts } = tallyOf(urges);
  return { ...counts, ...kept };
};

export function totalsIn({ urges = 0, beaten = 0, xp = 0, ...kept }: Summary): Tally {
  return { urges, beaten, xp, kept };
}
