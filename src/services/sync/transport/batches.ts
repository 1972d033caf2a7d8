import { MAX_PUSH_BYTES, MAX_RECORDS_PER_PUSH } from '../../../../shared/limits';
import type { Changes } from '../../../../shared/api/wire';
import type { Entry } from '../../storage/entries';

/** Well under the server's limit, so that a slow connection can send a batch in time. */
const BATCH_BYTES = MAX_PUSH_BYTES / 4;
const FIXED_FIELD_BYTES = 400;
/** The most that JSON takes for one UTF-16 unit, as in `\u0001`. */
const BYTES_PER_UNIT = 6;

/** Settings and categories go first, so that a restore can show its urges properly at once. */
const SENDING_ORDER = { settings: 0, category: 1, urge: 2 };

function mostBytesOf({ record }: Entry): number {
  if (!('name' in record)) return FIXED_FIELD_BYTES;
  const otherText = 'note' in record ? (record.note ?? '') : record.emoji;
  return FIXED_FIELD_BYTES + BYTES_PER_UNIT * (record.name.length + otherText.length);
}

export function intoBatches(entries: readonly Entry[]): Entry[][] {
  const batches: Entry[][] = [];
  let bytes = 0;
  for (const entry of [...entries].sort((a, b) => SENDING_ORDER[a.kind] - SENDING_ORDER[b.kind])) {
    const batch = batches.at(-1);
    bytes += mostBytesOf(entry);
    if (batch && batch.length < MAX_RECORDS_PER_PUSH && bytes <= BATCH_BYTES) {
      batch.push(entry);
    } else {
      batches.push([entry]);
      bytes = mostBytesOf(entry);
    }
  }
  return batches;
}

export function changesIn(batch: readonly Entry[]): Changes {
  const changes: Changes = { urges: [], categories: [], settings: null };
  for (const entry of batch) {
    if (entry.kind === 'urge') changes.urges.push(entry.record);
    else if (entry.kind === 'category') changes.categories.push(entry.record);
    else changes.settings = entry.record;
  }
  return changes;
}
