import { sql, type ColumnDataType, type Kysely } from 'kysely';

import { emailKey } from '../../auth/fields';

type Schema = Kysely<unknown>['schema'];

async function addColumns(
  schema: Schema,
  table: string,
  columns: [name: string, type: ColumnDataType, initial?: number | string][]
): Promise<void> {
  // SQLite adds one column a statement.
  for (const [name, type, initial] of columns) {
    await schema
      .alterTable(table)
      .addColumn(name, type, (column) =>
        initial === undefined ? column : column.notNull().defaultTo(initial)
      )
      .execute();
  }
}

/** Where two accounts now share a key, one gets it, and the other is found by its exact email. */
async function fillEmailKeys(db: Kysely<unknown>): Promise<void> {
  await sql`update accounts set email_key = email`.execute(db);
  await db.schema
    .createIndex('accounts_by_email_key')
    .unique()
    .on('accounts')
    .column('email_key')
    .execute();
  const { rows } = await sql<{ email: string }>`select email from accounts`.execute(db);
  for (const { email } of rows) {
    const key = emailKey(email);
    if (key === email) continue;
    await sql`
      update accounts
      set email_key = (select ${key} where not exists (select 1 from accounts where email_key = ${key}))
      where email = ${email}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await addColumns(schema, 'accounts', [
    ['email_key', 'text'],
    ['sign_outs', 'integer', 0],
    ['deleted', 'integer', 0],
    ['past_stamps', 'text', ''],
    ['bytes', 'bigint', 0],
    ['wipe_cutoff', 'bigint'],
  ]);
  await fillEmailKeys(db);
  await sql`
    update accounts set bytes =
      (select coalesce(sum(octet_length(body)), 0) from records where account_id = accounts.id)
  `.execute(db);
  await sql`
    create index accounts_with_unfinished_work on accounts (id)
    where deleted = 1 or wipe_cutoff is not null`.execute(db);

  await addColumns(schema, 'grants', [
    ['code_hash', 'text'],
    ['device', 'text'],
    ['issued_at', 'bigint'],
  ]);
  await schema.createIndex('grants_by_code').on('grants').column('code_hash').execute();

  await schema
    .createTable('deleted_account_tokens')
    .addColumn('hash', 'text', (column) => column.notNull().primaryKey())
    .addColumn('wiped_at', 'bigint')
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .execute();
  await schema
    .createIndex('deleted_account_tokens_by_expiry')
    .on('deleted_account_tokens')
    .column('expires_at')
    .execute();

  await schema
    .createTable('server_state')
    .addColumn('name', 'text', (column) => column.notNull().primaryKey())
    .addColumn('value', 'text')
    .execute();
  await sql`insert into server_state (name) values ('marker'), ('health')`.execute(db);
}
