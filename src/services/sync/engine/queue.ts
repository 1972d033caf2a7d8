import { SETTINGS_ID, UNTOUCHED } from '../../../../shared/records';
import { liveCategory, liveUrge, type Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';

export function isTombstone(entry: Entry | undefined): boolean {
  return entry !== undefined && entry.kind !== 'settings' && entry.record.deleted;
}

export function isContent(entry: Entry): boolean {
  return (liveUrge(entry) ?? liveCategory(entry)) !== undefined;
}

export function queuedEntries(records: Records): Entry[] {
  return [...records.queuedIds()].flatMap((id) => records.get(id) ?? []);
}

export function queuedDeletions(records: Records): Entry[] {
  return queuedEntries(records).filter(isTombstone);
}

export function hasUntouchedSettingsQueued(records: Records): boolean {
  const settings = records.get(SETTINGS_ID);
  return settings?.queued === true && settings.record.updatedAt === UNTOUCHED;
}

/** Settings that the user never changed are not a change of theirs. */
export function countWaiting(records: Records): number {
  return Math.max(0, records.queuedIds().size - Number(hasUntouchedSettingsQueued(records)));
}
