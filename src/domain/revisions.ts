import { nextUpdatedAt, type Version } from '../../shared/records/merge';
import type { Tombstone } from '../../shared/records';

export function revise<Revised extends Version>(
  record: Revised,
  changes: Partial<NoInfer<Revised>>,
  now: number
): Revised {
  return { ...record, ...changes, updatedAt: nextUpdatedAt(record, now) };
}

export function tombstoneOf(record: Version & { id: string }, now: number): Tombstone {
  return { id: record.id, updatedAt: nextUpdatedAt(record, now), deleted: true };
}

/** Saving only what the user changed leaves alone what another device changed meanwhile. */
export function changedFields<Fields extends object>(
  edited: Fields,
  original: Fields,
  isSame: (left: unknown, right: unknown) => boolean = Object.is
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => !isSame(value, original[name as keyof Fields])
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Whether two copies of a record say the same, whenever each was written. */
export function isSameContent(left: Version, right: Version): boolean {
  const differences = changedFields(
    { ...withoutValues(right), ...left, updatedAt: right.updatedAt },
    right,
    (one, other) => JSON.stringify(one ?? null) === JSON.stringify(other ?? null)
  );
  return Object.keys(differences).length === 0;
}

/** A new revision that says what `earlier` said. Only `null` clears a field in the backup. */
export function revertTo<Revised extends Version>(
  earlier: Revised,
  current: Revised,
  now: number
): Revised {
  return revise(current, { ...withoutValues(current), ...earlier }, now);
}

function withoutValues(record: object): object {
  return Object.fromEntries(Object.keys(record).map((name) => [name, null]));
}
