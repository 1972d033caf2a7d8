import type { HeldToken } from './tokenVault';
import type { Attempt } from '../engine/syncRun';
import { deliverWipe } from '../wipe/deliverWipe';
import { SignInRequired } from '../transport/syncApi';

async function retire(attempt: Attempt, { userId, token }: HeldToken): Promise<void> {
  const { api, notebook, signal, step } = attempt;
  const caller = { token, signal };
  try {
    // The signed-in account's wipe goes with its own sync.
    if (notebook.read().account?.userId !== userId) await deliverWipe(attempt, caller, userId);
    await api.revoke(caller);
  } catch (error) {
    // The token is dead already. Its wipe stays queued for the next sign-in to that account.
    if (!(error instanceof SignInRequired)) throw error;
  }
  await step(() => notebook.tokens.drop(token));
}

/** Revokes every token but the one in use, each after its account's queued wipe. */
export async function retireTokens(attempt: Attempt): Promise<void> {
  const { notebook, step, report } = attempt;
  const spent = await step(async ({ account }) => {
    const inUse = account && (await notebook.tokens.newestFor(account.userId));
    return (await notebook.tokens.all()).filter(({ token }) => token !== inUse);
  });
  for (const held of spent) await retire(attempt, held);

  const { account, wipes } = notebook.read();
  if (!account) report({ needsSignIn: wipes.length > 0 });
}
