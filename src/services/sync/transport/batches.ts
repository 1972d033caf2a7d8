import type { Changes } from '../../../../shared/api/wire';
import { MAX_PUSH_BYTES, MAX_RECORDS_PER_PUSH } from '../../../../shared/limits';
import { utf8Length } from '../../../../shared/bytes';
import type { Entry } from '../../storage/entries';
import { isTombstone } from '../marks';
import { REQUEST_TIMEOUT_MS } from './syncApi';

/** Goes up within the timeout at 32 kbit/s. */
export const FIRST_BATCH_BYTES = 48 * 1024;
const MOST_BATCH_BYTES = MAX_PUSH_BYTES / 4;
const AIMED_FOR_MS = REQUEST_TIMEOUT_MS / 3;

/** Settings and categories go first, so that a restore can show its urges properly at once. */
const SENDING_ORDER = { settings: 0, category: 1, urge: 2 };

export function inSendingOrder(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((a, b) => SENDING_ORDER[a.kind] - SENDING_ORDER[b.kind]);
}

/** Follows the connection's speed, so that a slow one finishes and a fast one makes few requests. */
export function nextBatchBytes(bytes: number, tookMs: number): number {
  const inTime = (bytes * AIMED_FOR_MS) / Math.max(tookMs, 1);
  return Math.min(Math.max(inTime, FIRST_BATCH_BYTES), MOST_BATCH_BYTES);
}

function forTheWire(entry: Entry): object {
  const { record, sync } = entry;
  if (isTombstone(entry)) return { ...record, ...sync?.deletion };
  return sync?.edits ? { ...record, edits: sync.edits } : record;
}

/** As many entries from `start` on as fit in `bytes`, and at least one. */
export function batchFrom(entries: readonly Entry[], start: number, bytes: number): Entry[] {
  const batch: Entry[] = [];
  let room = bytes;
  for (const entry of entries.slice(start, start + MAX_RECORDS_PER_PUSH)) {
    room -= utf8Length(JSON.stringify(forTheWire(entry))) + 1;
    if (room < 0 && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

export function changesIn(batch: readonly Entry[]): Changes {
  const of = (kind: Entry['kind']): object[] =>
    batch.filter((entry) => entry.kind === kind).map(forTheWire);
  return {
    urges: of('urge'),
    categories: of('category'),
    settings: of('settings')[0] ?? null,
  } as Changes;
}
