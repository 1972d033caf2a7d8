import { SETTINGS_ID, UNTOUCHED } from '../../../shared/records';
import { liveCategory, liveUrge, type Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import type { SyncMarks } from '../storage/syncMarks';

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

/** Undefined takes a mark off. */
export function withMarks(entry: Entry, changes: SyncMarks): Entry {
  const { sync, ...bare } = entry;
  const marks = Object.entries({ ...sync, ...changes }).filter(([, mark]) => mark !== undefined);
  return marks.length > 0 ? { ...bare, sync: Object.fromEntries(marks) } : bare;
}

/** The entry once the backup has it. */
export function asDelivered(entry: Entry): Entry {
  const { sync, ...bare } = entry;
  if (!sync) return { ...bare, queued: false };
  const { edits, deletion, own, lost } = sync;
  return withMarks({ ...bare, queued: false }, { edits, deletion, own, lost });
}

/** The part of a mark that is about `groups`. Undefined if there is none. */
export function onlyFor<Value>(
  groups: readonly string[],
  byGroup: Record<string, Value> = {}
): Record<string, Value> | undefined {
  const kept = Object.entries(byGroup).filter(([group]) => groups.includes(group));
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}
