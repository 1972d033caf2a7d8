import type { Expression, Kysely } from 'kysely';

import type { StateName, Tables } from './tables';

export async function readState(on: Kysely<Tables>, name: StateName): Promise<string | null> {
  const { value } = await on
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}

export async function writeState(
  on: Kysely<Tables>,
  name: StateName,
  value: string | Expression<string>
): Promise<void> {
  await on.updateTable('server_state').set({ value }).where('name', '=', name).execute();
}
