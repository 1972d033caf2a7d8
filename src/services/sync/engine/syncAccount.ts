import { toIso } from '../../../../shared/time';
import type { Attempt } from './syncRun';
import { isBackingUp } from '../savedBackupState';
import { deliverWipe } from '../wipe/deliverWipe';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { repairIfDue } from './repair';
import { SignInRequired } from '../transport/syncApi';

/** One sync of the signed-in account: a queued wipe, a repair if one is due, push, then pull. */
export async function syncAccount(attempt: Attempt): Promise<void> {
  const { notebook, clock, signal, step, mayBackUp } = attempt;
  const { account } = notebook.read();
  if (!account) return;
  const token = await step(() => notebook.tokens.newestFor(account.userId));
  if (!token) throw new SignInRequired();
  const caller = { token, signal };

  await deliverWipe(attempt, caller, account.userId);
  if (!isBackingUp(notebook.read()) || !mayBackUp()) return;
  await repairIfDue(attempt, caller);
  await pushQueue(attempt, caller);
  await pullChanges(attempt, caller);
  await step(() => notebook.revise(() => ({ lastSyncAt: toIso(clock.now()) })));
}
