import type { Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import type { EngineNeeds } from '../backupLink';
import type { BackupNotes } from '../savedBackupState';
import type { SyncApi } from '../transport/syncApi';

/** One go at syncing, tied to the era in which it began. */
export interface Attempt extends EngineNeeds {
  api: SyncApi;
  signal: AbortSignal;
  /**
   * Every change to the device goes through here. It rejects after a sign-out, account change or
   * wipe in any tab, which is how the answer to an earlier request is dropped.
   */
  step<Result>(work: (notes: BackupNotes) => Promise<Result> | Result): Promise<Result>;
}

export type RunAttempt = (
  signal: AbortSignal,
  work: (attempt: Attempt) => Promise<void>
) => Promise<void>;

export function createAttemptRunner(api: SyncApi, needs: EngineNeeds): RunAttempt {
  const { records, notebook } = needs;
  // Rereading every bucket is slow, so it waits until the notes have moved since this tab's turn.
  let left: Pick<BackupNotes, 'era' | 'cursor'> = notebook.read();

  async function begin(notes: BackupNotes): Promise<number> {
    if (notes.era !== left.era || notes.cursor !== left.cursor) await records.catchUp();
    return notes.era;
  }

  return async (signal, work) => {
    await records.whole();
    await notebook.syncAlone(async () => {
      const era = await notebook.hold(begin);
      try {
        await work({
          ...needs,
          api,
          signal,
          step: (stepWork) =>
            notebook.hold((notes) => {
              if (signal.aborted || notes.era !== era) throw new Error('This sync was overtaken');
              return stepWork(notes);
            }),
        });
      } finally {
        left = { era, cursor: notebook.read().cursor };
      }
    });
  };
}

/** Sync moves on only from what is on disk. */
export async function saveOrFail(
  records: Records,
  entries: readonly Entry[],
  removedIds: readonly string[] = []
): Promise<void> {
  if (!(await records.write(entries, removedIds))) throw new Error('Storage refused a write');
}
