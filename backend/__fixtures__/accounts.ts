import { randomUUID } from 'node:crypto';

import type { Account } from '../auth/accounts';
import { createGrants } from '../auth/grants';
import type { Clock } from '../clock';
import type { Database } from '../db/tables';

export interface TestAccount extends Account {
  token: string;
  headers: { authorization: string };
}

/** Another signed-in device for an account. */
export async function addDevice(
  db: Database,
  clock: Clock,
  { id, email, generation }: Account
): Promise<TestAccount> {
  const token = await createGrants(db, clock).issue('token', { id, email, generation });
  return { id, email, generation, token, headers: { authorization: `Bearer ${token}` } };
}

/** A signed-in account that has no password, so it costs no argon2. */
export async function addAccount(db: Database, clock: Clock): Promise<TestAccount> {
  const id = randomUUID();
  const account = { id, email: `${id}@example.com`, generation: 0 };
  await db
    .insertInto('accounts')
    .values({ ...account, password_hash: '', recovery_hash: '' })
    .execute();
  return addDevice(db, clock, account);
}
