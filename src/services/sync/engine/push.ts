import type { IsoTime } from '../../../../shared/records';
import { idOf, isSameEntry, type Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import {
  asDelivered,
  hasUntouchedSettingsUnsent,
  isContent,
  queuedEntries,
  withMarks,
} from '../marks';
import { withNotice, withoutNotice } from '../notices';
import { contactAt } from '../savedBackupState';
import {
  batchFrom,
  changesIn,
  FIRST_BATCH_BYTES,
  inSendingOrder,
  nextBatchBytes,
} from '../transport/batches';
import type { Caller } from '../transport/syncApi';
import { saveOrFail, type SyncRun } from './syncRun';

/** Call straight after a pull. Null while a question holds the queue back. */
async function readyToSend(records: Records): Promise<Entry[] | null> {
  const queued = queuedEntries(records);
  if (queued.some(({ sync }) => sync?.awaitsAnswer)) return null;

  // The pull met no other copy of these, so from here on a deletion of one is a new deletion.
  const unopposed = queued.filter(({ sync }) => sync?.broughtBack ?? sync?.untracked);
  const marks = { broughtBack: undefined, untracked: undefined };
  const entries = queued.map((entry) => (entry.sync ? withMarks(entry, marks) : entry));
  if (unopposed.length > 0)
    await saveOrFail(
      records,
      unopposed.map((entry) => withMarks(entry, marks))
    );

  // Untouched settings wait for the first urge or category, so an unused device sets nothing.
  const holdsSettings = hasUntouchedSettingsUnsent(records) && !records.all().some(isContent);
  return inSendingOrder(entries.filter(({ kind }) => !holdsSettings || kind !== 'settings'));
}

interface Receipt {
  accepted: Entry[];
  cursor: IsoTime;
  serverNow: IsoTime;
}

async function send(
  run: SyncRun,
  caller: Caller,
  batch: Entry[],
  since: IsoTime | null
): Promise<Receipt> {
  const { api, backupStorage, step } = run;
  const position = {
    since: since ?? undefined,
    checkpoint: backupStorage.read().checkpoint ?? undefined,
  };
  const answer = await api.push({ ...changesIn(batch), ...position }, caller);
  const { rejected, cursor, serverNow, checkpoint = null } = answer;
  if (!cursor || !serverNow) throw new Error('The server is older than this app');
  // The checkpoint goes first: a record must not count as delivered to a server that forgets it.
  await step(() =>
    backupStorage.revise(({ contact }) => ({
      checkpoint,
      // Only a pull compares the two clocks, since it is the one that acts on a change.
      contact: contactAt(serverNow, contact),
    }))
  );
  const rejectedIds = new Set(rejected.map(({ id }) => id));
  return { accepted: batch.filter((entry) => !rejectedIds.has(idOf(entry))), cursor, serverNow };
}

/** A record that changed on its way stays queued. */
function unqueue(run: SyncRun, { accepted, cursor, serverNow }: Receipt): Promise<void> {
  const { records, backupStorage, step } = run;
  return step(async () => {
    const unchanged = accepted.filter((entry) => isSameEntry(records.get(idOf(entry)), entry));
    await saveOrFail(
      records,
      unchanged.map((entry) => asDelivered(entry, serverNow))
    );
    await backupStorage.revise(() => ({ cursor }));
  });
}

async function noteRefused({ backupStorage, step }: SyncRun, count: number): Promise<void> {
  if (count === backupStorage.read().rejectedCount) return;
  await step(() =>
    backupStorage.revise(({ notices }) => ({
      rejectedCount: count,
      notices:
        count > 0
          ? withNotice(notices, { kind: 'rejected', count })
          : withoutNotice(notices, 'rejected'),
    }))
  );
}

/** Rejects with `BackupMovedOn` if another device has written since the pull. */
export async function pushQueue(run: SyncRun, caller: Caller): Promise<'sent' | 'held'> {
  const { records, backupStorage, clock, step, report } = run;
  const entries = await step(() => readyToSend(records));
  if (!entries) return 'held';

  let [done, refused, bytes] = [0, 0, FIRST_BATCH_BYTES];
  let last: Receipt | undefined;
  while (done < entries.length) {
    const batch = batchFrom(entries, done, bytes);
    const total = entries.length;
    if (batch.length < total) report({ progress: { direction: 'up', done, total } });
    const since = last?.cursor ?? backupStorage.read().cursor;
    const sentAt = clock.now();
    // The device saves one batch's outcome while the server works on the next.
    [last] = await Promise.all([send(run, caller, batch, since), last && unqueue(run, last)]);
    bytes = nextBatchBytes(bytes, clock.now() - sentAt);
    refused += batch.length - last.accepted.length;
    done += batch.length;
  }
  if (last) await unqueue(run, last);
  report({ progress: null });
  await noteRefused(run, refused);
  return 'sent';
}
