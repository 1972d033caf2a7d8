import { randomUUID } from 'node:crypto';

import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types, type ClientBase } from 'pg';

import type { Engine } from './engine';
import { createPostgresMarker } from './postgresMarker';
import { keepStatements } from './statements';
import type { Database, Tables } from './tables';

const PATIENCE_MS = 5_000;

/** SQL_ASCII stores whatever bytes it is given, so it holds UTF-8 too. */
const USABLE_ENCODINGS = ['UTF8', 'SQL_ASCII'];

// A lost connection fails the query that next uses it, and the pool replaces it.
// Without a listener it would end the process instead.
function leaveToThePool(): void {}

async function prepareConnection(client: ClientBase, idleLimitMs: number): Promise<void> {
  client.on('error', leaveToThePool);
  // The limit frees the locks of a process that freezes. PgBouncer refuses it as a startup parameter.
  const { rows } = await client.query(
    `select current_setting('server_encoding') as encoding,
      set_config('idle_in_transaction_session_timeout', '${idleLimitMs}', false)`
  );
  const [{ encoding }] = rows;
  if (!USABLE_ENCODINGS.includes(encoding)) {
    throw new Error(`its encoding is ${encoding}, which cannot hold emoji. Use a UTF8 database.`);
  }
}

function adaptPool(pool: Pool): PostgresPool {
  // pg prepares a statement once for each connection if it has a name.
  const nameOf = keepStatements(() => randomUUID());
  return {
    async connect() {
      const client = await pool.connect();
      let unanswered: Error | undefined;
      const query = async (text: string, values: unknown[]): Promise<unknown> => {
        if (unanswered) throw unanswered;
        try {
          return await client.query({ name: nameOf(text), text, values });
        } catch (error) {
          if (!(error instanceof DatabaseError)) unanswered = error as Error;
          throw error;
        }
      };
      // A connection that has gone silent would otherwise go back into the pool.
      const release = (discard?: boolean): void => client.release(unanswered ?? discard);
      // The type also has a form of `query` for streaming, which nothing here uses.
      return { query, release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

function engineOf(db: Kysely<Tables>): Engine {
  return {
    marker: createPostgresMarker(),
    tableOf: (items) => sql`jsonb_array_elements(${JSON.stringify(items)})`,
    // One statement is one round trip, where a transaction would be four.
    async updateThen(update, next) {
      const { rows } = await sql`
        with updated as (${update}), followed as (${next(sql`exists (select from updated)`)})
        select * from updated`.execute(db);
      return rows.length > 0;
    },
    eraseDeleted: async () => {},
    freeBytes: () => null,
  };
}

/** Only a connection `forLongWork`, such as a migration, waits for an answer without limit. */
export function connectPostgres(url: string, { forLongWork = false } = {}): Database {
  const parsers = new TypeOverrides();
  // Every bigint here is a time in milliseconds or a size, which a number holds exactly.
  parsers.setTypeParser(types.builtins.INT8, Number);
  const limitMs = forLongWork ? 0 : PATIENCE_MS;
  const pool = new Pool({
    // So that `sslmode` means here what it means to psql and pg_dump.
    connectionString: `${url}${url.includes('?') ? '&' : '?'}uselibpqcompat=true`,
    types: parsers,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: limitMs,
    onConnect: (client) => prepareConnection(client, limitMs),
  });
  pool.on('error', leaveToThePool);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: adaptPool(pool) }) });
  return Object.assign(db, { engine: engineOf(db) });
}
