import type { Deletion, Edits } from '../../../shared/api/edits';
import type { IsoTime } from '../../../shared/records';
import type { Fields } from '../../../shared/records/fieldGroups';

/**
 * When a change was made: in milliseconds by this device's clock until the server has confirmed it,
 * and from then on the server's time of that, which no change of the clock can upset.
 */
export type MadeAt = number | IsoTime;

export interface LostChange {
  groups: string[];
  /** The values of those groups or, if the record was deleted, all of it. */
  values: Fields;
  /** Those that set the values. */
  edits?: Edits;
  /** By when the last of them was set, on the server's clock. */
  at: number;
}

/** What backup keeps beside a record. Storage saves it with the record and never reads it. */
export interface SyncMarks {
  /** Sent with a live record. A tombstone keeps them for an Undo. */
  edits?: Edits;
  /** Sent with a tombstone. */
  deletion?: Deletion;
  /** The groups whose values were set on this device, and when. */
  own?: Record<string, MadeAt>;
  /** Values that lost, set here or replaced from here, until they are put back or dismissed. */
  lost?: LostChange;

  // The rest hold only while the record is queued.

  /** When it first had an unsent change, by this device's clock. */
  waitingSince?: number;
  /** It has no unsent change, and is queued in case the backup lacks it. */
  rechecks?: true;
  /** If its id proves removed, it takes a new one. Settings give way to the backup's. */
  broughtBack?: true;
  /** `edits` lacks the changes up to this `updatedAt`: a file's, or those made here by version 1.0. */
  untracked?: { upTo: IsoTime; isOwn?: true };
  /** It may be older than a wipe, so the user is asked whether to erase it too. */
  awaitsAnswer?: true;
}
