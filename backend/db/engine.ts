import type { Kysely, RawBuilder } from 'kysely';

import type { Tables } from './tables';

/** Ties a database to the place where it lives, in a way that no copy of it inherits. */
export interface Marker {
  isCurrent(on: Kysely<Tables>): Promise<boolean>;
  /** Outdates every copy made so far. Call the result once `on` has committed. */
  renew(on: Kysely<Tables>): Promise<() => void>;
}

/** What SQLite and PostgreSQL each do their own way. */
export interface Engine {
  marker: Marker;
  /** A table to select from, with each item as JSON in its column `value`. */
  tableOf(items: unknown[]): RawBuilder<unknown>;
  /**
   * Runs `update`, which must return its rows, and if it matched one, also the statement that `next`
   * builds around the given condition. Both happen or neither.
   */
  updateThen(
    update: RawBuilder<unknown>,
    next: (ifUpdated: RawBuilder<unknown>) => RawBuilder<unknown>
  ): Promise<boolean>;
  /** Takes what has been deleted out of the files, as far as the engine allows. */
  eraseDeleted(): Promise<void>;
  /** Null where the disk is another machine's. */
  freeBytes(): number | null;
}
