import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import type { UpdateObject } from 'kysely';

import type { Database, Tables } from '../db/tables';
import { finishDeletion, startDeletion } from './deletion';
import { emailKey } from './fields';
import { endSignInsIfRestored } from './restores';
import { digestRecoveryCode } from './secrets';

/** An account as it was when its owner proved who they are. */
export interface Account {
  id: string;
  email: string;
  generation: number;
}

/** Each call gives null when its proof is wrong, or has been overtaken by another change. */
export interface Accounts {
  exists(email: string): Promise<boolean>;
  /** Null when the email is taken. */
  create(email: string, password: string, recoveryCode: string): Promise<Account | null>;
  /** With a `recoveryCode`, that must be the account's too. */
  verify(email: string, password: string, recoveryCode?: string): Promise<Account | null>;
  /** Ends every sign-in. */
  recover(email: string, code: string, password: string, nextCode: string): Promise<Account | null>;
  /** Ends every sign-in. */
  changePassword(account: Account, password: string): Promise<Account | null>;
  replaceRecoveryCode(account: Account, code: string): Promise<Account | null>;
  endSignIns(account: Account): Promise<Account | null>;
  /** Leaves only its id, and what tells its devices so. */
  remove(accountId: string): Promise<void>;
}

/** OWASP's recommended cost for argon2id, which is the library's default algorithm. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const ACCOUNT_COLUMNS = ['id', 'email', 'generation'] as const;

type AccountRow = Account & { password_hash: string; recovery_hash: string };
type Update = UpdateObject<Tables, 'accounts'>;

export function createAccounts(db: Database): Accounts {
  const nextGeneration: Update = { generation: (eb) => eb('generation', '+', 1) };

  async function update(
    proof: Partial<Account & { recovery_hash: string }>,
    values: Update
  ): Promise<Account | null> {
    const account = await db
      .updateTable('accounts')
      .set(values)
      .where((eb) => eb.and(proof))
      .returning(ACCOUNT_COLUMNS)
      .executeTakeFirst();
    if (account && 'generation' in values) await endSignInsIfRestored(db);
    return account ?? null;
  }

  function findByEmail(email: string): Promise<AccountRow | undefined> {
    return db
      .selectFrom('accounts')
      .select([...ACCOUNT_COLUMNS, 'password_hash', 'recovery_hash'])
      .where((eb) => eb.or({ email, email_key: emailKey(email) }))
      .orderBy((eb) => eb('email', '=', email), 'desc')
      .executeTakeFirst();
  }

  return {
    exists: async (email) => (await findByEmail(email)) !== undefined,

    async create(email, password, recoveryCode) {
      const account = await db
        .insertInto('accounts')
        .values({
          id: randomUUID(),
          email,
          email_key: emailKey(email),
          password_hash: await hash(password, ARGON2_COST),
          recovery_hash: digestRecoveryCode(recoveryCode),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning(ACCOUNT_COLUMNS)
        .executeTakeFirst();
      return account ?? null;
    },

    async verify(email, password, recoveryCode) {
      const row = await findByEmail(email);
      if (!row) {
        // The same work as for a wrong password, so that the answer takes as long.
        await hash(password, ARGON2_COST);
        return null;
      }
      const { password_hash, recovery_hash, ...account } = row;
      const hasCode = !recoveryCode || digestRecoveryCode(recoveryCode) === recovery_hash;
      return (await verify(password_hash, password)) && hasCode ? account : null;
    },

    async recover(email, code, password, nextCode) {
      const id = (await findByEmail(email))?.id ?? '';
      const password_hash = await hash(password, ARGON2_COST);
      return update(
        { id, recovery_hash: digestRecoveryCode(code) },
        { ...nextGeneration, password_hash, recovery_hash: digestRecoveryCode(nextCode) }
      );
    },

    async changePassword(account, password) {
      const password_hash = await hash(password, ARGON2_COST);
      return update(account, { ...nextGeneration, password_hash });
    },

    replaceRecoveryCode: (account, code) =>
      update(account, { recovery_hash: digestRecoveryCode(code) }),

    endSignIns: (account) => update(account, nextGeneration),

    async remove(accountId) {
      await startDeletion(db, accountId);
      await endSignInsIfRestored(db);
      await finishDeletion(db, accountId);
    },
  };
}
