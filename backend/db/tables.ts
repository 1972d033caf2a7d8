import type { Generated, Kysely, Selectable } from 'kysely';

import type { IsoTime } from '../../shared/records';

// Every time that the server takes is in milliseconds since 1970.

export interface AccountsTable {
  id: string;
  email: string;
  password_hash: string;
  recovery_hash: string;
  /** Goes up to end every sign-in at once: only grants of the current generation count. */
  generation: Generated<number>;
  /** The stamp of the last write to the backup. */
  stamp: Generated<number>;
  live_count: Generated<number>;
  removed_count: Generated<number>;
  wiped_at: number | null;
}

/** Where an account's backup stands. */
export type BackupHead = Pick<Selectable<AccountsTable>, 'stamp' | 'wiped_at'>;

export type RecordKind = 'urge' | 'category' | 'settings' | 'removed';

/** A removed record keeps its id and stamp; its other columns are null. */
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

export type GrantKind = 'ticket' | 'code' | 'token';

export interface GrantsTable {
  hash: string;
  kind: GrantKind;
  account_id: string;
  generation: number;
  expires_at: number;
  redirect_uri: string | null;
  code_challenge: string | null;
}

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
  restores: { id: string };
}

export type Database = Kysely<Tables>;
