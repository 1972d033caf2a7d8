import { nextUpdatedAt, type Version } from '../../shared/merge';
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
