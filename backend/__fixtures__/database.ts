import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { migrate } from '../db/migrate';
import { connectPostgres } from '../db/postgres';
import { connectSqlite } from '../db/sqlite';
import type { Database } from '../db/tables';

export async function administer(statement: string): Promise<void> {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface PostgresDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own on the server at TEST_DATABASE_URL. */
export async function createPostgresDatabase(): Promise<PostgresDatabase> {
  if (!process.env.TEST_DATABASE_URL) {
    throw new Error('Set TEST_DATABASE_URL to a PostgreSQL role that may create databases.');
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export interface TestDatabase {
  db: Database;
  close(): Promise<void>;
}

/** PostgreSQL when TEST_DATABASE_URL is set, and otherwise SQLite in memory. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const postgres = process.env.TEST_DATABASE_URL ? await createPostgresDatabase() : null;
  const db = postgres ? connectPostgres(postgres.url) : connectSqlite(':memory:');
  return {
    db,
    async close() {
      await db.destroy();
      await postgres?.drop();
    },
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrate(database.db);
  return database;
}
