import type { IsoTime } from '../../../../shared/records';
import type { Changes, PageEnvelope, PushResult, TokenAnswer } from '../../../../shared/api/wire';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The server answered 401, or the device has no token to send. */
export class SignInRequired extends Error {}

/** The token's account has been deleted. */
export class AccountDeleted extends SignInRequired {
  constructor(readonly wipedAt: IsoTime | null) {
    super();
  }
}

/** A push was turned back whole, because the backup has changed since its cursor. */
export class BackupMovedOn extends Error {}

/** Where the device stands in the backup. Both are null at first. */
export interface Position {
  since: IsoTime | null;
  checkpoint: string | null;
}

/** What the sign-in page sends back, with the proof that this app asked for it. */
export interface AuthCode {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface Caller {
  token: string;
  signal?: AbortSignal;
}

/** A call that rejects may still have reached the server, so each is safe to repeat. */
export interface SyncApi {
  exchangeCode(code: AuthCode): Promise<TokenAnswer>;
  pull(position: Position, caller: Caller): Promise<PageEnvelope>;
  push(changes: Changes, caller: Caller): Promise<PushResult>;
  /** Removes what the server had received by `before`. */
  deleteAll(before: IsoTime, caller: Caller): Promise<void>;
  /** Urges and categories. */
  countRecords(caller: Caller): Promise<number>;
  deleteAccount(caller: Caller): Promise<void>;
  revoke(caller: Caller): Promise<void>;
  serverNow(signal?: AbortSignal): Promise<IsoTime>;
}
