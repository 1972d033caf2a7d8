import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

import type { Clock } from '../clock';
import { precompile } from '../db/precompile';
import type { BackupHead, Database, GrantKind } from '../db/tables';
import type { Account } from './accounts';
import { digest, newSecret } from './secrets';

export const LIFETIMES: Record<GrantKind, number> = {
  /** Holds a sign-in open while the person writes down their recovery code. */
  ticket: millisecondsInHour,
  /** Travels on the redirect, and is exchanged for a token. */
  code: 5 * millisecondsInMinute,
  /** Counted from its last renewal. */
  token: 365 * millisecondsInDay,
};

/** Renewing on every use would turn each pull into a write. */
const RENEWAL_INTERVAL = millisecondsInWeek;

/** What ties a code to the request that asked for it. */
export interface Binding {
  redirectUri?: string;
  codeChallenge?: string;
}

export interface Grant extends Binding {
  account: Account;
  /** It is in the account's row, so it comes with no further query. */
  head: BackupHead;
}

/** The secrets that stand for an account. Only their hashes are stored. */
export interface Grants {
  issue(kind: GrantKind, account: Account, binding?: Binding): Promise<string>;
  /** Finding a token renews it. */
  find(kind: GrantKind, secret: string): Promise<Grant | null>;
  /** True for only one of any number of callers, which is what makes a secret single-use. */
  revoke(kind: GrantKind, secret: string): Promise<boolean>;
  /** Ends every sign-in on the server, the first time that this database meets `restoreId`. */
  revokeAllOnce(restoreId: string): Promise<boolean>;
  dropExpired(): Promise<void>;
}

export function createGrants(db: Database, clock: Clock): Grants {
  const selectCurrent = precompile((hash: string, kind: GrantKind, now: number) =>
    db
      .selectFrom('grants')
      .innerJoin('accounts', 'accounts.id', 'account_id')
      .select([
        'id',
        'email',
        'accounts.generation',
        'stamp',
        'wiped_at',
        'expires_at',
        'redirect_uri',
        'code_challenge',
      ])
      .where('hash', '=', hash)
      .where('kind', '=', kind)
      .where('expires_at', '>', now)
      .whereRef('grants.generation', '=', 'accounts.generation')
  );

  return {
    async issue(kind, account, binding = {}) {
      const secret = newSecret();
      await db
        .insertInto('grants')
        .values({
          hash: digest(secret),
          kind,
          account_id: account.id,
          generation: account.generation,
          expires_at: clock() + LIFETIMES[kind],
          redirect_uri: binding.redirectUri,
          code_challenge: binding.codeChallenge,
        })
        .execute();
      return secret;
    },

    async find(kind, secret) {
      const hash = digest(secret);
      const now = clock();
      const [row] = await selectCurrent(db, hash, kind, now);
      if (!row) return null;

      const { expires_at, redirect_uri, code_challenge, stamp, wiped_at, ...account } = row;
      const renewed = now + LIFETIMES.token;
      if (kind === 'token' && renewed - expires_at >= RENEWAL_INTERVAL) {
        await db
          .updateTable('grants')
          .set('expires_at', renewed)
          .where('hash', '=', hash)
          .execute();
      }
      return {
        account,
        head: { stamp, wiped_at },
        redirectUri: redirect_uri ?? undefined,
        codeChallenge: code_challenge ?? undefined,
      };
    },

    async revoke(kind, secret) {
      const { numDeletedRows } = await db
        .deleteFrom('grants')
        .where('hash', '=', digest(secret))
        .where('kind', '=', kind)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    revokeAllOnce: (restoreId) =>
      db.transaction().execute(async (trx) => {
        const firstMeeting = await trx
          .insertInto('restores')
          .values({ id: restoreId })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (firstMeeting) await trx.deleteFrom('grants').execute();
        return firstMeeting !== undefined;
      }),

    async dropExpired() {
      await db.deleteFrom('grants').where('expires_at', '<=', clock()).execute();
    },
  };
}
