import BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import type { DialectAdapter, SqliteDatabase } from 'kysely';

import { keepStatements } from './statements';
import type { Database } from './tables';

// SQLite can roll back a schema change, but Kysely migrates outside a transaction unless told so.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }
}

function withKeptStatements(database: BetterSqlite.Database): SqliteDatabase {
  const kept = keepStatements((sql) => database.prepare(sql));
  return { prepare: (sql) => kept(sql) ?? database.prepare(sql), close: () => database.close() };
}

/** `file` may be `:memory:`. */
export function connectSqlite(file: string): Database {
  const database = new BetterSqlite(file);
  database.pragma('journal_mode = WAL');
  // better-sqlite3's default for WAL can lose answered writes in a power cut.
  database.pragma('synchronous = FULL');
  // On macOS a plain fsync stops at the drive's cache.
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new Kysely({
    dialect: new TransactionalDialect({ database: withKeptStatements(database) }),
  });
}
