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
  /** Leaves a queued deletion for every urge and category, for the backup to receive. */
  keepTombstones: boolean;
  /** The settings and documents that the device starts again with. */
  survivors: StoredEntry[];
}

/** This one write decides it: from here on, every launch and save finishes the erasure first. */
export async function beginErasure(storage: KeyValueStore, erasure: Erasure): Promise<void> {
  const { survivors, ...terms } = erasure;
  const marker = pack([terms, ...survivors.map(toRow)]);
  await storage.write(ERASURE_KEY, marker).catch(async () => {
    // A full device is a good reason to delete everything, so the urges go first to make room.
    const urgeKeys = (await storage.keys()).filter((key) => isKeyOfKind(key, 'urge'));
    await storage.remove([SUMMARY_KEY, ...urgeKeys]);
    await storage.write(ERASURE_KEY, marker);
  });
}

async function leaveTombstones(storage: KeyValueStore, key: string, at: number): Promise<void> {
  const [text] = await storage.read([key]);
  const rows = fromRows(unpack(text ?? '').rows).flatMap((entry) => {
    if (entry.kind !== 'urge' && entry.kind !== 'category') return [];
    const record = entry.record.deleted ? entry.record : tombstoneOf(entry.record, at);
    return [toRow({ kind: entry.kind, record, queued: true })];
  });
  await (rows.length > 0 ? storage.write(key, pack(rows)) : storage.remove([key]));
}

/** Safe to repeat from any point. */
export async function finishErasure(storage: KeyValueStore): Promise<void> {
  const [text] = await storage.read([ERASURE_KEY]);
  const [terms, ...rows] = unpack(text ?? '').rows;
  const { at = 0, keepTombstones = false } = Object(terms) as Partial<Erasure>;

  const keys = await storage.keys();
  const kept = new Set(
    keys.filter(
      (key) => keepTombstones && (isKeyOfKind(key, 'urge') || isKeyOfKind(key, 'category'))
    )
  );
  const gone = keys.filter((key) => (isBucketKey(key) || isSetAsideKey(key)) && !kept.has(key));
  await storage.remove([SUMMARY_KEY, JOURNAL_KEY, ...gone]);
  for (const key of kept) await leaveTombstones(storage, key, at);
  for (const entry of fromRows(rows)) {
    if (entry.kind === 'settings' || entry.kind === 'document') {
      await storage.write(ownKey(entry), pack([toRow(entry)]));
    }
  }
  await storage.remove([ERASURE_KEY]);
}
