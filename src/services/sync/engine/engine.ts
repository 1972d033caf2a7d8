import { createAccounts, type Authorize } from '../account/accounts';
import { createSyncRunner } from './syncRun';
import type { Activity, Engine, EngineNeeds } from '../backupLink';
import { retireTokens } from '../account/retireTokens';
import { createRetrier } from './retrier';
import { syncAccount } from './syncAccount';
import { SignInRequired, type SyncApi } from '../transport/syncApi';

const CHANGE_DELAY_MS = 1_000;

/** What the engine reaches outside the app. */
export interface Outside {
  api: SyncApi;
  authorize: Authorize;
  /** Calls back when the network returns. Returns a function that stops it. */
  onReconnect(listener: () => void): () => void;
}

export function startEngine({ api, authorize, onReconnect }: Outside, needs: EngineNeeds): Engine {
  const accounts = createAccounts(api, authorize, needs);
  const runSync = createSyncRunner(api, needs);

  const reportUnless =
    (signal: AbortSignal) =>
    (changes: Partial<Activity>): void => {
      if (!signal.aborted) needs.report(changes);
    };

  const backingUp = createRetrier(async (signal) => {
    if (!needs.backupStorage.read().account) return;
    const report = reportUnless(signal);
    report({ phase: 'syncing' });
    try {
      await runSync(signal, (run) => syncAccount({ ...run, report }));
      report({ phase: 'idle', needsSignIn: false });
    } catch (error) {
      const refused = error instanceof SignInRequired;
      report({ phase: 'error', progress: null, ...(refused && { needsSignIn: true }) });
      throw error;
    }
  });

  // Apart from the backup, so that trouble with an old sign-in never pauses the new one.
  const retiring = createRetrier((signal) => {
    const report = reportUnless(signal);
    return runSync(signal, (run) =>
      retireTokens({ ...run, report }).finally(() => report({ progress: null }))
    );
  });

  const retriers = [backingUp, retiring];
  async function sync(): Promise<void> {
    await Promise.all(retriers.map((retrier) => retrier.run()));
  }

  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  const stopReconnects = onReconnect(() => void sync());

  return {
    ...accounts,
    sync,
    syncSoon() {
      changeTimer ??= setTimeout(() => {
        changeTimer = undefined;
        if (needs.records.queuedIds().size > 0 && !backingUp.isBackingOff()) void backingUp.run();
      }, CHANGE_DELAY_MS);
    },
    async restart() {
      for (const retrier of retriers) retrier.abandon();
      await accounts.answer('cancel');
      await sync();
    },
    async answer(choice) {
      await accounts.answer(choice);
      void retiring.run();
    },
    stop() {
      clearTimeout(changeTimer);
      stopReconnects();
      for (const retrier of retriers) retrier.stop();
    },
  };
}
