import { UNTOUCHED } from '../../../../shared/records';
import type { PageEnvelope } from '../../../../shared/api/wire';
import { saveOrFail, type SyncRun } from './syncRun';
import { withWipeKnown, type SavedBackupState, type StoredNotice } from '../savedBackupState';
import { readDownload, type Download } from './download';
import { mergeDownload, type MergeTerms } from './mergeDownload';
import { urgeToRestore, withNotices } from '../notices';
import type { Caller } from '../transport/syncApi';

/** Resolves to how many records it changed. */
async function saveDownload(run: SyncRun, download: Download, terms: MergeTerms): Promise<number> {
  const { records, backupStorage } = run;
  const { entries, removedIds, replacedDecisions } = mergeDownload(download, records, terms);
  const told = new Set(backupStorage.read().notices.map(({ id }) => id));
  if (replacedDecisions.some(({ id }) => !told.has(id))) {
    // A decision is saved in its notice before it is replaced. The user may act meanwhile.
    await backupStorage.revise(({ notices }) => ({
      notices: withNotices(notices, replacedDecisions),
    }));
    return saveDownload(run, download, terms);
  }
  await saveOrFail(records, entries, removedIds);
  return entries.length + removedIds.length;
}

function unreadableNotice({ notices }: SavedBackupState, count: number): StoredNotice[] {
  const earlier = notices.find((notice) => notice.kind === 'unreadable')?.count ?? 0;
  return count > 0 ? [{ id: 'unreadable', kind: 'unreadable', count: earlier + count }] : [];
}

async function takePage(
  run: SyncRun,
  page: PageEnvelope,
  { knownWipe, joining }: SavedBackupState
): Promise<{ changed: number; more: boolean }> {
  const { records, backupStorage, firstSettings } = run;
  const wipedAt = page.wipedAt ?? UNTOUCHED;
  const isNewWipe = knownWipe !== null && wipedAt > knownWipe;
  const download = readDownload(page, records);

  for (const [index, raw] of download.unreadable.entries()) {
    await records.keepUnreadable(`${page.cursor}/${index}`, JSON.stringify(raw));
  }
  const resetSettingsTo = isNewWipe ? firstSettings : undefined;
  const changed = await saveDownload(run, download, { joining, resetSettingsTo });

  await backupStorage.revise((saved) => ({
    ...withWipeKnown(saved, wipedAt),
    // Only a pull from the start shows whether the backup's settings outlived the wipe.
    cursor: isNewWipe ? null : page.cursor,
    notices: withNotices(saved.notices, [
      ...(isNewWipe ? [{ id: 'wipedElsewhere', kind: 'wipedElsewhere' } as const] : []),
      ...unreadableNotice(saved, download.unreadable.length),
    ]).filter((notice) => notice.kind !== 'decisionReplaced' || urgeToRestore(notice, records)),
  }));
  return { changed, more: page.more || isNewWipe };
}

export async function pullChanges(run: SyncRun, caller: Caller): Promise<void> {
  const { api, backupStorage, step, report } = run;
  let done = 0;
  for (;;) {
    const page = await api.pull(backupStorage.read().cursor, caller);
    const { changed, more } = await step((saved) => takePage(run, page, saved));
    if (!more) return report({ progress: null });
    done += changed;
    if (done > 0) report({ progress: { direction: 'down', done, total: null } });
  }
}
