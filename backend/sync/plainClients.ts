import { millisecondsInDay } from 'date-fns/constants';

import type { Page } from '../../shared/api/wire';
import { toIso } from '../../shared/time';
import type { Caller } from '../auth/grants';
import type { Clock } from '../clock';
import type { Database } from '../db/tables';
import type { PullQuery } from './backups';
import type { ChangesEnvelope } from './changes';

/** An account's devices are told of a plain client at most once in this time. */
const TOLD_FOR_MS = 30 * millisecondsInDay;

/**
 * A client that pushes without `since` has not merged, and cannot tell its user when a change loses.
 * Its sign-in is marked until it is updated or ends, so that the account's other devices and its
 * page can.
 */
export interface PlainClients {
  sawPush(caller: Caller, changes: ChangesEnvelope): Promise<void>;
  /** Gives what the page should say of the account's other sign-ins. */
  sawPull(caller: Caller, query: PullQuery): Promise<Pick<Page, 'plainPushAt'>>;
}

export function createPlainClients(db: Database, clock: Clock): PlainClients {
  const isRecent = (time: number | null): boolean => time !== null && time > clock() - TOLD_FOR_MS;

  async function mark({ signIn }: Caller, plain_push_at: number | null): Promise<void> {
    await db.updateTable('grants').set({ plain_push_at }).where('hash', '=', signIn.hash).execute();
  }

  return {
    async sawPush(caller, { since, urges, categories, settings }) {
      if (since || isRecent(caller.signIn.plainPushAt)) return;
      if (!settings && [...urges, ...categories].every((record) => Object(record).deleted)) return;
      await db
        .updateTable('accounts')
        .set({ last_plain_push_at: clock() })
        .where('id', '=', caller.account.id)
        .execute();
      await mark(caller, clock());
    },

    async sawPull(caller, { checkpoint }) {
      const { account, head, signIn } = caller;
      if (!isRecent(head.last_plain_push_at)) return {};
      if (signIn.plainPushAt !== null && checkpoint !== undefined) await mark(caller, null);
      const { at } = await db
        .selectFrom('grants')
        .select(({ fn }) => fn.max('plain_push_at').as('at'))
        .where((eb) => eb.and({ account_id: account.id, generation: account.generation }))
        .executeTakeFirstOrThrow();
      return at !== null && isRecent(at) ? { plainPushAt: toIso(at) } : {};
    },
  };
}
