import type { StoreApi } from 'zustand/vanilla';

import type { IsoTime, Settings, Urge } from '../../../shared/records';
import type { OnResume } from '../../services/appResume';
import type { Clock } from '../../services/clock';
import type { Secrets } from '../../services/secrets';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import type { Records } from '../../services/storage/records';
import type {
  AccountAnswer,
  BackupLink,
  DeleteAccountOutcome,
  SignInOutcome,
} from '../../services/sync/backupLink';
import type { SignInPurpose } from '../../services/sync/backupNotes';
import type { Pro } from '../pro';

export type { AccountAnswer, DeleteAccountOutcome, SignInOutcome, SignInPurpose };

export type BackupNotice = { id: string } & (
  | {
      kind: 'decisionReplaced';
      urgeId: string;
      name: string;
      decision: Pick<Urge, 'status' | 'decidedAt'>;
    }
  | { kind: 'wipedElsewhere' }
  | { kind: 'rejected'; count: number }
  | { kind: 'unreadable'; count: number }
);

export interface BackupState {
  account: { userId: string; email: string } | null;
  /** `off` when signed out, and when signed in without Pro. */
  syncState: 'off' | 'idle' | 'syncing' | 'error';
  /** The server answered 401. The account and the queue are kept. */
  needsSignIn: boolean;
  lastSyncAt: IsoTime | null;
  waitingChanges: number;
  /** Set only during a sync that takes several requests. A download's total is unknown. */
  progress: { direction: 'up' | 'down'; done: number; total: number | null } | null;
  /** "Delete all data" has not reached the cloud copy yet. */
  cloudWipeWaiting: boolean;
  /** Set while the user is asked what to do with another account's data. */
  accountQuestion: { email: string; previousEmail: string } | null;
  notices: readonly BackupNotice[];
}

export interface Backup {
  store: StoreApi<BackupState>;
  /** Call once the records are open. Returns a function that stops all timers and listeners. */
  start(): () => void;
  /** Loads the sign-in code ahead of the tap, since a browser opens a popup only straight after one. */
  prepare(): Promise<void>;
  signIn(purpose: SignInPurpose): Promise<SignInOutcome>;
  answerAccountQuestion(answer: AccountAnswer): Promise<void>;
  signOut(): Promise<void>;
  /** Never rejects: the outcome is in the store. */
  syncNow(): Promise<void>;
  /** Resolves once the device is empty; the cloud copy follows. Rejects if nothing was erased. */
  deleteAllData(): Promise<void>;
  /** Removes the account and its cloud copy. The device keeps its data. */
  deleteAccount(): Promise<DeleteAccountOutcome>;
  dismissNotice(id: string): Promise<void>;
  restoreDecision(noticeId: string): Promise<void>;
}

export interface BackupNeeds {
  records: Records;
  exclusive: KeyValueStore['exclusive'];
  secrets: Secrets;
  pro: Pro;
  clock: Clock;
  onResume: OnResume;
  /** The settings of a fresh install on this device. */
  firstSettings: Settings;
  /** Loads the network code, which a signed-out user never needs. */
  loadLink(): Promise<BackupLink>;
}
