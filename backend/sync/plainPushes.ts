import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../db/tables';
import type { BackupHead } from './head';

// A client that pushes without `since` has not merged, and cannot tell its user when a change loses.
// The account's other devices are told that there is one, at most once in this time.
const TOLD_FOR_MS = 30 * millisecondsInDay;

export function recentPlainPush({ plain_push_at }: BackupHead, now: number): number | null {
  return plain_push_at !== null && now - plain_push_at < TOLD_FOR_MS ? plain_push_at : null;
}

export async function notePlainPush(db: Database, head: BackupHead, now: number): Promise<void> {
  if (recentPlainPush(head, now) !== null) return;
  await db.updateTable('accounts').set({ plain_push_at: now }).where('id', '=', head.id).execute();
}
