import type { IsoTime } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import type { Entry } from '../storage/entries';

export interface Account {
  userId: string;
  email: string;
}

/** Signing in to delete needs no Pro, and uploads nothing. */
export type SignInPurpose = 'backUp' | 'delete';

/** When the device last had an answer from the backup, by both clocks. */
export interface Contact {
  serverNow: IsoTime;
  deviceNow: number;
}

/** A "Delete all data" that has not reached its account yet. */
export interface QueuedWipe {
  userId: string;
  /** By this device's clock. */
  tappedAt: number;
  /** The last one before the tap. */
  contact?: Contact | null;
  /** The tap by the server's clock. Fixed once, so that a retry removes nothing newer. */
  before: IsoTime | null;
  /** Also deleted by id, since a push that was on its way lands after the tap. */
  recentIds: string[];
  /** It was tapped under an earlier sign-in, perhaps by someone else. */
  needsConfirming?: boolean;
}

/** What the server has to say about an account. */
export type News = 'joinedBackup' | 'serverRestored' | 'oldAppSeen';

/** A notice about one record is not here but beside that record, so that it goes with it. */
export type StoredNotice =
  | { kind: 'wipedElsewhere' | 'sparedByWipe' | 'accountDeleted' | 'accountWipedAndDeleted' }
  | { kind: News; at: IsoTime }
  | { kind: 'rejected' | 'unreadable'; count: number };

/** All that backup stores on the device, apart from tokens and the marks on records. */
export interface SavedBackupState {
  /** Rises at each sign-in, sign-out and wipe. An answer from an earlier generation is dropped. */
  generation: number;
  /** The author's name on this device's edits. Null in a state that version 1.0 stored. */
  deviceId: string | null;
  account: Account | null;
  purpose: SignInPurpose;
  /** The account that the device's records belong to. Signing out leaves it. */
  owner: Account | null;
  wipes: QueuedWipe[];

  /** The repair queues every record, as new to the account if it is to `join`, then pulls all. */
  repair: 'join' | 'queue' | 'pull' | null;
  /** The damaged copies that have already had their repair. */
  repairedDamage: readonly string[];
  /** The device may hold only part of the backup. */
  restoring: boolean;

  cursor: IsoTime | null;
  checkpoint: string | null;
  contact: Contact | null;
  /** The latest wipe that the device knows of. Null until it has pulled from this owner. */
  knownWipe: IsoTime | null;
  /** It has sent a wipe and not pulled since, so whatever arrives was spared by it. */
  justWiped: boolean;
  lastSyncAt: IsoTime | null;
  /** Since when the queued records that have no such mark have waited, by this device's clock. */
  queuedSince: number | null;
  /** How many records the last push had refused, so that the same ones raise one notice. */
  rejectedCount: number;
  notices: StoredNotice[];
  /** The times of the server's news that have had their notice. */
  newsTold: Partial<Record<News, IsoTime>>;
  /** Tombstones that hold a lost change. They are from an earlier account, so no sync may see them. */
  lostEarlier: Entry[];
}

export const BLANK_STATE: SavedBackupState = {
  generation: 0,
  deviceId: null,
  account: null,
  purpose: 'backUp',
  owner: null,
  wipes: [],
  repair: null,
  repairedDamage: [],
  restoring: false,
  cursor: null,
  checkpoint: null,
  contact: null,
  knownWipe: null,
  justWiped: false,
  lastSyncAt: null,
  queuedSince: null,
  rejectedCount: 0,
  notices: [],
  newsTold: {},
  lostEarlier: [],
};

/**
 * A wipe lets a record's `updatedAt` start again. Under the same name, a later edit with an earlier
 * time would count as seen by whoever had seen one from before the wipe.
 */
export function nameAfterWipe({ deviceId }: SavedBackupState): string | null {
  const [name, wipes = 0] = deviceId?.split('-') ?? [];
  return name ? `${name}-${Number(wipes) + 1}` : null;
}

/** The next generation, with nothing of the account that the records belonged to. */
export function withoutOwner(saved: SavedBackupState): SavedBackupState {
  const { generation, deviceId, account, purpose, wipes } = saved;
  return { ...BLANK_STATE, generation: generation + 1, deviceId, account, purpose, wipes };
}

export function withRepairDue({ repair }: SavedBackupState): Pick<SavedBackupState, 'repair'> {
  return { repair: repair === 'join' ? repair : 'queue' };
}

/** A time of the server's, as this device's clock would have shown it. */
export function onDeviceClock(time: IsoTime, { deviceNow, serverNow }: Contact): number {
  return toMillis(time) + deviceNow - toMillis(serverNow);
}

/** The last contact moved on to `serverNow`, without comparing the two clocks again. */
export function contactAt(serverNow: IsoTime | undefined, earlier: Contact | null): Contact | null {
  return earlier && serverNow
    ? { serverNow, deviceNow: onDeviceClock(serverNow, earlier) }
    : earlier;
}

export function isBackingUp({ account, purpose }: SavedBackupState): boolean {
  return account !== null && purpose === 'backUp';
}

export function isOwner({ owner }: SavedBackupState, userId: string): boolean {
  return owner?.userId === userId;
}

export function wipeFor({ wipes }: SavedBackupState, userId: string): QueuedWipe | undefined {
  return wipes.find((wipe) => wipe.userId === userId);
}

export function wipesApartFrom({ wipes }: SavedBackupState, userId: string): QueuedWipe[] {
  return wipes.filter((wipe) => wipe.userId !== userId);
}

export function withWipeChanged(
  { wipes }: SavedBackupState,
  userId: string,
  changes: Partial<QueuedWipe>
): Pick<SavedBackupState, 'wipes'> {
  return { wipes: wipes.map((wipe) => (wipe.userId === userId ? { ...wipe, ...changes } : wipe)) };
}

export function isNewWipe({ knownWipe }: SavedBackupState, wipedAt: IsoTime | null): boolean {
  return knownWipe !== null && wipedAt !== null && wipedAt > knownWipe;
}

export function withWipeKnown(
  { knownWipe }: SavedBackupState,
  wipedAt: IsoTime
): Pick<SavedBackupState, 'knownWipe'> {
  return { knownWipe: knownWipe !== null && knownWipe > wipedAt ? knownWipe : wipedAt };
}
