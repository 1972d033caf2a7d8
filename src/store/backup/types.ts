import type { StoreApi } from 'zustand/vanilla';

import type { IsoTime, Settings } from '../../../shared/records';
import type { Fields, RecordKind } from '../../../shared/records/fieldGroups';
import type { OpenSignInPopup } from '../../services/sync/account/signInPopup';
import type { OnResume } from '../../services/device/appResume';
import type { Clock } from '../../services/device/clock';
import type { Secrets } from '../../services/device/secrets';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import type { Records } from '../../services/storage/records';
import type {
  AccountAnswer,
  Activity,
  Answers,
  BackupLink,
  DeleteAccountOutcome,
  EngineNeeds,
  SignInOutcome,
  WipeAnswer,
} from '../../services/sync/backupLink';
import type { Account, SignInPurpose, StoredNotice } from '../../services/sync/savedBackupState';
import type { Pro } from '../pro';

export type {
  AccountAnswer,
  DeleteAccountOutcome,
  SignInOutcome,
  SignInPurpose,
  StoredNotice,
  WipeAnswer,
};

/** A change that lost to another or to a deletion. This device made one of the two. */
export interface LostChangeNotice {
  /** The record's. */
  id: string;
  kind: RecordKind;
  name: string;
  wasDeleted: boolean;
  groups: readonly string[];
  values: Fields;
}

export interface BackupState extends Omit<Activity, 'phase'> {
  account: Account | null;
  /** The account that has a copy of this device's records, signed in or not. */
  owner: Account | null;
  /** `off` when signed out, and when signed in without Pro. */
  syncState: 'off' | Activity['phase'];
  lastSyncAt: IsoTime | null;
  /** How many changes have not reached the owner's backup. */
  waitingChanges: number;
  /** When the oldest of them was made. Worked out only while backup is stalled. */
  waitingSince: number | null;
  /** The device may hold only part of the backup. */
  isRestoring: boolean;
  /** Whose cloud copy a "Delete all data" has not reached yet. */
  queuedWipe: 'thisAccount' | 'earlierAccount' | null;
  /** How many unsent records may be older than another device's wipe, and wait for an answer. */
  unsentAtWipe: number;
  notices: readonly StoredNotice[];
  lostChanges: readonly LostChangeNotice[];
}

export interface Backup extends Answers {
  store: StoreApi<BackupState>;
  /** Call once the records are open. Returns a function that stops all timers and listeners. */
  start(): () => void;
  /** Call it in the tap itself, or a browser may block its popup. */
  signIn(purpose: SignInPurpose): Promise<SignInOutcome>;
  answerAccountQuestion(answer: AccountAnswer): Promise<void>;
  signOut(): Promise<void>;
  /** Never rejects: the outcome is in the store. */
  syncNow(): Promise<void>;
  /** Resolves once the device is empty; the cloud copy follows. Rejects if nothing was erased. */
  deleteAllData(): Promise<void>;
  /** Removes the account and its cloud copy. The device keeps its data. */
  deleteAccount(): Promise<DeleteAccountOutcome>;
  dismissNotice(kind: StoredNotice['kind']): Promise<void>;
}

export interface BackupNeeds extends Pick<EngineNeeds, 'act' | 'newId'> {
  records: Records;
  exclusive: KeyValueStore['exclusive'];
  secrets: Secrets;
  pro: Pro;
  clock: Clock;
  onResume: OnResume;
  /** The settings of a fresh install on this device. */
  firstSettings: Settings;
  openSignInPopup: OpenSignInPopup;
  /** Loads the network code, which a signed-out user never needs. */
  loadLink(): Promise<BackupLink>;
}
