import { sql } from 'kysely';

import { MAX_RECORDS, MAX_RECORDS_PER_PUSH } from '../../shared/limits';
import { SETTINGS_ID, type IsoTime } from '../../shared/records';
import { toIso, toMillis } from '../../shared/time';
import type { Page, PushResult } from '../../shared/api/wire';
import type { Clock } from '../clock';
import { precompile } from '../db/precompile';
import type { BackupHead, Database } from '../db/tables';
import { signInRequired } from '../refusal';
import { readChanges, removalOf, type ChangesEnvelope } from './changes';
import { createCounterRows } from './backupCounters';
import { writeChanges, type Capacity } from './write';

export interface BackupLimits extends Capacity {
  pageSize: number;
}

const DEFAULT_LIMITS: BackupLimits = {
  pageSize: 1_000,
  maxRecords: MAX_RECORDS,
  maxRemoved: 10 * MAX_RECORDS,
};

/** Every account's cloud copy. A write has been committed by the time its promise resolves. */
export interface Backups {
  /** Given the backup's head, a pull with nothing new needs no query. */
  pull(accountId: string, since?: IsoTime, head?: BackupHead): Promise<Page>;
  push(accountId: string, envelope: ChangesEnvelope): Promise<PushResult>;
  wipe(accountId: string, before?: IsoTime): Promise<void>;
}

export function createBackups(
  db: Database,
  clock: Clock,
  limits: Partial<BackupLimits> = {}
): Backups {
  const { pageSize, ...capacity } = { ...DEFAULT_LIMITS, ...limits };

  const counterRows = createCounterRows(db);

  // One statement, so that a wipe cannot fall between the records and `wiped_at`.
  const selectChanged = precompile((accountId: string, stamp: number) => {
    const changed = db
      .selectFrom('records')
      .select(['id', 'stamp', 'kind', 'body'])
      .where('account_id', '=', accountId)
      .where('stamp', '>', stamp)
      .orderBy('stamp')
      // SQLite plans a statement anew whenever a bound limit is set.
      .limit(sql.lit(pageSize + 1));
    return db
      .selectFrom('accounts')
      .leftJoin(changed.as('changed'), (join) => join.onTrue())
      .select(['wiped_at', 'changed.id', 'changed.stamp', 'kind', 'body'])
      .where('accounts.id', '=', accountId)
      .orderBy('changed.stamp');
  });

  async function pull(
    accountId: string,
    since: IsoTime = toIso(0),
    head?: BackupHead
  ): Promise<Page> {
    const isUpToDate = head !== undefined && head.stamp <= toMillis(since);
    const rows = isUpToDate ? [] : await selectChanged(db, accountId, toMillis(since));
    const account = isUpToDate ? head : rows[0];
    if (!account) throw signInRequired();

    const { wiped_at } = account;
    const shown = rows.slice(0, pageSize);
    const page: Page = {
      urges: [],
      categories: [],
      settings: null,
      removed: [],
      wipedAt: wiped_at === null ? null : toIso(wiped_at),
      cursor: toIso(shown.at(-1)?.stamp ?? toMillis(since)),
      more: rows.length > pageSize,
      serverNow: toIso(clock()),
    };
    for (const { id, kind, body } of shown) {
      if (id === null) continue;
      if (body === null) page.removed.push(id);
      else if (kind === 'urge') page.urges.push(JSON.parse(body));
      else if (kind === 'category') page.categories.push(JSON.parse(body));
      else page.settings = JSON.parse(body);
    }
    return page;
  }

  async function push(accountId: string, envelope: ChangesEnvelope): Promise<PushResult> {
    const { changes, rejected } = readChanges(envelope);
    if (changes.length === 0) return { rejected };
    return db.transaction().execute(async (trx) => {
      const counters = await counterRows.lock(trx, accountId);
      const refused = await writeChanges(trx, counters, changes, { ...capacity, now: clock() });
      await counterRows.save(trx, counters);
      return { rejected: [...rejected, ...refused] };
    });
  }

  async function wipe(accountId: string, before?: IsoTime): Promise<void> {
    const cutoff = before === undefined ? Number.MAX_SAFE_INTEGER : toMillis(before);
    await db.transaction().execute(async (trx) => {
      const counters = await counterRows.lock(trx, accountId);
      const isRepeat = counters.wiped_at !== null && cutoff <= counters.wiped_at;
      if (isRepeat) return;

      const now = clock();
      await trx
        .deleteFrom('records')
        .where('account_id', '=', accountId)
        .where('id', '=', SETTINGS_ID)
        .where('received_at', '<=', cutoff)
        .execute();
      const doomed = await trx
        .selectFrom('records')
        .select('id')
        .where('account_id', '=', accountId)
        .where('received_at', '<=', cutoff)
        .orderBy('stamp')
        .execute();
      const removals = doomed.map(({ id }) => removalOf(id));
      while (removals.length > 0) {
        const batch = removals.splice(0, MAX_RECORDS_PER_PUSH);
        await writeChanges(trx, counters, batch, { ...capacity, now });
      }
      const wiped_at = Math.max(counters.wiped_at ?? 0, Math.min(cutoff, now));
      await counterRows.save(trx, { ...counters, wiped_at });
    });
  }

  return { pull, push, wipe };
}
