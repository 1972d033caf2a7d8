import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { addAccount } from './__fixtures__/accounts';
import { pullFrom, pushTo } from './__fixtures__/client';
import { startProcess, type ServerProcess } from './__fixtures__/process';
import {
  fillDisk,
  onSmallDisk,
  POSTGRES_BIN,
  startPgBouncer,
  startPostgres,
  type Program,
} from './__fixtures__/programs';
import { anUrge, someUrges } from './__fixtures__/records';
import { newCredentials } from './__fixtures__/suite';
import { signInThroughPage } from './__fixtures__/visitor';
import { endSignInsIfRestored } from './auth/restores';
import { openDatabase } from './db/open';
import type { Environment } from './settings';

let postgres: Program;
const cleanUps: (() => unknown)[] = [];

beforeAll(async () => {
  postgres = await startPostgres();
});
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});
afterAll(() => postgres?.stop());

const urlOf = (name: string, { port } = postgres) => `postgres://pause@127.0.0.1:${port}/${name}`;

async function query(statement: string, name = 'postgres') {
  const client = new Client(urlOf(name));
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

async function newDatabase(options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(`create database ${name} ${options}`);
  return name;
}

async function start(env: Environment, wrapper?: string[]) {
  const server = await startProcess(env, undefined, wrapper);
  cleanUps.push(() => server.stop('SIGKILL'));
  return server;
}

const health = async ({ url }: ServerProcess) => (await fetch(`${url}/health`)).status;
const signUp = ({ url }: ServerProcess) => signInThroughPage(url, newCredentials(), 'create');

async function expectToSync(server: ServerProcess) {
  const [device, urges] = [await signUp(server), [anUrge({ name: 'Kawa ☕' })]];
  await pushTo(server.url, device, { urges });
  expect((await pullFrom(server.url, device)).urges).toEqual(urges);
}

test('works through PgBouncer with its defaults, also after a restart', async () => {
  const pooler = await startPgBouncer(postgres);
  cleanUps.push(pooler.stop);
  const DATABASE_URL = urlOf(await newDatabase(), pooler);
  const first = await start({ DATABASE_URL });
  await expectToSync(first);
  await first.stop();
  await expectToSync(await start({ DATABASE_URL }));
});

test('sslmode=require encrypts with a self-signed certificate, and verify-full refuses it', async () => {
  const name = await newDatabase();
  await expectToSync(await start({ DATABASE_URL: `${urlOf(name)}?sslmode=require` }));
  const connections = `pg_stat_ssl join pg_stat_activity using (pid) where datname = '${name}'`;
  expect(await query(`select distinct ssl from ${connections}`)).toEqual([{ ssl: true }]);

  const databaseUrl = `${urlOf(name)}?sslmode=verify-full`;
  await expect(openDatabase({ databaseUrl, dataDir: '' })).rejects.toThrow(/self.signed/);
});

test('a LATIN1 database is refused untouched, with the cause', async () => {
  const name = await newDatabase(`encoding 'LATIN1' locale 'C' template template0`);
  await expect(start({ DATABASE_URL: urlOf(name) })).rejects.toThrow(
    /Exit code 1: Cannot open .* encoding is LATIN1.* UTF8/
  );
  expect(await query(`select from pg_tables where schemaname = 'public'`, name)).toEqual([]);
});

test('when its connections go silent it answers 503, and then recovers with new ones', async () => {
  const name = await newDatabase();
  const server = await start({ DATABASE_URL: urlOf(name) });
  const device = await signUp(server);
  await Promise.all(Array.from({ length: 30 }, () => pullFrom(server.url, device)));

  // A stopped process keeps its connection open and says nothing, like a machine that has gone.
  const open = await query(`select pid from pg_stat_activity where datname = '${name}'`);
  expect(open.length).toBeGreaterThan(1);
  for (const { pid } of open) {
    process.kill(pid, 'SIGSTOP');
    cleanUps.push(() => process.kill(pid, 'SIGCONT'));
  }

  const statuses = [];
  while (statuses.at(-1) !== 200 && statuses.length <= open.length) {
    statuses.push(await health(server));
  }
  expect([statuses[0], statuses.at(-1)]).toEqual([503, 200]);
  await expectToSync(server);
});

describe('a dump that is put back by hand', () => {
  test.each(['another database', 'the same database'])('into %s ends every sign-in', async (to) => {
    const name = await newDatabase();
    const original = await start({ DATABASE_URL: urlOf(name) });
    const device = await signUp(original);
    const dump = execFileSync(`${POSTGRES_BIN}/pg_dump`, ['--format=custom', urlOf(name)]);
    await original.stop('SIGKILL');

    await query('vacuum (full, freeze)', name);
    const restarted = await start({ DATABASE_URL: urlOf(name) });
    await expect(pullFrom(restarted.url, device)).resolves.toMatchObject({ urges: [] });
    await restarted.stop('SIGKILL');

    const DATABASE_URL = urlOf(to === 'the same database' ? name : await newDatabase());
    const options = ['--clean', '--if-exists', '--dbname', DATABASE_URL];
    execFileSync(`${POSTGRES_BIN}/pg_restore`, options, { input: dump });
    const restored = await start({ DATABASE_URL });
    await expect(pullFrom(restored.url, device)).rejects.toThrow(/^401/);
    expect(restored.output()).toContain('a copy that was put back');
  });
});

test('a process notices when its database goes back in time under it, once', async () => {
  const name = await newDatabase();
  const db = await openDatabase({ databaseUrl: urlOf(name), dataDir: '' });
  cleanUps.push(() => db.destroy());
  await addAccount(db, Date.now);
  expect([await endSignInsIfRestored(db), await endSignInsIfRestored(db)]).toEqual([false, false]);

  // A snapshot has a marker that fits it, and an earlier count.
  await query(`update server_state set value = '1' where name = 'renewals'`, name);

  expect(await endSignInsIfRestored(db)).toBe(true);
  await addAccount(db, Date.now);
  expect(await endSignInsIfRestored(db)).toBe(false);
});

describe('a full disk', () => {
  async function expectToReportIt(server: ServerProcess, fill: () => () => void, cause: RegExp) {
    const device = await signUp(server);
    const saved = [anUrge()];
    await pushTo(server.url, device, { urges: saved });
    const free = fill();

    const urges = someUrges(1_000, { note: randomBytes(140).toString('hex') });
    await expect(pushTo(server.url, device, { urges })).rejects.toThrow(/^500/);
    expect([await health(server), await health(server)]).toEqual([503, 503]);
    expect((await pullFrom(server.url, device)).urges).toEqual(saved);
    const logged = server.output().split('\n');
    expect(logged.find((line) => line.includes('POST /sync'))).toMatch(cause);
    expect(logged.find((line) => line.includes('GET /health'))).toMatch(cause);

    free();
    expect(await health(server)).toBe(200);
    expect(await pushTo(server.url, device, { urges })).toMatchObject({ rejected: [] });
  }

  test('under SQLite gives 503 and the cause, until there is room', async () => {
    const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'pause-server-'));
    cleanUps.push(() => rmSync(DATA_DIR, { recursive: true }));
    const server = await start({ DATA_DIR }, onSmallDisk(DATA_DIR, 16));
    await expectToReportIt(server, () => fillDisk(server.pid, DATA_DIR), /disk is full/);
  });

  test('under PostgreSQL does the same', async () => {
    const small = path.join(postgres.folder, 'small');
    await query(`create tablespace small location '${small}'`);
    const name = await newDatabase();
    await query(`alter database ${name} set default_tablespace = small`);
    const server = await start({ DATABASE_URL: urlOf(name) });
    await expectToReportIt(server, () => fillDisk(postgres.pid, small), /No space left/);
  });
});
