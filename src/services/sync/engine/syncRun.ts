import type { Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import type { EngineNeeds } from '../backupLink';
import type { SavedBackupState } from '../savedBackupState';
import { SignInRequired, type Caller, type SyncApi } from '../transport/syncApi';

/** One go at syncing, tied to the generation in which it began. */
export interface SyncRun extends EngineNeeds {
  api: SyncApi;
  signal: AbortSignal;
  /**
   * Every change to the device goes through here. It rejects after a sign-out, account change or
   * wipe in any tab, which is how the answer to an earlier request is dropped.
   */
  step<Result>(work: (saved: SavedBackupState) => Promise<Result> | Result): Promise<Result>;
}

export type RunSync = <Result>(
  signal: AbortSignal,
  work: (run: SyncRun) => Promise<Result>
) => Promise<Result>;

export function createSyncRunner(api: SyncApi, needs: EngineNeeds): RunSync {
  const { records, backupStorage, act } = needs;
  // Rereading every bucket is slow, so it waits until the saved state has moved since this tab's turn.
  let left: Pick<SavedBackupState, 'generation' | 'cursor'> = backupStorage.read();

  async function begin(saved: SavedBackupState): Promise<number> {
    if (saved.generation !== left.generation || saved.cursor !== left.cursor)
      await records.catchUp();
    return saved.generation;
  }

  return async (signal, work) => {
    await records.whenLoaded();
    return backupStorage.syncAlone(async () => {
      const generation = await backupStorage.hold(begin);
      try {
        return await work({
          ...needs,
          api,
          signal,
          step: (stepWork) =>
            act(() =>
              backupStorage.hold((saved) => {
                if (signal.aborted || saved.generation !== generation)
                  throw new Error('This sync was overtaken');
                return stepWork(saved);
              })
            ),
        });
      } finally {
        left = { generation, cursor: backupStorage.read().cursor };
      }
    });
  };
}

export async function callerFor(run: SyncRun, userId: string): Promise<Caller> {
  const token = await run.step(() => run.backupStorage.tokens.newestFor(userId));
  if (!token) throw new SignInRequired();
  return { token, signal: run.signal };
}

/** Sync moves on only from what is on disk. */
export async function saveOrFail(
  records: Records,
  entries: readonly Entry[],
  removedIds: readonly string[] = []
): Promise<void> {
  if (!(await records.write(entries, removedIds))) throw new Error('Storage refused a write');
}
