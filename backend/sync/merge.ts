import { editsAfterPlainPush, type Deletion } from '../../shared/api/edits';
import { UNTOUCHED } from '../../shared/records';
import { supersedes, withFieldsLeftOut, type Version } from '../../shared/records/merge';
import type { RecordKind } from '../db/tables';
import { readChange, type Change, type Rejection, type Revision } from './changes';
import { nextStamp, type BackupHead, type RecordRow } from './head';

export interface Capacity {
  maxRecords: number;
  maxRemoved: number;
  maxBytes: number;
}

export interface Merged {
  head: BackupHead;
  /** To be saved with `head`. */
  rows: RecordRow[];
  rejected: Rejection[];
}

function versionOf({ kind, updated_at }: Pick<RecordRow, 'kind' | 'updated_at'>): Version {
  return { updatedAt: updated_at ?? UNTOUCHED, deleted: kind === 'removed' };
}

function isLive(kind: RecordKind | undefined): boolean {
  return kind === 'urge' || kind === 'category';
}

export function bytesOf(row: Pick<RecordRow, 'body'> | undefined): number {
  return Buffer.byteLength(row?.body ?? '');
}

/** The head once `row` has taken the place of `held`. */
export function headAfter(head: BackupHead, row: RecordRow, held?: RecordRow): BackupHead {
  return {
    ...head,
    stamp: row.stamp,
    live_count: head.live_count + Number(isLive(row.kind)) - Number(isLive(held?.kind)),
    removed_count: head.removed_count + Number(row.kind === 'removed'),
    bytes: head.bytes + bytesOf(row) - bytesOf(held),
  };
}

export function removedRow(id: string, stamp: number, deletion: Deletion): RecordRow {
  const body = Object.keys(deletion).length > 0 ? JSON.stringify(deletion) : null;
  return { id, stamp, kind: 'removed', body, updated_at: null, received_at: null };
}

function objectionTo(
  { kind }: Change,
  held: RecordRow | undefined,
  head: BackupHead,
  { maxRecords, maxRemoved }: Capacity
): string | null {
  if (held) {
    const isMismatch = isLive(kind) && isLive(held.kind) && kind !== held.kind;
    return isMismatch ? 'id: belongs to another kind of record' : null;
  }
  if (isLive(kind) && head.live_count >= maxRecords) {
    return `the backup is full: it holds at most ${maxRecords} records`;
  }
  if (kind !== 'settings' && head.removed_count >= maxRemoved) {
    return `the backup is full: it remembers at most ${maxRemoved} deleted records`;
  }
  return null;
}

/** The pushed record with the fields that it left out, which can take it past the size cap. */
function completed(pushed: Revision, heldBody: string): Revision | Rejection {
  const { kind } = pushed;
  const { edits: heldEdits, ...held } = JSON.parse(heldBody);
  const record = withFieldsLeftOut(pushed.record, held);
  if (Object.keys(record).length > Object.keys(pushed.record).length) {
    const checked = readChange(kind, record);
    if ('reason' in checked) return checked;
  }
  const edits = pushed.edits ?? editsAfterPlainPush(kind, { ...held, edits: heldEdits }, record);
  return { ...pushed, record, edits };
}

/** The row that a change leaves, its rejection, or null if it loses the merge. */
function outcomeOf(
  change: Change,
  held: RecordRow | undefined,
  head: BackupHead,
  capacity: Capacity,
  now: number
): RecordRow | Rejection | null {
  const { id, kind } = change;
  const reason = objectionTo(change, held, head, capacity);
  if (reason) return { id, reason };
  const updated_at = kind === 'removed' ? null : change.record.updatedAt;
  if (held && !supersedes(versionOf({ kind, updated_at }), versionOf(held))) return null;

  const stamp = nextStamp(head, now);
  const room = Math.max(0, capacity.maxBytes - head.bytes) + bytesOf(held);
  if (kind === 'removed') {
    const row = removedRow(id, stamp, change.deletion);
    // A deletion always goes through, if need be as the bare id.
    return bytesOf(row) <= room ? row : removedRow(id, stamp, {});
  }

  const revision = held?.body ? completed(change, held.body) : change;
  if ('reason' in revision) return revision;
  const body = JSON.stringify({ ...revision.record, edits: revision.edits });
  if (bytesOf({ body }) > room) {
    return { id, reason: `the backup is full: it holds at most ${capacity.maxBytes} bytes` };
  }
  const received_at = kind === 'settings' ? now : (held?.received_at ?? now);
  return { id, stamp, kind, body, updated_at, received_at };
}

/** Works out what a push makes of a backup, given the rows that it holds under the pushed ids. */
export function mergeChanges(
  from: { head: BackupHead; rows: RecordRow[] },
  changes: Change[],
  capacity: Capacity,
  now: number
): Merged {
  const heldById = new Map(from.rows.map((row) => [row.id, row]));
  const accepted = new Map<string, RecordRow>();
  const rejected: Rejection[] = [];
  let { head } = from;

  // Removals go first, to make room in a full backup.
  const removalsFirst = [...changes].sort((a, b) => Number('record' in a) - Number('record' in b));
  for (const change of removalsFirst) {
    const { id } = change;
    const held = accepted.get(id) ?? heldById.get(id);
    const outcome = outcomeOf(change, held, head, capacity, now);
    if (!outcome) continue;
    if ('reason' in outcome) {
      rejected.push(outcome);
    } else {
      accepted.set(id, outcome);
      head = headAfter(head, outcome, held);
    }
  }
  return { head, rows: [...accepted.values()], rejected };
}
