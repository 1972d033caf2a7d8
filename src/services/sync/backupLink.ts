import type { Settings } from '../../../shared/records';
import type { Clock } from '../device/clock';
import type { Records } from '../storage/records';
import type { SignInPurpose } from './savedBackupState';
import type { BackupStorage } from './backupStorage';

export type SignInOutcome = 'signedIn' | 'asking' | 'cancelled' | 'needsPro' | 'failed';
export type AccountAnswer = 'add' | 'replace' | 'cancel';
export type DeleteAccountOutcome = 'deleted' | 'needsSignIn' | 'failed';

/** What the engine is doing in this tab. None of it is stored. */
export interface Activity {
  phase: 'idle' | 'syncing' | 'error';
  /** The server answered 401. The account and the queue are kept. */
  needsSignIn: boolean;
  /** Set only during a sync that takes several requests. A download's total is unknown. */
  progress: { direction: 'up' | 'down'; done: number; total: number | null } | null;
  /** Set while the user is asked what to do with another account's data. */
  accountQuestion: { email: string; previousEmail: string } | null;
}

export interface EngineNeeds {
  records: Records;
  backupStorage: BackupStorage;
  clock: Clock;
  firstSettings: Settings;
  mayBackUp(): boolean;
  report(changes: Partial<Activity>): void;
}

/** Everything in backup that talks to the server. */
export interface Engine {
  /** Resolves after an attempt that began after the call, whatever came of it. */
  sync(): Promise<void>;
  /** Waits a moment, so that a burst of changes goes up together, or for a retry that is due. */
  syncSoon(): void;
  /** Abandons the request under way and any open question, then syncs. */
  restart(): Promise<void>;
  signIn(purpose: SignInPurpose): Promise<SignInOutcome>;
  /** Turns a sign-in that was only for deleting into one that backs up. */
  beginBackingUp(): Promise<void>;
  answer(answer: AccountAnswer): Promise<void>;
  deleteAccount(): Promise<DeleteAccountOutcome>;
  stop(): void;
}

/**
 * The part of backup that is loaded late: the engine, already joined to a `SyncApi`, the browser
 * sign-in and network changes. Nothing else may import it, or it lands in the first-paint bundle.
 */
export interface BackupLink {
  startEngine(needs: EngineNeeds): Engine;
}
