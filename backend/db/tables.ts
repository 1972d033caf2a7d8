import type { Generated, Kysely } from 'kysely';

import type { IsoTime } from '../../shared/records';
import type { Engine } from './engine';

// Every time that the server takes is in milliseconds since 1970.

export interface AccountsTable {
  id: string;
  email: string;
  /** Shared by every spelling of the email. Null on a version 1 account whose key another has. */
  email_key: string | null;
  password_hash: string;
  recovery_hash: string;
  /** Goes up to end every sign-in at once: only grants of the current generation count. */
  generation: Generated<number>;
  /** How many tokens have been revoked one by one. */
  sign_outs: Generated<number>;
  /** 1 from an account's deletion until the last of its records has gone. */
  deleted: Generated<number>;
  /** The stamp of the last write to the backup. */
  stamp: Generated<number>;
  /** What `stamp` was before each of the latest writes. See `sync/checkpoints.ts`. */
  past_stamps: Generated<string>;
  live_count: Generated<number>;
  removed_count: Generated<number>;
  /** The size of every record's `body`. */
  bytes: Generated<number>;
  wiped_at: number | null;
  /** Set while a wipe is under way: it takes the records received by this time. */
  wipe_cutoff: number | null;
  /** When it was last found to be a copy that had been put back. */
  restored_at: number | null;
  /** The latest `plain_push_at` that any of its tokens has had, which saves most pulls a query. */
  last_plain_push_at: number | null;
}

export type RecordKind = 'urge' | 'category' | 'settings' | 'removed';

/** A removed record keeps its id and stamp, and as its body a `Deletion`, which has no content. */
export interface RecordsTable {
  account_id: string;
  id: string;
  stamp: number;
  kind: RecordKind;
  /** JSON, whose escapes carry the NULs and lone surrogates that a text column cannot hold. */
  body: string | null;
  updated_at: IsoTime | null;
  /** What a wipe compares: when a record first arrived, or when the settings were last written. */
  received_at: number | null;
}

export type GrantKind = 'ticket' | 'session' | 'code' | 'token';

export interface GrantsTable {
  hash: string;
  /** A code's row becomes its token's, and is a `usedCode` in between. */
  kind: GrantKind | 'usedCode';
  account_id: string;
  generation: number;
  expires_at: number;
  redirect_uri: string | null;
  code_challenge: string | null;
  /** The hash of the code that a token was exchanged for. */
  code_hash: string | null;
  /** Such as "Firefox on Windows". Null where it is not known, as for version 1's tokens. */
  device: string | null;
  issued_at: number | null;
  /** See `sync/plainClients.ts`. */
  plain_push_at: number | null;
}

/** Kept so that a deleted account's devices can be told. */
export interface DeletedAccountTokensTable {
  hash: string;
  wiped_at: number | null;
  expires_at: number;
}

export type StateName = 'marker' | 'renewals' | 'health';

export interface AttemptsTable {
  hash: string;
  /** Whose counter this is, so that it goes with the account. Null for a network's counter. */
  email_hash: string | null;
  count: number;
  expires_at: number;
}

export interface Tables {
  accounts: AccountsTable;
  records: RecordsTable;
  grants: GrantsTable;
  attempts: AttemptsTable;
  deleted_account_tokens: DeletedAccountTokensTable;
  /** Only their random ids, so that `restore` can leave them out of an older copy. */
  deleted_accounts: { id: string };
  restores: { id: string };
  server_state: { name: StateName; value: string | null };
}

export type Database = Kysely<Tables> & { engine: Engine };
