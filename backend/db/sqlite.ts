import { statfsSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, DialectAdapter, Driver, SqliteDatabase } from 'kysely';

import type { Engine, Marker } from './engine';
import { createSqliteMarker } from './sqliteMarker';
import { keepStatements } from './statements';
import type { Database, Tables } from './tables';

const BUSY_TIMEOUT_MS = 5_000;

/** For a database in memory, which nobody can put back. */
const NO_MARKER: Marker = { isCurrent: async () => true, renew: async () => () => {} };

// SQLite can roll back a schema change, but Kysely migrates outside a transaction unless told so.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

// On a full disk SQLite rolls back by itself, and the error of a second rollback would hide why.
class RollBackOnceDriver extends SqliteDriver {
  constructor(private readonly database: BetterSqlite.Database) {
    super({ database: withKeptStatements(database) });
  }

  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

class TransactionalDialect extends SqliteDialect {
  constructor(private readonly database: BetterSqlite.Database) {
    super({ database });
  }

  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): Driver {
    return new RollBackOnceDriver(this.database);
  }
}

function withKeptStatements(database: BetterSqlite.Database): SqliteDatabase {
  const kept = keepStatements((text) => database.prepare(text));
  return { prepare: (text) => kept(text) ?? database.prepare(text), close: () => database.close() };
}

/** The log keeps the pages as they were before a deletion. */
function emptyLog(database: BetterSqlite.Database): void {
  // Waiting for a copy in progress would stop the whole server. A later call does the job.
  database.pragma('busy_timeout = 0');
  try {
    database.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    database.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

function engineOf(db: Kysely<Tables>, database: BetterSqlite.Database): Engine {
  return {
    marker: database.memory ? NO_MARKER : createSqliteMarker(database.name),
    tableOf: (items) => sql`jsonb_each(${JSON.stringify(items)})`,
    updateThen: (update, next) =>
      db.transaction().execute(async (trx) => {
        const { rows } = await update.execute(trx);
        if (rows.length > 0) await next(sql`true`).execute(trx);
        return rows.length > 0;
      }),
    // Taking the connection waits for any transaction that is open on it.
    eraseDeleted: () => db.connection().execute(async () => emptyLog(database)),
    freeBytes() {
      if (database.memory) return null;
      const { bavail, bsize } = statfsSync(database.name);
      return bavail * bsize;
    },
  };
}

/** `file` may be `:memory:`. */
export function connectSqlite(file: string): Database {
  const database = new BetterSqlite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // better-sqlite3's default for WAL can lose answered writes in a power cut.
  database.pragma('synchronous = FULL');
  // On macOS a plain fsync stops at the drive's cache.
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const db = new Kysely<Tables>({ dialect: new TransactionalDialect(database) });
  return Object.assign(db, { engine: engineOf(db, database) });
}
