import type { StoreApi } from 'zustand/vanilla';

import type { IsoTime, Settings } from '../../../shared/records';
import type { OpenSignInPopup } from '../../services/sync/account/signInPopup';
import type { OnResume } from '../../services/device/appResume';
import type { Clock } from '../../services/device/clock';
import type { Secrets } from '../../services/device/secrets';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import type { Records } from '../../services/storage/records';
import type {
  AccountAnswer,
  Activity,
  BackupLink,
  DeleteAccountOutcome,
  SignInOutcome,
} from '../../services/sync/backupLink';
import type { Account, SignInPurpose, StoredNotice } from '../../services/sync/savedBackupState';
import type { DecisionNotice } from '../../services/sync/notices';
import type { Pro } from '../pro';

export type { AccountAnswer, DeleteAccountOutcome, SignInOutcome, SignInPurpose };

export type BackupNotice =
  Exclude<StoredNotice, DecisionNotice> | (DecisionNotice & { name: string });

export interface BackupState extends Omit<Activity, 'phase'> {
  account: Account | null;
  /** `off` when signed out, and when signed in without Pro. */
  syncState: 'off' | Activity['phase'];
  lastSyncAt: IsoTime | null;
  waitingChanges: number;
  /** "Delete all data" has not reached the cloud copy yet. */
  cloudWipeWaiting: boolean;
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
  newId(): string;
  act<Result>(action: (now: number) => Promise<Result>): Promise<Result>;
  openSignInPopup: OpenSignInPopup;
  /** Loads the network code, which a signed-out user never needs. */
  loadLink(): Promise<BackupLink>;
}
