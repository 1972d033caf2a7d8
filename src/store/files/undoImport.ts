import { isSameContent, revertTo, tombstoneOf } from '../../domain/revisions';
import { idOf, liveUrge, type Entry, type Removal } from '../../services/storage/entries';
import type { Records } from '../../services/storage/records';
import { readSavedState } from '../../services/sync/backupStorage';
import { isTombstone } from '../../services/sync/marks';

/** Takes back what only the import brought. What has changed since, or the backup had, stays. */
export interface ImportUndo {
  isPossible(): boolean;
  changesAt(now: number): (Entry | Removal)[];
}

/** Differs after any sign-in or answer from the backup. */
function lastSyncOf(records: Records): string {
  const { generation, contact } = readSavedState(records);
  return `${generation} ${contact?.serverNow}`;
}

/** Call before `entries` are written. */
export function prepareUndo(records: Records, entries: readonly Entry[]): ImportUndo {
  const syncAtImport = lastSyncOf(records);
  const replaced = new Map<Entry, Entry>();
  entries.forEach((entry) => {
    const before = records.get(idOf(entry));
    if (before && !isTombstone(before)) replaced.set(entry, before);
  });

  /** No sync has sent it or compared it with the backup, which may hold the same. */
  function isOnlyHere(entry: Entry, current: Entry): boolean {
    return replaced.has(entry) ? lastSyncOf(records) === syncAtImport : !!current.sync?.broughtBack;
  }

  function stillAsWritten(entry: Entry): Entry | undefined {
    const current = records.get(idOf(entry));
    // A merge makes a new object, also where the backup's copy says the same.
    if (!current || current.record === entry.record) return current;
    const isSame = isOnlyHere(entry, current) && isSameContent(current.record, entry.record);
    return isSame ? current : undefined;
  }

  function changesAt(now: number): (Entry | Removal)[] {
    const spared = entries.filter((entry) => !stillAsWritten(entry));
    const categoriesInUse = new Set(
      spared.map((entry) => liveUrge(records.get(idOf(entry)))?.categoryId)
    );
    return entries.flatMap((entry): (Entry | Removal)[] => {
      const [current, before] = [stillAsWritten(entry), replaced.get(entry)];
      if (!current || (!before && categoriesInUse.has(idOf(entry)))) return [];
      if (isOnlyHere(entry, current)) return [{ removedId: idOf(entry), leaves: before }];
      const { kind, record } = current;
      if (before)
        return [{ kind, record: revertTo(before.record, record, now), queued: true } as Entry];
      return kind === 'settings' ? [] : [{ kind, record: tombstoneOf(record, now), queued: true }];
    });
  }

  return { isPossible: () => entries.some(stillAsWritten), changesAt };
}
