import { millisecondsInMinute } from 'date-fns/constants';

import type { IsoTime } from '../../../../shared/records';
import { toIso, toMillis } from '../../../../shared/time';
import type { SyncRun } from '../engine/syncRun';
import { withNotice } from '../notices';
import {
  isOwner,
  wipeFor,
  wipesApartFrom,
  withWipeChanged,
  withWipeKnown,
  type QueuedWipe,
} from '../savedBackupState';
import type { Caller } from '../transport/syncApi';

/**
 * The tap by the server's clock. Only spans of time are taken from the device, whose clock may be
 * days out, and may have been changed while the wipe waited. Where they disagree the earlier time
 * counts, since what a wipe spares can still be deleted. It covers all that the device had synced.
 */
function cutOffOf({ tappedAt, contact }: QueuedWipe, serverNow: number, now: number): IsoTime {
  const waited = now - tappedAt;
  const countedBack = serverNow - Math.max(0, waited);
  if (!contact) return toIso(countedBack);
  const lastHeard = toMillis(contact.serverNow);
  const countedOn = lastHeard + tappedAt - contact.deviceNow;
  // Neither a wipe that goes at once nor a clock that was set back before the tap leaves any doubt.
  const isSure = (waited >= 0 && waited < millisecondsInMinute) || countedOn < lastHeard;
  return toIso(Math.max(lastHeard, isSure ? countedBack : Math.min(countedBack, countedOn)));
}

async function fixBefore(run: SyncRun, wipe: QueuedWipe): Promise<IsoTime> {
  const { api, backupStorage, clock, signal, step } = run;
  const before = cutOffOf(wipe, toMillis(await api.serverNow(signal)), clock.now());
  await step(() =>
    backupStorage.revise((saved) => withWipeChanged(saved, wipe.userId, { before }))
  );
  return before;
}

/** Sends the account's queued wipe, if it has one that needs no confirming. */
export async function deliverWipe(run: SyncRun, caller: Caller, userId: string): Promise<void> {
  const { api, backupStorage, step } = run;
  const wipe = wipeFor(backupStorage.read(), userId);
  if (!wipe || wipe.needsConfirming) return;

  const before = wipe.before ?? (await fixBefore(run, wipe));
  await api.deleteAll(before, caller);
  const urges = wipe.recentIds.map(
    (id) => ({ id, updatedAt: before, deleted: true, wipedAt: before }) as const
  );
  if (urges.length > 0) await api.push({ urges, categories: [], settings: null }, caller);
  // A pull would show these too, but a device that has signed out or lacks Pro makes none.
  const spared = await api.countRecords(caller);

  await step(() =>
    backupStorage.revise((saved) => ({
      wipes: wipesApartFrom(saved, userId),
      ...(spared > 0 && { notices: withNotice(saved.notices, { kind: 'sparedByWipe' }) }),
      // So that the device does not take its own wipe for another's.
      ...(isOwner(saved, userId) && { ...withWipeKnown(saved, before), justWiped: true }),
    }))
  );
}
