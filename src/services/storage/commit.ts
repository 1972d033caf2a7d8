import type { Buckets } from './buckets';
import { readJournal, writeJournal } from './journal';
import { isBucketKey, JOURNAL_KEY, lastIndex, numberedKey, ownKey } from './keys';
import type { KeyValueStore } from './keyValueStore';
import { placeChanges, type Change } from './placement';
import { readSummary, uncover, type Summary } from './summary';

export interface Commit {
  storage: KeyValueStore;
  buckets: Buckets;
  storedKeys: readonly string[];
  /** Buckets that the summary stands in for and that have not been read yet. */
  unreadKeys: ReadonlySet<string>;
  changes: ReadonlyMap<string, Change>;
}

/** Every bucket that the changes may land in, or that another tab may have added them to. */
function keysToReread({ buckets, storedKeys, unreadKeys, changes }: Commit): Set<string> {
  const keys = new Set([
    ...buckets.damaged.keys(),
    ...storedKeys.filter((key) => isBucketKey(key) && !buckets.has(key) && !unreadKeys.has(key)),
  ]);
  const growing = new Set<'urge' | 'category'>();
  for (const [id, { next }] of changes) {
    const key = buckets.keyOf(id);
    if (key !== undefined) keys.add(key);
    else if (next?.kind === 'settings' || next?.kind === 'document') keys.add(ownKey(next));
    else if (next) growing.add(next.kind);
  }
  for (const kind of growing) {
    keys.add(numberedKey(kind, lastIndex(buckets.keys(), kind)));
    keys.add(numberedKey(kind, lastIndex(storedKeys, kind)));
  }
  return keys;
}

/**
 * Writes the changes over what is stored now, in an order that leaves valid data after each write.
 * Damaged buckets are set aside and rewritten on the way. The caller holds the storage lock.
 */
export async function commit(request: Commit): Promise<Summary> {
  const { storage, buckets, storedKeys } = request;
  const hasJournal = storedKeys.includes(JOURNAL_KEY);
  const changes = hasJournal
    ? new Map([...(await readJournal(storage)), ...request.changes])
    : request.changes;

  const [summary] = await Promise.all([
    readSummary(storage),
    buckets.refresh(keysToReread({ ...request, changes })),
  ]);
  const writes = placeChanges(changes, buckets, storedKeys);
  for (const key of buckets.damaged.keys()) {
    if (!writes.has(key)) writes.set(key, [...buckets.entriesIn(key)]);
  }

  const linked = [...changes.values()].flatMap(({ next, linked }) =>
    linked && next ? [next] : []
  );
  const needsJournal = linked.length > 0 && writes.size > 1;
  if (needsJournal) await writeJournal(storage, linked);
  const summaryNow = await uncover(storage, summary, buckets, writes);
  for (const [key, entries] of writes) await buckets.write(key, entries);
  if (hasJournal || needsJournal) await storage.remove([JOURNAL_KEY]);
  return summaryNow;
}
