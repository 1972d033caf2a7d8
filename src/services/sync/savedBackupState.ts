import type { IsoTime, Urge } from '../../../shared/records';

export interface Account {
  userId: string;
  email: string;
}

/** Signing in to delete needs no Pro, and uploads nothing. */
export type SignInPurpose = 'backUp' | 'delete';

/** A "Delete all data" that has not reached its account yet. */
export interface QueuedWipe {
  userId: string;
  /** By this device's clock. */
  tappedAt: number;
  /** The tap by the server's clock. Fixed once, so that a retry removes nothing newer. */
  before: IsoTime | null;
  /** Deleted by id even if their tombstones are lost, as they are in an account change. */
  recentIds: string[];
}

/** Holds no text of the user's, so that none outlives its urge. */
export type StoredNotice = { id: string } & (
  | { kind: 'decisionReplaced'; urgeId: string; decision: Pick<Urge, 'status' | 'decidedAt'> }
  | { kind: 'wipedElsewhere' }
  | { kind: 'rejected'; count: number }
  | { kind: 'unreadable'; count: number }
);

/** All that backup stores on the device, apart from tokens and the queue marks on records. */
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

  /** The two steps of the repair: queue every record, then pull everything before pushing. */
  repair: 'queue' | 'pull' | null;
  /** The backup's settings replace the device's, until the first full pull is over. */
  joining: boolean;
  /** The damaged copies that have already had their repair. */
  repairedDamage: readonly string[];

  cursor: IsoTime | null;
  /** The latest wipe that the device knows of. Null until it has pulled from this owner. */
  knownWipe: IsoTime | null;
  lastSyncAt: IsoTime | null;
  /** How many records the last push had refused, so that the same ones raise one notice. */
  rejectedCount: number;
  notices: StoredNotice[];
}

export const BLANK_STATE: SavedBackupState = {
  generation: 0,
  deviceId: null,
  account: null,
  purpose: 'backUp',
  owner: null,
  wipes: [],
  repair: null,
  joining: false,
  repairedDamage: [],
  cursor: null,
  knownWipe: null,
  lastSyncAt: null,
  rejectedCount: 0,
  notices: [],
};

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

export function withWipeKnown(
  { knownWipe }: SavedBackupState,
  wipedAt: IsoTime
): Pick<SavedBackupState, 'knownWipe'> {
  return { knownWipe: knownWipe !== null && knownWipe > wipedAt ? knownWipe : wipedAt };
}
