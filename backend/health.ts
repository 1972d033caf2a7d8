import { randomBytes } from 'node:crypto';

import { MAX_PUSH_BYTES } from '../shared/limits';
import type { Clock } from './clock';
import { writeState } from './db/state';
import type { Database } from './db/tables';

/** Anyone may ask, so checks that follow a good write this closely only read. */
const WRITE_INTERVAL_MS = 1_000;

/** SQLite's codes for a write that found no room, and PostgreSQL's. */
const NO_ROOM = /^(SQLITE_FULL|SQLITE_IOERR|53100)/;

export interface HealthCheck {
  /** Rejects with the cause if the database cannot be read, or could not take a push. */
  run(): Promise<void>;
  noteFault(fault: { code?: unknown }): void;
}

export function createHealthCheck(db: Database, clock: Clock): HealthCheck {
  let wroteAt = -Infinity;
  let hasLackedRoom = false;
  let running: Promise<void> | null = null;

  async function check(): Promise<void> {
    await db.selectFrom('accounts').select('id').limit(1).execute();
    const free = db.engine.freeBytes();
    if (free !== null && free < MAX_PUSH_BYTES) {
      throw new Error(`The disk is full: DATA_DIR has ${free} bytes free.`);
    }
    if (hasLackedRoom) {
      // On a full disk a small write still fits in room that the database already holds.
      await writeState(db, 'health', randomBytes(MAX_PUSH_BYTES / 2).toString('hex'));
      hasLackedRoom = false;
    } else if (Math.abs(clock() - wroteAt) < WRITE_INTERVAL_MS) {
      return;
    }
    await writeState(db, 'health', String(clock()));
    wroteAt = clock();
  }

  return {
    run: () => (running ??= check().finally(() => (running = null))),
    noteFault({ code }) {
      hasLackedRoom ||= NO_ROOM.test(String(code));
    },
  };
}
