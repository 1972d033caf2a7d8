import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sql, type Selectable } from 'kysely';

import { toIso } from '../../shared/time';
import type { Clock } from '../clock';
import type { Database, GrantKind, GrantsTable } from '../db/tables';
import { accountDeleted, signInRequired, type Refusal } from '../refusal';
import { HEAD_COLUMNS, type BackupHead } from '../sync/head';
import type { Account } from './accounts';
import { createRenewals } from './renewals';
import { endSignInsIfRestored } from './restores';
import { digest, newSecret } from './secrets';

export const LIFETIMES: Record<GrantKind, number> = {
  /** Holds a sign-in open while the person writes down their recovery code. */
  ticket: millisecondsInHour,
  /** Keeps the account page open after the password was entered. */
  session: 15 * millisecondsInMinute,
  /** Travels on the redirect, and is exchanged for a token. */
  code: 5 * millisecondsInMinute,
  /** Counted from its last use. */
  token: 365 * millisecondsInDay,
};

/** What a code knows of the request that asked for it. */
export interface Binding {
  redirectUri?: string;
  codeChallenge?: string;
  device?: string | null;
}

export interface Grant extends Binding {
  account: Account;
}

export interface Caller {
  account: Account;
  /** It is in the account's row, so it comes with no further query. */
  head: BackupHead;
  signIn: { hash: string; plainPushAt: number | null };
}

export interface Device {
  /** Its token's hash, which opens nothing. */
  id: string;
  name: string | null;
  signedInAt: number | null;
  lastSeenAt: number;
  /** It pushes without merging, as version 1.0 does. */
  isPlainClient: boolean;
}

/** The secrets that stand for an account. Only their hashes are stored. */
export interface Grants {
  issue(kind: GrantKind, account: Account, binding?: Binding): Promise<string>;
  find(kind: Exclude<GrantKind, 'token'>, secret: string): Promise<Grant | null>;
  /** Throws the refusal that says why a token does not count. */
  authenticate(token: string): Promise<Caller>;
  /** True for only one of any number of callers, which is what makes a secret single-use. */
  revoke(kind: Exclude<GrantKind, 'code'>, secret: string): Promise<boolean>;
  /** True for only one of any number of callers. */
  useCode(code: string): Promise<boolean>;
  tokenForUsedCode(code: string): Promise<string>;
  /** A code that comes twice may have been stolen, so its token goes too. */
  revokeCode(code: string): Promise<void>;
  /** Last seen first. */
  devicesOf(account: Account): Promise<Device[]>;
  signOut(account: Account, deviceId: string): Promise<void>;
  /** Writes down which tokens have been used since the last call. */
  saveRenewals(): Promise<void>;
  dropExpired(): Promise<void>;
}

type TokenRow = BackupHead & Account & Pick<GrantsTable, 'expires_at' | 'plain_push_at'>;

export function createGrants(db: Database, clock: Clock): Grants {
  const renewals = createRenewals(db);

  async function refusalFor(hash: string): Promise<Refusal> {
    const row = await db
      .selectFrom('deleted_account_tokens')
      .select('wiped_at')
      .where('hash', '=', hash)
      .where('expires_at', '>', clock())
      .executeTakeFirst();
    if (!row) return signInRequired();
    return accountDeleted(row.wiped_at === null ? null : toIso(row.wiped_at));
  }

  async function remove(match: Partial<Selectable<GrantsTable>>): Promise<boolean> {
    const removed = await db
      .deleteFrom('grants')
      .where((eb) => eb.and(match))
      .returning(['kind', 'account_id'])
      .executeTakeFirst();
    if (removed?.kind === 'token') {
      // Both make a copy from before this moment recognisable.
      await db
        .updateTable('accounts')
        .set((eb) => ({ sign_outs: eb('sign_outs', '+', 1) }))
        .where('id', '=', removed.account_id)
        .execute();
      await endSignInsIfRestored(db);
    }
    return removed !== undefined;
  }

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
          issued_at: clock(),
          expires_at: clock() + LIFETIMES[kind],
          redirect_uri: binding.redirectUri,
          code_challenge: binding.codeChallenge,
          device: binding.device,
        })
        .execute();
      return secret;
    },

    async find(kind, secret) {
      const row = await db
        .selectFrom('grants')
        .innerJoin('accounts', 'accounts.id', 'account_id')
        .select(['id', 'email', 'accounts.generation', 'redirect_uri', 'code_challenge'])
        .where('hash', '=', digest(secret))
        .where('kind', '=', kind)
        .where('expires_at', '>', clock())
        .whereRef('grants.generation', '=', 'accounts.generation')
        .executeTakeFirst();
      if (!row) return null;
      const { redirect_uri, code_challenge, ...account } = row;
      return {
        account,
        redirectUri: redirect_uri ?? undefined,
        codeChallenge: code_challenge ?? undefined,
      };
    },

    async authenticate(token) {
      const hash = digest(token);
      const now = clock();
      const { rows } = await sql<TokenRow>`
        select ${HEAD_COLUMNS}, email, accounts.generation, expires_at, plain_push_at
        from grants join accounts on id = account_id and accounts.generation = grants.generation
        where hash = ${hash} and kind = 'token' and expires_at > ${now}`.execute(db);
      if (!rows[0]) throw await refusalFor(hash);
      const { email, generation, expires_at, plain_push_at, ...head } = rows[0];
      renewals.note(hash, { stored: expires_at, renewed: now + LIFETIMES.token });
      return {
        account: { id: head.id, email, generation },
        head,
        signIn: { hash, plainPushAt: plain_push_at },
      };
    },

    revoke: (kind, secret) => remove({ kind, hash: digest(secret) }),

    async useCode(code) {
      const hash = digest(code);
      const { numUpdatedRows } = await db
        .updateTable('grants')
        .set({ kind: 'usedCode', code_hash: hash })
        .where('hash', '=', hash)
        .where('kind', '=', 'code')
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    async tokenForUsedCode(code) {
      const token = newSecret();
      await db
        .updateTable('grants')
        .set({ hash: digest(token), kind: 'token', expires_at: clock() + LIFETIMES.token })
        .where('hash', '=', digest(code))
        .where('kind', '=', 'usedCode')
        .execute();
      return token;
    },

    async revokeCode(code) {
      await remove({ code_hash: digest(code) });
    },

    async devicesOf({ id, generation }) {
      const rows = await db
        .selectFrom('grants')
        .select(['hash', 'device', 'issued_at', 'expires_at', 'plain_push_at'])
        .where((eb) => eb.and({ account_id: id, generation, kind: 'token' }))
        .where('expires_at', '>', clock())
        .execute();
      const devices = rows.map((row) => ({
        id: row.hash,
        name: row.device,
        signedInAt: row.issued_at,
        lastSeenAt: (renewals.unsavedExpiryOf(row.hash) ?? row.expires_at) - LIFETIMES.token,
        isPlainClient: row.plain_push_at !== null,
      }));
      return devices.sort((one, other) => other.lastSeenAt - one.lastSeenAt);
    },

    async signOut(account, deviceId) {
      await remove({ kind: 'token', hash: deviceId, account_id: account.id });
    },

    saveRenewals: renewals.save,

    async dropExpired() {
      for (const table of ['grants', 'deleted_account_tokens'] as const) {
        await db.deleteFrom(table).where('expires_at', '<=', clock()).execute();
      }
    },
  };
}
