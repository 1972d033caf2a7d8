import { sql } from 'kysely';

import type { Page, PushResult } from '../../shared/api/wire';
import { MAX_RECORDS } from '../../shared/limits';
import type { IsoTime } from '../../shared/records';
import { toIso, toMillis } from '../../shared/time';
import { endSignInsOf } from '../auth/restores';
import type { Clock } from '../clock';
import { BATCH_SIZE, letOthersRun } from '../db/batches';
import type { Database } from '../db/tables';
import { signInRequired, stalePush } from '../refusal';
import { readChanges, type Change, type ChangesEnvelope } from './changes';
import { checkpointOf, fateOf, pastStampsAfter, STAMPS_REMEMBERED } from './checkpoints';
import { readHead, saveWrite, type BackupHead, type RecordRow } from './head';
import { mergeChanges, type Capacity } from './merge';
import { readPage } from './page';
import { continueWipe, startWipe } from './wipe';

export interface BackupLimits extends Capacity {
  pageSize: number;
  /** How many writes back a checkpoint can be checked. */
  stampsRemembered: number;
}

const DEFAULT_LIMITS: BackupLimits = {
  pageSize: 1_000,
  stampsRemembered: STAMPS_REMEMBERED,
  maxRecords: MAX_RECORDS,
  maxRemoved: 10 * MAX_RECORDS,
  // About three times what the most records take with notes of an ordinary length.
  maxBytes: 64 * 1024 * 1024,
};

export interface PullQuery {
  since?: IsoTime;
  checkpoint?: string;
}

/**
 * Every account's cloud copy. A write has been committed by the time its promise resolves.
 * A `head` that came with the caller's token saves a query.
 */
export interface Backups {
  pull(accountId: string, query?: PullQuery, head?: BackupHead): Promise<Page>;
  push(accountId: string, envelope: ChangesEnvelope, head?: BackupHead): Promise<PushResult>;
  /** Of urges and categories. */
  count(accountId: string): Promise<number>;
  wipe(accountId: string, before?: IsoTime): Promise<void>;
  /** Finishes a wipe that a crash cut short. */
  finishWipe(accountId: string): Promise<void>;
}

export function createBackups(
  db: Database,
  clock: Clock,
  limits: Partial<BackupLimits> = {}
): Backups {
  const { pageSize, stampsRemembered, ...capacity } = { ...DEFAULT_LIMITS, ...limits };

  /** Runs `step` on the backup as it stands, and again each time that it gives null for "overtaken". */
  async function onLatestHead<Result>(
    accountId: string,
    known: { head?: BackupHead; checkpoint?: string },
    step: (head: BackupHead, mayHaveForgotten: boolean) => Promise<Result | null>
  ): Promise<Result> {
    let head = known.head ?? (await readHead(db, accountId));
    const fate = known.checkpoint && fateOf(known.checkpoint, head, stampsRemembered);
    if (fate === 'forgotten') {
      await endSignInsOf(db, accountId, clock());
      throw signInRequired();
    }
    for (; ; head = await readHead(db, accountId)) {
      if (head.wipe_cutoff !== null) {
        await continueWipe(db, clock, head);
        continue;
      }
      const result = await step(head, fate === 'unknown');
      if (result !== null) return result;
    }
  }

  async function selectHeld(accountId: string, changes: Change[]): Promise<RecordRow[]> {
    if (changes.length === 0) return [];
    const { rows } = await sql<RecordRow>`
      select id, stamp, kind, body, updated_at, received_at from records
      where account_id = ${accountId} and id in (${sql.join(changes.map(({ id }) => id))})
    `.execute(db);
    return rows;
  }

  async function finishWipe(accountId: string): Promise<void> {
    await onLatestHead(accountId, {}, async () => true);
  }

  return {
    pull: (accountId, { since, checkpoint } = {}, known) =>
      onLatestHead(accountId, { head: known, checkpoint }, async (head, mayHaveForgotten) => {
        const range = { since: since ? toMillis(since) : 0, pageSize, now: clock() };
        const page = await readPage(db, head, range);
        return page && mayHaveForgotten ? { ...page, mayHaveForgotten } : page;
      }),

    async push(accountId, envelope, known) {
      // Parsing, checking, merging and saving a large push each take many milliseconds.
      const isLarge = envelope.urges.length + envelope.categories.length > BATCH_SIZE;
      if (isLarge) await letOthersRun();
      const { changes, rejected } = readChanges(envelope);
      if (isLarge) await letOthersRun();
      const { checkpoint, since } = envelope;
      return onLatestHead(accountId, { head: known, checkpoint }, async (head) => {
        if (since && head.stamp > toMillis(since)) throw stalePush();
        const rows = await selectHeld(accountId, changes);
        // A row that is newer than the head would give a checkpoint from before it.
        if (rows.some(({ stamp }) => stamp > head.stamp)) return null;
        const now = clock();
        const merged = mergeChanges({ head, rows }, changes, capacity, now);
        const next = { ...merged.head, past_stamps: pastStampsAfter(head) };
        if (isLarge) await letOthersRun();
        if (merged.rows.length > 0 && !(await saveWrite(db, head, next, merged.rows))) return null;
        return {
          rejected: [...rejected, ...merged.rejected],
          checkpoint: checkpointOf(next),
          ...(since && { cursor: toIso(next.stamp), serverNow: toIso(now) }),
        };
      });
    },

    count: (accountId) => onLatestHead(accountId, {}, async (head) => head.live_count),

    async wipe(accountId, before) {
      const cutoff = before === undefined ? Number.MAX_SAFE_INTEGER : toMillis(before);
      await onLatestHead(accountId, {}, async (head) => {
        const isRepeat = head.wiped_at !== null && cutoff <= head.wiped_at;
        return isRepeat || (await startWipe(db, head, cutoff, clock())) || null;
      });
      await finishWipe(accountId);
    },

    finishWipe,
  };
}
