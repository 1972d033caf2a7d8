import type { Urge } from '../../../shared/records';
import { priceOf, type Money } from '../money/amounts';

interface Identified {
  id?: string;
  originalId?: string | null;
}

/** What a file says about one urge. */
export interface Sought extends Identified {
  name: string;
  link?: string | null;
  price: Money | null;
  /** Given with an id, as two coffees on different days are different urges. */
  decidedAt?: string | null;
}

export function finderById<Held extends Identified>(
  held: readonly Held[]
): (sought: Identified) => Held | undefined {
  const byId = new Map<unknown, Held>();
  for (const record of held) if (record.originalId) byId.set(record.originalId, record);
  for (const record of held) byId.set(record.id, record);
  return ({ id, originalId }) => byId.get(id) ?? byId.get(originalId);
}

/** A spreadsheet drops a time's seconds. */
const TO_THE_MINUTE = 'YYYY-MM-DDTHH:MM'.length;

type Key = (urge: Sought) => string;

const byThing: Key = ({ name, link }) => `${name.normalize().toLowerCase()}\n${link ?? ''}`;
const byPrice: Key = (urge) => `${byThing(urge)}\n${urge.price?.minor} ${urge.price?.currency}`;
const byDecision: Key = (urge) => `${byPrice(urge)}\n${urge.decidedAt?.slice(0, TO_THE_MINUTE)}`;

function keyFor({ id, price }: Sought): Key {
  if (price === null) return byThing;
  return id === undefined ? byPrice : byDecision;
}

export function soughtAs(urge: Urge): Sought {
  const { id, originalId, name, link, decidedAt } = urge;
  return { id, originalId, name, link, decidedAt, price: priceOf(urge) };
}

/** A price is quicker to compare than a key is to make, and rules out most of a long history. */
function mayMatch(sought: readonly Sought[], held: readonly Urge[]): readonly Urge[] {
  const prices = new Set(sought.map(({ price }) => price?.minor));
  return prices.has(undefined) ? held : held.filter(({ priceMinor }) => prices.has(priceMinor));
}

export interface Match {
  urge: Urge;
  isSameRecord: boolean;
}

/**
 * The held urge that each row is: by id, or else by name, price, currency and link. Each
 * held urge answers for one only, so a thing that is listed twice arrives twice, and only once.
 */
export function matchUrges<Row>(
  rows: readonly Row[],
  toSought: (row: Row) => Sought,
  held: readonly Urge[]
): (Match | undefined)[] {
  if (held.length === 0) return [];
  const sought = rows.map(toSought);
  const findById = finderById(sought.some(({ id }) => id !== undefined) ? held : []);
  const matches = sought.map((one): Match | undefined => {
    const urge = findById(one);
    return urge && { urge, isSameRecord: true };
  });
  const taken = new Set(matches.map((match) => match?.urge));

  for (const key of [byDecision, byPrice, byThing]) {
    if (held.every((urge) => taken.has(urge))) break;
    const open = [...sought.entries()].filter(([at, one]) => !matches[at] && keyFor(one) === key);
    if (open.length === 0) continue;
    const free = new Map<string, Urge[]>();
    for (const urge of mayMatch(
      open.map(([, one]) => one),
      held
    ).filter((one) => !taken.has(one))) {
      const alike = key(soughtAs(urge));
      if (!free.get(alike)?.push(urge)) free.set(alike, [urge]);
    }
    for (const [at, one] of open) {
      const urge = free.get(key(one))?.pop();
      matches[at] = urge && { urge, isSameRecord: false };
      taken.add(urge);
    }
  }
  return matches;
}
