import type { Compilable } from 'kysely';

import type { Database } from './tables';

/** Stands in for the argument at `index` while the query is built. */
class Slot {
  constructor(readonly index: number) {}
}

/**
 * Builds a query's SQL once, for the few that run on every sync, where building it each time is a
 * fifth of the server's work. `build` must only hand its arguments to the query, never read them.
 * The result runs on the database or transaction that it is given.
 */
export function precompile<Args extends unknown[], Row>(
  build: (...args: Args) => Compilable<Row>
): (on: Database, ...args: Args) => Promise<Row[]> {
  const slots = Array.from({ length: build.length }, (_, index) => new Slot(index));
  const query = build(...(slots as Args)).compile();
  return async (on, ...args) => {
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? args[value.index] : value
    );
    const { rows } = await on.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
