import { idOf, type Entry } from '../../storage/entries';
import { isSameEntry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import { saveOrFail, type SyncRun } from './syncRun';
import { changesIn, intoBatches } from '../transport/batches';
import { withNotices, withoutNotice } from '../notices';
import { hasUntouchedSettingsQueued, isContent, isTombstone, queuedEntries } from './queue';
import type { Caller } from '../transport/syncApi';

const REJECTED = 'rejected';

/** A record that changed while it was on its way keeps its mark. */
function markDelivered(records: Records, delivered: readonly Entry[]): Promise<void> {
  const unchanged = delivered.filter((entry) => isSameEntry(records.get(idOf(entry)), entry));
  const kept = unchanged.filter((entry) => !isTombstone(entry));
  return saveOrFail(
    records,
    kept.map((entry) => ({ ...entry, queued: false })),
    unchanged.filter(isTombstone).map(idOf)
  );
}

/** Resolves to how many the server refused. Those stay queued. */
export async function pushEntries(
  { api, records, step, report }: SyncRun,
  caller: Caller,
  entries: readonly Entry[]
): Promise<number> {
  const batches = intoBatches(entries);
  let done = 0;
  let refused = 0;
  for (const batch of batches) {
    if (batches.length > 1) report({ progress: { direction: 'up', done, total: entries.length } });
    const { rejected } = await api.push(changesIn(batch), caller);
    const rejectedIds = new Set(rejected.map(({ id }) => id));
    const delivered = batch.filter((entry) => !rejectedIds.has(idOf(entry)));
    await step(() => markDelivered(records, delivered));
    done += batch.length;
    refused += batch.length - delivered.length;
  }
  report({ progress: null });
  return refused;
}

/** Untouched settings wait for the first urge or category, so an unused device sets nothing. */
function readyToSend(records: Records): Entry[] {
  const holdsBack = hasUntouchedSettingsQueued(records) && !records.all().some(isContent);
  return queuedEntries(records).filter((entry) => !holdsBack || entry.kind !== 'settings');
}

export async function pushQueue(run: SyncRun, caller: Caller): Promise<void> {
  const { records, backupStorage, step } = run;
  const count = await pushEntries(run, caller, await step(() => readyToSend(records)));
  if (count === backupStorage.read().rejectedCount) return;
  await step(() =>
    backupStorage.revise(({ notices }) => ({
      rejectedCount: count,
      notices:
        count > 0
          ? withNotices(notices, [{ id: REJECTED, kind: 'rejected', count }])
          : withoutNotice(notices, REJECTED),
    }))
  );
}
