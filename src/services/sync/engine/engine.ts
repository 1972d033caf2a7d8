import { createAccounts, type Authorize } from '../account/accounts';
import { deleteAccount } from '../account/deletedAccount';
import { createAnswers } from '../answers';
import { upgradeIfDue } from '../upgrade';
import { createSyncRunner, type RunSync } from './syncRun';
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
  const answers = createAnswers(needs);
  const runAlone = createSyncRunner(api, needs);
  const runSync: RunSync = (signal, work) =>
    runAlone(signal, (run) => run.step(() => upgradeIfDue(run)).then(() => work(run)));

  const backingUp = createRetrier(async (signal) => {
    if (!needs.backupStorage.read().account) return;
    const report = (changes: Partial<Activity>): void => {
      if (!signal.aborted) needs.report(changes);
    };
    report({ phase: 'syncing' });
    try {
      await runSync(signal, (run) => syncAccount({ ...run, report }));
      report({ phase: 'idle', isStalled: false, needsSignIn: false });
    } catch (error) {
      const refused = error instanceof SignInRequired;
      report({
        phase: 'error',
        isStalled: true,
        progress: null,
        ...(refused && { needsSignIn: true }),
      });
      throw error;
    }
  });

  // Apart from the backup, so that trouble with an old sign-in never pauses the new one.
  const retiring = createRetrier((signal) => runSync(signal, retireTokens));

  const retriers = [backingUp, retiring];
  async function sync(): Promise<void> {
    await Promise.all(retriers.map((retrier) => retrier.run()));
  }

  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  const stopReconnects = onReconnect(() => void sync());

  return {
    ...accounts,
    ...answers,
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
    async answerAboutUnsent(answer) {
      await answers.answerAboutUnsent(answer);
      void sync();
    },
    async deleteAccount() {
      for (const retrier of retriers) retrier.abandon();
      const outcome = await deleteAccount(runSync);
      void sync();
      return outcome;
    },
    stop() {
      clearTimeout(changeTimer);
      stopReconnects();
      for (const retrier of retriers) retrier.stop();
    },
  };
}
