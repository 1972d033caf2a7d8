import { toIso } from '../../../../shared/time';
import type { SyncRun } from './syncRun';
import { isBackingUp } from '../savedBackupState';
import { deliverWipe } from '../wipe/deliverWipe';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { repairIfDue } from './repair';
import { SignInRequired } from '../transport/syncApi';

/** One sync of the signed-in account: a queued wipe, a repair if one is due, push, then pull. */
export async function syncAccount(run: SyncRun): Promise<void> {
  const { backupStorage, clock, signal, step, mayBackUp } = run;
  const { account } = backupStorage.read();
  if (!account) return;
  const token = await step(() => backupStorage.tokens.newestFor(account.userId));
  if (!token) throw new SignInRequired();
  const caller = { token, signal };

  await deliverWipe(run, caller, account.userId);
  if (!isBackingUp(backupStorage.read()) || !mayBackUp()) return;
  await repairIfDue(run, caller);
  await pushQueue(run, caller);
  await pullChanges(run, caller);
  await step(() => backupStorage.revise(() => ({ lastSyncAt: toIso(clock.now()) })));
}
