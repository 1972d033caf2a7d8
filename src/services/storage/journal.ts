import { idOf, type StoredEntry } from './entries';
import { fromRows, toRow } from './entryRows';
import { JOURNAL_KEY } from './keys';
import type { KeyValueStore } from './keyValueStore';
import type { Change } from './placement';
import { pack, unpack } from './valueFormat';

/**
 * An action that spans buckets is first written here in one piece. If the app stops before every
 * bucket has it, the next launch finishes it.
 */
export function writeJournal(
  storage: KeyValueStore,
  entries: readonly StoredEntry[]
): Promise<void> {
  return storage.write(JOURNAL_KEY, pack(entries.map(toRow)));
}

/** With no `base`, the merge rule skips the entries that already reached their bucket. */
export async function readJournal(storage: KeyValueStore): Promise<Map<string, Change>> {
  const [text] = await storage.read([JOURNAL_KEY]);
  const entries = text ? fromRows(unpack(text).rows) : [];
  return new Map(entries.map((next) => [idOf(next), { next, base: undefined, linked: true }]));
}
