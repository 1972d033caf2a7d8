import type { Deletion, Edits } from '../../../shared/api/edits';
import type { Fields } from '../../../shared/records/fieldGroups';

/** What backup keeps beside a record. Storage saves it with the record and never reads it. */
export interface SyncMarks {
  /** Sent with a live record. A tombstone keeps them for an Undo. */
  edits?: Edits;
  /** Sent with a tombstone. */
  deletion?: Deletion;
  /** The groups whose values were set on this device, and when, by its clock. */
  own?: Record<string, number>;
  /** This device's values that lost, until the user puts them back or dismisses the notice. */
  lost?: { groups: string[]; record: Fields };

  // The rest hold only while the record is queued.

  /** When it first had an unsent change, by this device's clock. */
  waitingSince?: number;
  /** It has no unsent change, and is queued in case the backup lacks it. */
  rechecks?: true;
  /** If its id proves removed, it takes a new one. */
  broughtBack?: true;
  /** Why `edits` may be incomplete: it came from a file, or was changed by version 1.0. */
  untracked?: 'copied' | 'changed';
  /** It is older than a wipe, so the user is asked whether to erase it too. */
  awaitsAnswer?: true;
}
