import { sql } from 'kysely';

import { SETTINGS_ID } from '../../shared/records';
import { toIso } from '../../shared/time';
import type { Clock } from '../clock';
import { BATCH_SIZE, letOthersRun } from '../db/batches';
import type { Database } from '../db/tables';
import { pastStampsAfter } from './checkpoints';
import { moveHead, nextStamp, saveWrite, type BackupHead, type RecordRow } from './head';
import { bytesOf, headAfter, removedRow } from './merge';

// A wipe is noted in the account's row and then carried out in batches, so that it holds up no other
// account. Any call of its own account finishes it first, so none sees it half done, also after a
// crash. Both steps do nothing more once another write has come since `head` was read.

export async function startWipe(
  db: Database,
  head: BackupHead,
  cutoff: number,
  now: number
): Promise<boolean> {
  const wipedSettings = sql`
    from records where account_id = ${head.id} and id = ${SETTINGS_ID} and received_at <= ${cutoff}`;
  const { rows } = await sql<Pick<RecordRow, 'body'>>`select body ${wipedSettings}`.execute(db);
  const started = {
    ...head,
    stamp: nextStamp(head, now),
    past_stamps: pastStampsAfter(head),
    bytes: head.bytes - bytesOf(rows[0]),
    wiped_at: Math.max(head.wiped_at ?? 0, Math.min(cutoff, now)),
    wipe_cutoff: cutoff,
  };
  return db.engine.updateThen(
    moveHead(head, started),
    (ifMoved) => sql`delete ${wipedSettings} and ${ifMoved}`
  );
}

/** Null for a row that the wipe leaves as it is. */
function rowAfterWipe(held: RecordRow, head: BackupHead, stamp: number): RecordRow | null {
  // A device resets its settings when it hears of a wipe, so it must be sent those that outlive it.
  if (held.kind === 'settings') return { ...held, stamp };
  const isWiped = held.received_at !== null && held.received_at <= Number(head.wipe_cutoff);
  return isWiped ? removedRow(held.id, stamp, { wipedAt: toIso(Number(head.wiped_at)) }) : null;
}

export async function continueWipe(db: Database, clock: Clock, from: BackupHead): Promise<void> {
  let saved = from;
  for (let after = 0, isLast = false; !isLast;) {
    const batch = await db
      .selectFrom('records')
      .select(['id', 'stamp', 'kind', 'body', 'updated_at', 'received_at'])
      .where('account_id', '=', from.id)
      .where('stamp', '>', after)
      .where('stamp', '<=', from.stamp)
      .orderBy('stamp')
      .limit(BATCH_SIZE)
      .execute();
    after = batch.at(-1)?.stamp ?? after;
    isLast = batch.length < BATCH_SIZE;

    const now = clock();
    const rows: RecordRow[] = [];
    let head = isLast ? { ...saved, stamp: nextStamp(saved, now), wipe_cutoff: null } : saved;
    for (const held of batch) {
      const row = rowAfterWipe(held, from, nextStamp(head, now));
      if (!row) continue;
      rows.push(row);
      head = headAfter(head, row, held);
    }
    if (head !== saved && !(await saveWrite(db, saved, head, rows))) return;
    saved = head;
    if (!isLast) await letOthersRun();
  }
  await db.engine.eraseDeleted();
}
