import type { Currency } from '../../../shared/currencies';
import type { Urge } from '../../../shared/records';

/** The dearest urge let go in each currency. */
export type BiggestKept = Partial<Record<Currency, Urge>>;

// The id settles a tie, so that every device and every launch shows the same one.
const isBigger = (urge: Urge, other: Urge): boolean =>
  urge.priceMinor > other.priceMinor ||
  (urge.priceMinor === other.priceMinor && urge.id > other.id);

/** `decided` is the list after the change. It is walked only when a holder was changed or removed. */
export function updateBiggestKept(
  held: BiggestKept,
  { removed, added }: { removed: readonly Urge[]; added: readonly Urge[] },
  decided: readonly Urge[]
): BiggestKept {
  const lostOne = removed.some((urge) => held[urge.currency] === urge);
  const biggest = lostOne ? {} : { ...held };
  for (const urge of lostOne ? decided : added) {
    const holder = biggest[urge.currency];
    if (urge.status === 'kept' && (!holder || isBigger(urge, holder)))
      biggest[urge.currency] = urge;
  }
  return biggest;
}
