import { sql } from 'kysely';

import type { Page } from '../../shared/api/wire';
import { toIso } from '../../shared/time';
import type { Database } from '../db/tables';
import { checkpointOf } from './checkpoints';
import type { BackupHead, RecordRow } from './head';

/** Keeps a page of very long records quick to build and to download. */
const MAX_PAGE_CHARACTERS = 512 * 1024;

type ChangedRow = Pick<RecordRow, 'id' | 'stamp' | 'kind' | 'body'>;

function withinSize(rows: ChangedRow[]): ChangedRow[] {
  let size = 0;
  return rows.filter(({ body }) => (size += body?.length ?? 0) <= MAX_PAGE_CHARACTERS);
}

/** Null if the backup has moved on from `head`, which would then be wrong about these rows. */
async function selectChanged(
  db: Database,
  head: BackupHead,
  since: number,
  limit: number
): Promise<ChangedRow[] | null> {
  // The limit is a literal because SQLite plans a statement anew whenever a bound one is set.
  const { rows } = await sql<ChangedRow | { id: null }>`
    select changed.* from accounts left join (
      select id, stamp, kind, body from records
      where account_id = ${head.id} and stamp > ${since} order by stamp limit ${sql.lit(limit)}
    ) as changed on true
    where accounts.id = ${head.id} and accounts.stamp = ${head.stamp} and deleted = 0
    order by changed.stamp`.execute(db);
  return rows.length === 0 ? null : rows.filter((row) => row.id !== null);
}

/** With nothing new it needs no query. Null if the backup has moved on from `head`. */
export async function readPage(
  db: Database,
  head: BackupHead,
  { since, pageSize, now }: { since: number; pageSize: number; now: number }
): Promise<Page | null> {
  const changed = head.stamp <= since ? [] : await selectChanged(db, head, since, pageSize + 1);
  if (!changed) return null;

  const shown = withinSize(changed.slice(0, pageSize));
  const more = shown.length < changed.length;
  const deletions: Page['deletions'] = {};
  const page: Page = {
    urges: [],
    categories: [],
    settings: null,
    removed: [],
    deletions,
    wipedAt: head.wiped_at === null ? null : toIso(head.wiped_at),
    cursor: toIso(more ? (shown.at(-1)?.stamp ?? since) : Math.max(since, head.stamp)),
    more,
    checkpoint: checkpointOf(head),
    serverNow: toIso(now),
  };
  if (head.restored_at !== null) page.restoredAt = toIso(head.restored_at);
  // Stamps run ahead of the clock during a large push.
  if (since === 0 && head.live_count > 0) page.changedAt = toIso(Math.min(head.stamp, now));
  for (const { id, kind, body } of shown) {
    if (kind === 'removed') page.removed.push(id);
    if (body === null) continue;
    if (kind === 'removed') deletions[id] = JSON.parse(body);
    else if (kind === 'urge') page.urges.push(JSON.parse(body));
    else if (kind === 'category') page.categories.push(JSON.parse(body));
    else page.settings = JSON.parse(body);
  }
  return page;
}
