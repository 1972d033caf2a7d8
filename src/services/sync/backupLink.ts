import type { Settings } from '../../../shared/records';
import type { Clock } from '../device/clock';
import type { Records } from '../storage/records';
import type { SignInObstacle, SignInPopup } from './account/signInPopup';
import type { BackupStorage } from './backupStorage';
import type { SignInPurpose } from './savedBackupState';

export type SignInOutcome =
  'signedIn' | 'asking' | 'cancelled' | 'needsPro' | 'failed' | SignInObstacle;
export type AccountAnswer = 'add' | 'replace' | 'cancel';
export type WipeAnswer = 'erase' | 'keep';
/** `unknown`: the server could not be reached, so the request may or may not have arrived. */
export type DeleteAccountOutcome = 'deleted' | 'needsSignIn' | 'stillThere' | 'unknown';

/** Urges and categories on each side of a question that can erase them. */
export interface Counts {
  onDevice: number;
  inBackup: number;
}

/** What the engine is doing in this tab. None of it is stored. */
export interface Activity {
  phase: 'idle' | 'syncing' | 'error';
  /** The last attempt failed. It stays set during a retry, so that a banner does not flicker. */
  isStalled: boolean;
  /** The server answered 401. The account and the queue are kept. */
  needsSignIn: boolean;
  /** Set only during a sync that takes several requests. A download's total is unknown. */
  progress: { direction: 'up' | 'down'; done: number; total: number | null } | null;
  /** Set while the user is asked what to do with another account's data. */
  accountQuestion: (Counts & { email: string; previousEmail: string }) | null;
  /** Set while the user is asked whether a wipe from an earlier sign-in should still be sent. */
  wipeQuestion: (Counts & { tappedAt: number }) | null;
}

export interface EngineNeeds {
  records: Records;
  backupStorage: BackupStorage;
  clock: Clock;
  firstSettings: Settings;
  newId(): string;
  /** Runs one action at a time, the user's included. */
  act<Result>(action: (now: number) => Promise<Result>): Promise<Result>;
  mayBackUp(): boolean;
  report(changes: Partial<Activity>): void;
}

/** The user's answers to backup's notices and questions. */
export interface Answers {
  /** Makes a change that lost again. If its record was deleted, as a new record. */
  putBack(recordId: string): Promise<void>;
  dismissLostChange(recordId: string): Promise<void>;
  /** For unsent records that are older than a wipe made on another device. */
  answerAboutUnsent(answer: WipeAnswer): Promise<void>;
  /** For this device's own queued wipe: send it, or give it up. */
  answerAboutWipe(answer: WipeAnswer): Promise<void>;
}

/** Everything in backup that a user who has never signed in does not need. */
export interface Engine extends Answers {
  /** Resolves after an attempt that began after the call, whatever came of it. */
  sync(): Promise<void>;
  /** Waits a moment, so that a burst of changes goes up together, or for a retry that is due. */
  syncSoon(): void;
  /** Abandons the request under way and any open question, then syncs. */
  restart(): Promise<void>;
  signIn(purpose: SignInPurpose, popup: SignInPopup | null): Promise<SignInOutcome>;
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
