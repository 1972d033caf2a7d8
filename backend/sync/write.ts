import type { Transaction } from 'kysely';

import { supersedes, type Version } from '../../shared/records/merge';
import { UNTOUCHED } from '../../shared/records';
import type { RecordKind, RecordsTable, Tables } from '../db/tables';
import type { Change, Rejection } from './changes';
import type { BackupCounters } from './backupCounters';

export interface Capacity {
  maxRecords: number;
  maxRemoved: number;
}

type Held = Pick<RecordsTable, 'id' | 'kind' | 'updated_at' | 'received_at'>;

function versionOf({ kind, updated_at }: Pick<Held, 'kind' | 'updated_at'>): Version {
  return { updatedAt: updated_at ?? UNTOUCHED, deleted: kind === 'removed' };
}

function isLive(kind: RecordKind | undefined): boolean {
  return kind === 'urge' || kind === 'category';
}

function objectionTo(
  { kind }: Change,
  held: Held | undefined,
  counters: BackupCounters,
  { maxRecords, maxRemoved }: Capacity
): string | null {
  if (held) {
    const isMismatch = isLive(kind) && isLive(held.kind) && kind !== held.kind;
    return isMismatch ? 'id: belongs to another kind of record' : null;
  }
  if (isLive(kind) && counters.live_count >= maxRecords) {
    return `the backup is full: it holds at most ${maxRecords} records`;
  }
  if (kind !== 'settings' && counters.removed_count >= maxRemoved) {
    return `the backup is full: it remembers at most ${maxRemoved} deleted records`;
  }
  return null;
}

function receivedAt({ kind }: Change, held: Held | undefined, now: number): number | null {
  if (kind === 'removed') return null;
  return kind === 'settings' ? now : (held?.received_at ?? now);
}

/** Merges at most a push's worth of changes, and brings `counters` up to date, to be saved. */
export async function writeChanges(
  trx: Transaction<Tables>,
  counters: BackupCounters,
  changes: Change[],
  { now, ...capacity }: Capacity & { now: number }
): Promise<Rejection[]> {
  const ids = changes.map(({ id }) => id);
  const heldRows = await trx
    .selectFrom('records')
    .select(['id', 'kind', 'updated_at', 'received_at'])
    .where('account_id', '=', counters.id)
    .where('id', 'in', ids)
    .execute();
  const heldById = new Map<string, Held>(heldRows.map((row) => [row.id, row]));
  const accepted = new Map<string, RecordsTable>();
  const rejected: Rejection[] = [];

  // Removals go first, to make room in a full backup.
  const removalsFirst = [...changes].sort((a, b) => Number(!!a.record) - Number(!!b.record));
  for (const change of removalsFirst) {
    const { id, kind, record } = change;
    const held = accepted.get(id) ?? heldById.get(id);
    const reason = objectionTo(change, held, counters, capacity);
    if (reason) {
      rejected.push({ id, reason });
      continue;
    }
    const updated_at = record?.updatedAt ?? null;
    if (held && !supersedes(versionOf({ kind, updated_at }), versionOf(held))) continue;

    counters.stamp = Math.max(now, counters.stamp + 1);
    counters.live_count += Number(isLive(kind)) - Number(isLive(held?.kind));
    counters.removed_count += Number(kind === 'removed');
    accepted.set(id, {
      account_id: counters.id,
      id,
      stamp: counters.stamp,
      kind,
      body: record && JSON.stringify(record),
      updated_at,
      received_at: receivedAt(change, held, now),
    });
  }

  if (accepted.size > 0) await upsert(trx, [...accepted.values()]);
  return rejected;
}

async function upsert(trx: Transaction<Tables>, rows: RecordsTable[]): Promise<void> {
  await trx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'id']).doUpdateSet(({ ref }) => ({
        stamp: ref('excluded.stamp'),
        kind: ref('excluded.kind'),
        body: ref('excluded.body'),
        updated_at: ref('excluded.updated_at'),
        received_at: ref('excluded.received_at'),
      }))
    )
    .execute();
}
