import { tombstoneOf } from '../../domain/revisions';
import type { StoredEntry } from './entries';
import { fromRows, toRow } from './entryRows';
import {
  ERASURE_KEY,
  isBucketKey,
  isKeyOfKind,
  isSetAsideKey,
  JOURNAL_KEY,
  ownKey,
  SUMMARY_KEY,
} from './keys';
import type { KeyValueStore } from './keyValueStore';
import { pack, unpack } from './valueFormat';

export interface Erasure {
  at: number;
  /**
   * What is left of the urges and categories: nothing, a queued deletion of each for the backup to
   * receive, or all but the deleted ones.
   */
  leaves: 'nothing' | 'tombstones' | 'content';
  /** The settings and documents that are written with it. */
  survivors: StoredEntry[];
}

const holdsRecords = (key: string): boolean =>
  isKeyOfKind(key, 'urge') || isKeyOfKind(key, 'category');

/** This one write decides it: from here on, every launch and save finishes the erasure first. */
export async function beginErasure(storage: KeyValueStore, erasure: Erasure): Promise<void> {
  const { survivors, ...terms } = erasure;
  const marker = pack([terms, ...survivors.map(toRow)]);
  await storage.write(ERASURE_KEY, marker).catch(async (error: unknown) => {
    if (terms.leaves === 'content') throw error;
    // A full device is a good reason to delete everything, so the urges go first to make room.
    const urgeKeys = (await storage.keys()).filter((key) => isKeyOfKind(key, 'urge'));
    await storage.remove([SUMMARY_KEY, ...urgeKeys]);
    await storage.write(ERASURE_KEY, marker);
  });
}

function remainsOf(entry: StoredEntry, { at, leaves }: Omit<Erasure, 'survivors'>): StoredEntry[] {
  if (entry.kind !== 'urge' && entry.kind !== 'category') return [];
  if (leaves === 'content') return entry.record.deleted ? [] : [entry];
  const record = entry.record.deleted ? entry.record : tombstoneOf(entry.record, at);
  return [{ kind: entry.kind, record, queued: true }];
}

/** Safe to repeat from any point. */
export async function finishErasure(storage: KeyValueStore): Promise<void> {
  const [text] = await storage.read([ERASURE_KEY]);
  const [header, ...survivors] = unpack(text ?? '').rows;
  // A marker too damaged to say what was asked for must not cost the user their records.
  const { at = 0, leaves = 'content' } = Object(header) as Partial<Erasure>;

  const keys = await storage.keys();
  const rewritten = new Set(leaves === 'nothing' ? [] : keys.filter(holdsRecords));
  if (leaves !== 'content') {
    const gone = keys.filter(
      (key) => (isBucketKey(key) || isSetAsideKey(key)) && !rewritten.has(key)
    );
    await storage.remove([SUMMARY_KEY, JOURNAL_KEY, ...gone]);
  }
  for (const key of rewritten) {
    const [bucket] = await storage.read([key]);
    const entries = fromRows(unpack(bucket ?? '').rows);
    const remains = entries.flatMap((entry) => remainsOf(entry, { at, leaves }));
    if (leaves === 'content' && remains.length === entries.length) continue;
    await (remains.length > 0
      ? storage.write(key, pack(remains.map(toRow)))
      : storage.remove([key]));
  }
  for (const entry of fromRows(survivors)) {
    if (entry.kind === 'settings' || entry.kind === 'document') {
      await storage.write(ownKey(entry), pack([toRow(entry)]));
    }
  }
  await storage.remove([ERASURE_KEY]);
}
