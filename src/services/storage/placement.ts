import { supersedes } from '../../../shared/records/merge';
import type { Buckets } from './buckets';
import { idOf, type StoredEntry } from './entries';
import { isSameEntry } from './entryRows';
import { lastIndex, numberedKey, ownKey, type NumberedKind } from './keys';

// Small enough that a bucket stays under 32 kB after every note in it has grown to full length.
const MAX_BUCKET_ENTRIES = 48;
const MAX_BUCKET_TEXT = 4_000;

export interface Change {
  /** Null takes the record off the device. */
  next: StoredEntry | null;
  /** The stored entry that this change was made from. */
  base: StoredEntry | undefined;
  /** Part of an action that changes several records. */
  linked: boolean;
  /** Dropped if another tab changed the record first, for the action to be made again. */
  yields?: boolean;
}

/** False when another tab changed the record first, and that change stands. */
function stillApplies({ next, base, yields }: Change, stored: StoredEntry | undefined): boolean {
  if (next === null || isSameEntry(stored, base)) return true;
  if (stored === undefined || yields) return false;
  if (next.kind === 'document' || stored.kind === 'document') return true;
  return supersedes(next.record, stored.record);
}

function textLength({ record }: StoredEntry): number {
  if (!('name' in record)) return 0;
  return record.name.length + ('note' in record ? (record.note?.length ?? 0) : 0);
}

function isFull(entries: readonly StoredEntry[]): boolean {
  if (entries.length >= MAX_BUCKET_ENTRIES) return true;
  return entries.reduce((length, entry) => length + textLength(entry), 0) >= MAX_BUCKET_TEXT;
}

/** The new content of each bucket that the changes touch. A record never leaves its bucket. */
export function placeChanges(
  changes: ReadonlyMap<string, Change>,
  buckets: Buckets,
  storedKeys: readonly string[]
): Map<string, StoredEntry[]> {
  const writes = new Map<string, StoredEntry[]>();
  const filling: Partial<Record<NumberedKind, number>> = {};

  const contentOf = (key: string): readonly StoredEntry[] =>
    writes.get(key) ?? buckets.entriesIn(key);

  function keyForNew(entry: StoredEntry): string {
    if (entry.kind === 'settings' || entry.kind === 'document') return ownKey(entry);
    let index = filling[entry.kind] ?? lastIndex(storedKeys, entry.kind);
    if (isFull(contentOf(numberedKey(entry.kind, index)))) index += 1;
    filling[entry.kind] = index;
    return numberedKey(entry.kind, index);
  }

  for (const [id, change] of changes) {
    const { next } = change;
    const key = buckets.keyOf(id) ?? (next && keyForNew(next));
    if (!key || !stillApplies(change, buckets.entry(id))) continue;
    const entries = writes.get(key) ?? [...buckets.entriesIn(key)];
    const found = buckets.entry(id) ? entries.findIndex((entry) => idOf(entry) === id) : -1;
    entries.splice(found < 0 ? entries.length : found, 1, ...(next ? [next] : []));
    writes.set(key, entries);
  }
  return writes;
}
