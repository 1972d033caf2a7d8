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
 * days out. If the wipe had to wait and that clock has been changed, no span can be trusted, so it
 * covers just what the device had synced: what a wipe spares can still be deleted.
 */
function cutOffOf({ tappedAt, contact }: QueuedWipe, serverNow: number, now: number): IsoTime {
  const waited = now - tappedAt;
  const countedBack = serverNow - Math.max(0, waited);
  if (!contact) return toIso(countedBack);
  const lastHeard = toMillis(contact.serverNow);
  if (waited >= 0 && waited < millisecondsInMinute) return toIso(Math.max(lastHeard, countedBack));
  const countedOn = lastHeard + tappedAt - contact.deviceNow;
  const keptTime = waited >= 0 && Math.abs(countedOn - countedBack) < millisecondsInMinute;
  return toIso(keptTime ? Math.max(lastHeard, Math.min(countedBack, countedOn)) : lastHeard);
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
