/** Longer statements are batches, which come in too many sizes to keep. */
const MAX_KEPT_SQL_LENGTH = 1_000;

/**
 * Remembers what `prepare` makes of each statement. Kysely has a statement parsed and planned on
 * every run, which costs both engines about as much as running it.
 */
export function keepStatements<Prepared>(
  prepare: (sql: string) => Prepared
): (sql: string) => Prepared | undefined {
  const kept = new Map<string, Prepared>();
  return (sql) => {
    if (!kept.has(sql) && sql.length <= MAX_KEPT_SQL_LENGTH) kept.set(sql, prepare(sql));
    return kept.get(sql);
  };
}
