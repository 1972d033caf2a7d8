import type { PageEnvelope } from '../../../../shared/api/wire';
import { UNTOUCHED } from '../../../../shared/records';
import { groupsThatDiffer } from '../../../../shared/records/fieldGroups';
import { idOf, type Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import { eraseDraftUpTo } from '../../storage/storedDraft';
import { isContent } from '../marks';
import { lostAfter, withNewsFrom, withNotice } from '../notices';
import {
  contactAt,
  isNewWipe,
  nameAfterWipe,
  onDeviceClock,
  withRepairDue,
  withWipeKnown,
  type SavedBackupState,
  type StoredNotice,
} from '../savedBackupState';
import type { Caller } from '../transport/syncApi';
import { hearOfWipe } from '../wipe/hearOfWipe';
import { readDownload, type Download } from './download';
import { Draft } from './draft';
import { mergeDownload } from './mergeDownload';
import { beginRepairIfDue } from './repair';
import { saveOrFail, type SyncRun } from './syncRun';

/** Untouched settings are not something that a user deleted. */
function isNewHere(incoming: Entry, records: Records): boolean {
  const held = records.get(idOf(incoming));
  if (incoming.kind !== 'settings' || !held) return !held;
  const differs = groupsThatDiffer('settings', held.record, incoming.record).length > 0;
  return differs && incoming.record.updatedAt !== UNTOUCHED;
}

function wipesAnythingHere({ deletions }: Download, records: Records): boolean {
  return [...deletions].some(
    ([id, { wipedAt }]) =>
      wipedAt && isContent(records.get(id)) && !records.get(id)?.sync?.broughtBack
  );
}

function unreadableNotice({ notices }: SavedBackupState, { unreadable }: Download): StoredNotice[] {
  const earlier = notices.find(({ kind }) => kind === 'unreadable');
  const count = unreadable.length + (earlier && 'count' in earlier ? earlier.count : 0);
  return unreadable.length > 0 ? [{ kind: 'unreadable', count }] : [];
}

/** Saved before a page's records, so that a stop in between leaves nothing untold or misdated. */
function beforeRecords(
  saved: SavedBackupState,
  page: PageEnvelope,
  download: Download,
  records: Records
): Partial<SavedBackupState> {
  const news = withNewsFrom(page, saved);
  const isWiped = isNewWipe(saved, page.wipedAt) || wipesAnythingHere(download, records);
  const isSpared = saved.justWiped && download.entries.some((entry) => isNewHere(entry, records));
  if (isWiped) news.notices = withNotice(news.notices, { kind: 'wipedElsewhere' });
  if (isSpared) news.notices = withNotice(news.notices, { kind: 'sparedByWipe' });
  return {
    ...news,
    ...(isWiped && { deviceId: nameAfterWipe(saved) }),
    checkpoint: page.checkpoint ?? null,
    // From its first page on, a device must follow any later wipe.
    knownWipe: saved.knownWipe ?? page.wipedAt ?? UNTOUCHED,
    // Or the page's records could pass for older than a wipe that they came after.
    contact: contactAt(page.serverNow, saved.contact),
  };
}

/** Resolves to how many records it changed. */
async function takePage(
  run: SyncRun,
  page: PageEnvelope,
  saved: SavedBackupState
): Promise<number> {
  const { records, backupStorage, clock, firstSettings } = run;
  const contact = { serverNow: page.serverNow, deviceNow: clock.now() };
  const wipedAt = page.wipedAt ?? UNTOUCHED;
  const download = readDownload(page);

  await backupStorage.revise((latest) => beforeRecords(latest, page, download, records));
  for (const [index, raw] of download.unreadable.entries()) {
    await records.keepUnreadable(`${page.cursor}/${index}`, JSON.stringify(raw));
  }

  const wipe = isNewWipe(saved, wipedAt) && { wipedAt, onDevice: onDeviceClock(wipedAt, contact) };
  if (wipe) await eraseDraftUpTo(records, wipe.onDevice);

  const draft = new Draft(records);
  if (wipe) hearOfWipe(draft, wipe, firstSettings);
  const { deviceId } = saved;
  mergeDownload(draft, download, { deviceId, now: clock.now(), serverNow: page.serverNow });
  const changes = draft.changes();
  await saveOrFail(records, changes);

  await backupStorage.revise((latest) => ({
    ...withWipeKnown(latest, wipedAt),
    ...(wipe && { lostEarlier: lostAfter(wipedAt, latest.lostEarlier) }),
    cursor: page.cursor,
    contact,
    restoring: page.more,
    ...(!page.more && { repair: null, justWiped: false }),
    notices: unreadableNotice(latest, download).reduce(withNotice, latest.notices),
  }));
  return changes.length;
}

/** A server that was put back from an old copy may have forgotten the last wipe. */
async function pullAfterResendingWipe(run: SyncRun, caller: Caller): Promise<PageEnvelope> {
  const { api, backupStorage, step } = run;
  const { cursor, checkpoint, knownWipe, repair } = backupStorage.read();
  const page = await api.pull({ since: cursor, checkpoint }, caller);
  if (!repair || !knownWipe || knownWipe <= (page.wipedAt ?? UNTOUCHED)) return page;
  await step(() => backupStorage.revise(() => ({ justWiped: true })));
  await api.deleteAll(knownWipe, caller);
  return api.pull({ since: cursor, checkpoint }, caller);
}

export async function pullChanges(run: SyncRun, caller: Caller): Promise<void> {
  let done = 0;
  for (;;) {
    const page = await pullAfterResendingWipe(run, caller);
    if (page.mayHaveForgotten) {
      await run.step(() =>
        run.backupStorage.revise((saved) => ({ ...withRepairDue(saved), checkpoint: null }))
      );
      await beginRepairIfDue(run, caller);
      continue;
    }
    done += await run.step((saved) => takePage(run, page, saved));
    if (!page.more) return run.report({ progress: null });
    if (done > 0) run.report({ progress: { direction: 'down', done, total: null } });
  }
}
