import { addAccount } from './__fixtures__/accounts';
import { pullFrom, pushTo, type Caller } from './__fixtures__/client';
import { administer, createPostgresDatabase, type PostgresDatabase } from './__fixtures__/database';
import { startProcess, type ServerProcess } from './__fixtures__/process';
import { someUrges } from './__fixtures__/records';
import { newCredentials } from './__fixtures__/suite';
import { Flow, signInThroughPage, Visitor } from './__fixtures__/visitor';
import { ATTEMPT_LIMITS } from './auth/attempts';
import { migrate } from './db/migrate';
import { connectPostgres } from './db/postgres';
import type { Database } from './db/tables';

const WRITERS = 8;
const PUSHES_EACH = 60;

let postgres: PostgresDatabase;
let db: Database;
const running: ServerProcess[] = [];
beforeEach(async () => {
  postgres = await createPostgresDatabase();
  db = connectPostgres(postgres.url);
});
afterEach(async () => {
  await Promise.all(running.splice(0).map(({ stop }) => stop('SIGKILL')));
  await db?.destroy();
  await postgres?.drop();
});

async function startTwo() {
  const start = () => startProcess({ DATABASE_URL: postgres.url });
  const pair = await Promise.all([start(), start()]);
  running.push(...pair);
  return pair;
}

/** Pulls without a pause until `isDone`, then once more to the end. */
async function follow(url: string, caller: Caller, isDone: () => boolean) {
  const seen: string[] = [];
  for (let cursor: string | undefined; ;) {
    const wasDone = isDone();
    const page = await pullFrom(url, caller, cursor);
    seen.push(...page.urges.map(({ id }) => id));
    cursor = page.cursor;
    if (wasDone && !page.more) return seen;
  }
}

test('many starts at once migrate an empty database once', async () => {
  const others = Array.from({ length: 8 }, () => connectPostgres(postgres.url));
  const results = await Promise.allSettled(others.map(migrate));
  await Promise.all(others.map((other) => other.destroy()));
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  expect(await db.selectFrom('accounts').selectAll().execute()).toEqual([]);
});

test('with one of two processes killed, no answered write is lost and no pull skips one', async () => {
  const [survivor, victim] = await startTwo();
  const account = await addAccount(db, Date.now);
  const answered: string[] = [];
  const unanswered: string[][] = [];
  let answeredByVictim = 0;

  async function write(server: ServerProcess) {
    for (let sent = 0; sent < PUSHES_EACH; sent += 1) {
      // Long and short transactions overlap, which is when commits could overtake each other.
      const urges = someUrges(sent % 5 === 0 ? 40 : 2);
      const ids = urges.map(({ id }) => id);
      try {
        await pushTo(server.url, account, { urges });
      } catch (error) {
        if (server === survivor || !(error as Error).message.includes('fetch failed')) throw error;
        unanswered.push(ids);
        server = survivor;
        continue;
      }
      answered.push(...ids);
      if (server === victim && ++answeredByVictim === 100) void victim.stop('SIGKILL');
    }
  }

  let isDone = false;
  const writers = Array.from({ length: WRITERS }, (_, index) =>
    write(index % 2 ? victim : survivor)
  );
  const [seen] = await Promise.all([
    follow(survivor.url, account, () => isDone),
    Promise.all(writers).finally(() => (isDone = true)),
  ]);

  const stored = new Set(await follow(survivor.url, account, () => true));
  expect(unanswered).toHaveLength(WRITERS / 2);
  expect(answered.filter((id) => !stored.has(id))).toEqual([]);
  expect(seen).toEqual([...stored]);
  const torn = unanswered.filter((ids) => new Set(ids.map((id) => stored.has(id))).size > 1);
  expect(torn).toEqual([]);
});

test('a sign-in can change process at every step', async () => {
  const [one, other] = await startTwo();
  const [flow, cookies] = [new Flow(), {}];
  const [atOne, atOther] = [new Visitor(one.url, cookies), new Visitor(other.url, cookies)];
  atOther.page = await atOne.open(flow.url());
  atOne.page = await atOther.submit({ ...newCredentials(), intent: 'create' });
  const { headers } = await atOne.submit();
  const { access_token } = await flow.exchange(other.url, headers.location);
  const caller = { headers: { authorization: `Bearer ${access_token}` } };
  expect(await pullFrom(one.url, caller)).toMatchObject({ urges: [] });
});

test('attempts are limited across processes', async () => {
  const [one, other] = await startTwo();
  const owner = newCredentials();
  await signInThroughPage(one.url, owner, 'create');
  const guesses = Array.from({ length: 30 }, async (_, index) => {
    const visitor = new Visitor((index % 2 ? one : other).url);
    await visitor.open(new Flow().url());
    return (await visitor.submit({ ...owner, password: 'a guess', intent: 'sign-in' })).status;
  });
  const checked = (await Promise.all(guesses)).filter((status) => status !== 429);
  expect(checked).toEqual(Array(ATTEMPT_LIMITS.perEmailAndNetwork).fill(400));
});

test('a server outlives losing its database', async () => {
  const [{ url }] = await startTwo();
  const health = async () => (await fetch(`${url}/health`)).status;
  await administer(`alter database ${postgres.name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${postgres.name}'`
  );
  expect(await health()).toBe(503);
  await administer(`alter database ${postgres.name} allow_connections true`);
  expect(await health()).toBe(200);
});
