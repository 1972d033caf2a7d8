import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('accounts').addColumn('restored_at', 'bigint').execute();
  await schema.alterTable('accounts').addColumn('last_plain_push_at', 'bigint').execute();
  await schema.alterTable('grants').addColumn('plain_push_at', 'bigint').execute();
  await schema
    .createTable('deleted_accounts')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .execute();
  await sql`insert into server_state (name, value) values ('renewals', '0')`.execute(db);
}
