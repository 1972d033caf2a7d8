import type { Settings } from '../../../shared/records';
import type { Entry, Removal } from './entries';
import type { Summary } from './summary';

export interface RecordsStatus {
  /** In `unreadable` and `newerFormat`, nothing is written until `open` succeeds. */
  phase: 'opening' | 'open' | 'unreadable' | 'newerFormat';
  /** What the old records that are still being read add up to. Null once all are in memory. */
  unread: Summary | null;
  /** Some changes are only in memory, because storage refused them. */
  unsaved: boolean;
  /** A lasting name for each stored value that has been found damaged or missing. */
  damage: readonly string[];
}

export interface EraseRequest {
  /** What is left of the urges and categories. `content` is all but the deleted ones. */
  leaves: 'nothing' | 'content';
  /** What the device starts again with, unless its content is left. */
  settings: Settings;
  /** Written in the same step, by name. Unless content is left, all other documents go. */
  documents: Record<string, unknown>;
}

/** Everything stored on the device. Screens, sync and reminders all go through this. */
export interface Records {
  /** Reads what Home needs, then the rest in the background. Never rejects: see `status`. */
  open(): Promise<void>;
  close(): void;
  status(): RecordsStatus;
  /** Resolves once every record is in memory, and rejects if they cannot be read. */
  whenLoaded(): Promise<void>;

  /** Sees a `write` at once, even before it is saved. */
  get(id: string): Entry | undefined;
  all(): Entry[];
  /** The ids marked for the sync queue, as of the last call to the listeners. */
  queuedIds(): ReadonlySet<string>;

  /**
   * Stores entries as given and takes `removedIds` off the device, wholly or not at all. Listeners
   * hear of it once storage has answered. Resolves to false if it is not saved yet; it stays in
   * memory and goes with the next `write` or `save`.
   */
  write(entries: readonly Entry[], removedIds?: readonly string[]): Promise<boolean>;
  /**
   * Writes what a user's action makes of the current records: all of it or, after a stop midway,
   * none. If another tab changed one of them first, `rule` runs again on that tab's result.
   */
  apply<Made extends readonly (Entry | Removal)[]>(rule: () => Made): Promise<Made>;
  /** Tries again to save what is only in memory. */
  save(): Promise<boolean>;
  /** Reads whatever other tabs have written, without waiting to hear from them. */
  catchUp(): Promise<void>;

  readDocument(name: string): unknown;
  /** Reads, changes and saves a document as one step across tabs. Rejects if it is not saved. */
  updateDocument(name: string, update: (current: unknown) => unknown): Promise<void>;
  /** Keeps a download that could not be read. */
  keepUnreadable(name: string, text: string): Promise<void>;
  /**
   * One step. Leaving nothing works even on a full device: the settings and documents then live in
   * memory, where they can be read and updated, until there is room.
   */
  erase(request: EraseRequest): Promise<void>;

  /** Called after any change to records, documents or status, with the records' ids. */
  subscribe(listener: (changedIds: readonly string[]) => void): () => void;
}
