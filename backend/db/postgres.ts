import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Database } from './tables';

const PATIENCE_MS = 10_000;

// A lost connection fails the query that next uses it, and the pool replaces it.
// Without a listener it would end the process instead.
function leaveToThePool(): void {}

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
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
