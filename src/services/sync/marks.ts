import { SETTINGS_ID, UNTOUCHED, type IsoTime } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { liveCategory, liveUrge, type Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import type { MadeAt, SyncMarks } from '../storage/syncMarks';

export function isTombstone(entry: Entry | undefined): boolean {
  return entry !== undefined && entry.kind !== 'settings' && entry.record.deleted;
}

export function isContent(entry: Entry | undefined): boolean {
  return (liveUrge(entry) ?? liveCategory(entry)) !== undefined;
}

/** Holds something that the backup has never confirmed. */
export function isUnsent(entry: Entry): boolean {
  return entry.queued && !entry.sync?.rechecks;
}

export function queuedEntries(records: Records): Entry[] {
  return [...records.queuedIds()].flatMap((id) => records.get(id) ?? []);
}

export function hasUntouchedSettingsUnsent(records: Records): boolean {
  const settings = records.get(SETTINGS_ID);
  return settings !== undefined && isUnsent(settings) && settings.record.updatedAt === UNTOUCHED;
}

/** When the oldest unsent change was made. `unmarked` stands in where a record does not say. */
export function oldestWaiting(records: Records, unmarked: number | null): number | null {
  let oldest = Infinity;
  for (const entry of queuedEntries(records)) {
    const { record, sync } = entry;
    if (!isUnsent(entry) || (entry.kind === 'settings' && record.updatedAt === UNTOUCHED)) continue;
    oldest = Math.min(oldest, sync?.waitingSince ?? unmarked ?? toMillis(record.updatedAt));
  }
  return oldest < Infinity ? oldest : null;
}

/** Undefined takes a mark off. */
export function withMarks(entry: Entry, changes: SyncMarks): Entry {
  const { sync, ...bare } = entry;
  const marks = Object.entries({ ...sync, ...changes }).filter(([, mark]) => mark !== undefined);
  return marks.length > 0 ? { ...bare, sync: Object.fromEntries(marks) } : bare;
}

export function confirmed(madeAt: MadeAt | undefined, serverNow: IsoTime): IsoTime {
  return typeof madeAt === 'string' ? madeAt : serverNow;
}

/** The server's time by which the backup had this device's change to `group`. Infinity if unsent. */
export function backedUpAt(entry: Entry, group: string): number {
  const madeAt = entry.sync?.own?.[group];
  return typeof madeAt === 'string' ? toMillis(madeAt) : Infinity;
}

/** The entry once the backup has it. */
export function asDelivered(entry: Entry, serverNow: IsoTime): Entry {
  const delivered = { kind: entry.kind, record: entry.record, queued: false } as Entry;
  if (!entry.sync) return delivered;
  const { edits, deletion, own, lost } = entry.sync;
  const times = Object.entries(own ?? {}).map(([group, at]) => [group, confirmed(at, serverNow)]);
  return withMarks(delivered, { edits, deletion, own: own && Object.fromEntries(times), lost });
}

/** The part of a mark that is about `groups`. Undefined if there is none. */
export function onlyFor<Value>(
  groups: readonly string[],
  byGroup: Record<string, Value> = {}
): Record<string, Value> | undefined {
  const kept = Object.entries(byGroup).filter(([group]) => groups.includes(group));
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}
