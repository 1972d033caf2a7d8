import type { IsoTime } from '../../../../shared/records';
import { idOf } from '../../storage/entries';
import { eraseDraftUpTo } from '../../storage/storedDraft';
import type { DeleteAccountOutcome } from '../backupLink';
import { Draft } from '../engine/draft';
import { callerFor, saveOrFail, type RunSync, type SyncRun } from '../engine/syncRun';
import { isContent, isUnsent, withMarks } from '../marks';
import { lostAfter, lostOnLeaving, withNotice, withoutNotice } from '../notices';
import {
  isNewWipe,
  isOwner,
  onDeviceClock,
  wipesApartFrom,
  withoutOwner,
  type SavedBackupState,
  type StoredNotice,
} from '../savedBackupState';
import { AccountDeleted, SignInRequired } from '../transport/syncApi';
import { deliverWipe } from '../wipe/deliverWipe';
import { hearOfWipe } from '../wipe/hearOfWipe';

/** No server can list the wiped ids now, so it erases what it is sure of and asks about the rest. */
async function applyLastWipe(
  run: SyncRun,
  { contact }: SavedBackupState,
  wipedAt: IsoTime
): Promise<void> {
  const { records, firstSettings } = run;
  const onDevice = contact ? onDeviceClock(wipedAt, contact) : -Infinity;
  await eraseDraftUpTo(records, onDevice);
  const draft = new Draft(records);
  hearOfWipe(draft, { wipedAt, onDevice }, firstSettings);
  const hasSyncedSince = !contact || contact.serverNow > wipedAt;
  const wipedIds = new Set<string>();
  for (const entry of records.all().filter(isContent)) {
    if (!hasSyncedSince && !isUnsent(entry)) wipedIds.add(idOf(entry));
    else draft.set(withMarks({ ...entry, queued: true }, { awaitsAnswer: true }));
  }
  const changes = draft.changes().filter((entry) => !wipedIds.has(idOf(entry)));
  await saveOrFail(records, changes, [...wipedIds]);
}

/** Leaves no trace of the account. Its records stay, unless it was wiped first. */
function forgetAccount(
  run: SyncRun,
  userId: string,
  wipedAt: IsoTime | null,
  isOwnDoing = false
): Promise<void> {
  const { backupStorage, step } = run;
  return step(async (saved) => {
    const wasOwner = isOwner(saved, userId);
    const wasSignedIn = saved.account?.userId === userId;
    const wasWiped = wipedAt !== null && wasOwner && isNewWipe(saved, wipedAt);
    if (wasWiped) await applyLastWipe(run, saved, wipedAt);

    const isTold = wasWiped || (!isOwnDoing && (wasOwner || wasSignedIn));
    const notice: StoredNotice = { kind: wasWiped ? 'accountWipedAndDeleted' : 'accountDeleted' };
    const left = wasOwner ? withoutOwner(saved) : { ...saved, generation: saved.generation + 1 };
    // Whatever a wipe had left in the backup has gone with it.
    const notices = wasSignedIn ? withoutNotice(left.notices, 'sparedByWipe') : left.notices;
    const lost = wasWiped ? lostAfter(wipedAt, saved.lostEarlier) : saved.lostEarlier;
    const state = {
      ...left,
      lostEarlier: wasOwner ? lostOnLeaving(run.records, lost) : lost,
      account: wasSignedIn ? null : saved.account,
      wipes: wipesApartFrom(saved, userId),
      notices: isTold ? withNotice(notices, notice) : notices,
    };
    await (wasOwner ? backupStorage.erase('content', state) : backupStorage.revise(() => state));
  });
}

export async function noticingDeletedAccount(
  run: SyncRun,
  userId: string,
  work: () => Promise<void>
): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof AccountDeleted)) throw error;
    await forgetAccount(run, userId, error.wipedAt);
  }
}

async function askServerToDelete(run: SyncRun): Promise<DeleteAccountOutcome> {
  const { api, backupStorage } = run;
  const userId = backupStorage.read().account?.userId;
  if (!userId) throw new SignInRequired();
  const caller = await callerFor(run, userId);
  try {
    // First, so that the other devices learn that they are to be emptied.
    await deliverWipe(run, caller, userId);
    await api.deleteAccount(caller);
  } catch {
    // The request may have arrived although its answer did not.
    const error = await api.countRecords(caller).then(
      () => null,
      (refusal: unknown) => refusal
    );
    if (error === null) return 'stillThere';
    if (!(error instanceof AccountDeleted)) throw error;
  }
  await forgetAccount(run, userId, null, true);
  return 'deleted';
}

export function deleteAccount(runSync: RunSync): Promise<DeleteAccountOutcome> {
  return runSync(new AbortController().signal, askServerToDelete).catch((error: unknown) =>
    error instanceof SignInRequired ? 'needsSignIn' : 'unknown'
  );
}
