import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

type Column = ColumnDefinitionBuilder;

const primary = (column: Column): Column => column.notNull().primaryKey();
const required = (column: Column): Column => column.notNull();
const counter = (column: Column): Column => column.notNull().defaultTo(0);
const owner = (column: Column): Column =>
  column.notNull().references('accounts.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('recovery_hash', 'text', required)
    .addColumn('generation', 'integer', counter)
    .addColumn('stamp', 'bigint', counter)
    .addColumn('live_count', 'integer', counter)
    .addColumn('removed_count', 'integer', counter)
    .addColumn('wiped_at', 'bigint')
    .execute();

  await schema
    .createTable('records')
    .addColumn('account_id', 'text', owner)
    .addColumn('id', 'text', required)
    .addColumn('stamp', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('body', 'text')
    .addColumn('updated_at', 'text')
    .addColumn('received_at', 'bigint')
    .addPrimaryKeyConstraint('records_by_id', ['account_id', 'id'])
    .addUniqueConstraint('records_by_stamp', ['account_id', 'stamp'])
    .execute();

  await schema
    .createTable('grants')
    .addColumn('hash', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('account_id', 'text', owner)
    .addColumn('generation', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .addColumn('redirect_uri', 'text')
    .addColumn('code_challenge', 'text')
    .execute();
  await schema.createIndex('grants_by_account').on('grants').column('account_id').execute();
  await schema.createIndex('grants_by_expiry').on('grants').column('expires_at').execute();

  await schema
    .createTable('attempts')
    .addColumn('hash', 'text', primary)
    .addColumn('email_hash', 'text')
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('attempts_by_email').on('attempts').column('email_hash').execute();

  await schema.createTable('restores').addColumn('id', 'text', primary).execute();
}
