import BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import type { DialectAdapter, SqliteDatabase, SqliteStatement } from 'kysely';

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

/** Longer statements are batches, which come in too many sizes to keep. */
const MAX_KEPT_SQL_LENGTH = 1_000;

/** Kysely prepares a statement on every run, which costs more than running it. */
function keepingStatements(database: BetterSqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      const statement = kept.get(sql) ?? database.prepare(sql);
      if (sql.length <= MAX_KEPT_SQL_LENGTH) kept.set(sql, statement);
      return statement;
    },
  };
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
    dialect: new TransactionalDialect({ database: keepingStatements(database) }),
  });
}
