import { noticingDeletedAccount } from './deletedAccount';
import type { HeldToken } from './tokenVault';
import type { SyncRun } from '../engine/syncRun';
import { deliverWipe } from '../wipe/deliverWipe';
import { SignInRequired } from '../transport/syncApi';

async function retire(run: SyncRun, { userId, token }: HeldToken): Promise<void> {
  const { api, backupStorage, signal, step } = run;
  const caller = { token, signal };
  try {
    // The signed-in account's wipe goes with its own sync.
    if (backupStorage.read().account?.userId !== userId) {
      await noticingDeletedAccount(run, userId, () => deliverWipe(run, caller, userId));
    }
    await api.revoke(caller);
  } catch (error) {
    // The token is dead already. Its wipe stays queued for the next sign-in to that account.
    if (!(error instanceof SignInRequired)) throw error;
  }
  await step(() => backupStorage.tokens.drop(token));
}

/** Revokes every token but the one in use, each after its account's queued wipe. */
export async function retireTokens(run: SyncRun): Promise<void> {
  const { backupStorage, step } = run;
  const spent = await step(async ({ account }) => {
    const inUse = account && (await backupStorage.tokens.newestFor(account.userId));
    return (await backupStorage.tokens.all()).filter(({ token }) => token !== inUse);
  });
  for (const held of spent) await retire(run, held);
}
