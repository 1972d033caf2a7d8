import { MAX_RECORDS_PER_PUSH } from '../../../shared/limits';
import { SETTINGS_ID, UNTOUCHED } from '../../../shared/records';
import { idOf, liveCategory, liveUrge, type Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import { isOwner, type BackupNotes, type QueuedWipe } from './backupNotes';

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

/**
 * The queued wipes, for a device that is about to drop its owner's deletions. The owner's wipe
 * takes the newest along: only those can have reached the server too late for its `before`.
 */
export function wipesWithDeletions(notes: BackupNotes, records: Records): QueuedWipe[] {
  return notes.wipes.map((wipe) => {
    if (!isOwner(notes, wipe.userId)) return wipe;
    const ids = new Set([...wipe.carriedIds, ...queuedDeletions(records).map(idOf)]);
    return { ...wipe, carriedIds: [...ids].slice(-MAX_RECORDS_PER_PUSH) };
  });
}
