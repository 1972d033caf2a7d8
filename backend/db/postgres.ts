import { randomUUID } from 'node:crypto';

import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { keepStatements } from './statements';
import type { Database } from './tables';

const PATIENCE_MS = 10_000;

// A lost connection fails the query that next uses it, and the pool replaces it.
// Without a listener it would end the process instead.
function leaveToThePool(): void {}

/** pg prepares a statement once for each connection if it has a name. */
function withKeptStatements(pool: Pool): PostgresPool {
  const nameOf = keepStatements(() => randomUUID());
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: nameOf(text), text, values });
      // The type also has a form of `query` for streaming, which nothing here uses.
      return { query, release: client.release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function connectPostgres(connectionString: string): Database {
  const parsers = new TypeOverrides();
  // Every bigint here is a time in milliseconds, which a number holds exactly.
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: PATIENCE_MS,
    // Frees an account's lock if the process that holds it freezes.
    idle_in_transaction_session_timeout: PATIENCE_MS,
  });
  pool.on('error', leaveToThePool);
  pool.on('connect', (client) => client.on('error', leaveToThePool));
  return new Kysely({ dialect: new PostgresDialect({ pool: withKeptStatements(pool) }) });
}
