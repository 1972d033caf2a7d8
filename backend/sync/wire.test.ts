import type { Changes } from '../../shared/api/wire';
import type { Urge } from '../../shared/records';
import { toIso } from '../../shared/time';
import type { TestAccount } from '../__fixtures__/accounts';
import { allPages } from '../__fixtures__/client';
import { anUrge, changesOf, someSettings, someUrges, tombstoneOf } from '../__fixtures__/records';
import { suiteServer } from '../__fixtures__/suite';
import { createBackups } from './backups';

const LATER = '2027-01-02T00:00:00.000Z';
const EDITS = { name: { by: 'phone', at: 1 } };

const server = suiteServer();
let account: TestAccount;
beforeEach(async () => {
  account = await server.addAccount();
});

const post = (body: object) =>
  server.app.inject({ method: 'POST', url: '/sync', headers: account.headers, body });
const push = async (body: object) => (await post(body)).json();
const pull = (since?: string) => server.backups.pull(account.id, { since });

describe('a push that names its cursor', () => {
  test('is given the next one, so that it never downloads itself', async () => {
    const { cursor } = await push({ urges: [anUrge()], since: (await pull()).cursor });
    expect(await pull(cursor)).toMatchObject({ urges: [], cursor });
    expect(await push({ urges: [], since: cursor })).toMatchObject({ cursor });
  });

  test.each(['push', 'wipe'])('is turned back whole after another device’s %s', async (other) => {
    const { cursor: since } = await pull();
    await (other === 'push' ? push({ settings: someSettings() }) : server.backups.wipe(account.id));
    const refused = await post({ urges: [anUrge()], since });
    expect([refused.statusCode, refused.json().error]).toEqual([409, 'conflict']);
    const { urges, cursor } = await pull(since);
    expect(urges).toEqual([]);
    expect((await post({ urges: [anUrge()], since: cursor })).statusCode).toBe(200);
  });

  test('wins alone among several at once', async () => {
    const { cursor: since } = await pull();
    const answers = await Promise.all(someUrges(5).map((urge) => post({ urges: [urge], since })));
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409, 409]);
    expect((await pull()).urges).toHaveLength(1);
  });
});

describe('fields', () => {
  test('that a push leaves out are kept, and null clears one', async () => {
    const urge = anUrge();
    await push({ urges: [{ ...urge, colour: 'red', size: 'M' }] });
    await push({ urges: [{ ...urge, size: null, updatedAt: LATER }] });
    expect((await pull()).urges).toMatchObject([{ colour: 'red', size: null, updatedAt: LATER }]);
  });

  test('that are unknown cannot add up past their cap', async () => {
    const urge = anUrge();
    await push({ urges: [{ ...urge, one: 'x'.repeat(3_000) }] });
    const { rejected } = await push({
      urges: [{ ...urge, other: 'x'.repeat(3_000), updatedAt: LATER }],
    });
    expect(rejected).toEqual([{ id: urge.id, reason: expect.stringContaining('unknown fields') }]);
  });

  test('keep who changed them, and a push that does not say counts as a stranger’s', async () => {
    const [urge, bad] = [anUrge(), anUrge()];
    const urges = [
      { ...urge, edits: EDITS },
      { ...bad, edits: 'all' },
    ];
    expect((await push({ urges })).rejected).toEqual([
      { id: bad.id, reason: expect.stringMatching(/^edits: /) },
    ]);
    await push({ urges: [{ ...urge, note: 'Too dear', updatedAt: LATER }] });
    const note = { by: expect.any(String), at: Date.parse(LATER) };
    expect((await pull()).urges[0]?.edits).toEqual({ ...EDITS, note });
  });
});

test('a pull says how each id came to be removed, as its first deletion did', async () => {
  const [seen, plain, wiped] = someUrges(3) as [Urge, Urge, Urge];
  await push({ urges: [{ ...seen, deleted: true, seen: EDITS }, tombstoneOf(plain), wiped] });
  await push({ urges: [{ ...tombstoneOf(plain), seen: EDITS }] });
  await server.backups.wipe(account.id);
  const { removed, deletions, wipedAt } = await pull();
  expect(removed).toEqual([seen.id, plain.id, wiped.id]);
  expect(deletions).toEqual({ [seen.id]: { seen: EDITS }, [wiped.id]: { wipedAt } });
});

test('settings that outlive a wipe are sent again', async () => {
  const settings = someSettings();
  await push({ settings });
  const { cursor } = await pull();
  await server.backups.wipe(account.id, toIso(server.time.now - 1));
  expect(await pull(cursor)).toMatchObject({ settings });
});

test('the account says how many records it holds', async () => {
  await push({ urges: [...someUrges(2), tombstoneOf(anUrge())], settings: someSettings() });
  const answer = await server.app.inject({ url: '/account', headers: account.headers });
  expect(answer.json()).toEqual({ records: 2 });
});

test('a page of long records is cut by size', async () => {
  const urges = someUrges(200).map((urge) => ({ ...urge, padding: 'x'.repeat(4_000) }));
  await push({ urges });
  const pages = await allPages(pull);
  expect(pages).toHaveLength(2);
  expect(pages.flatMap((page) => page.urges)).toEqual(urges);
});

describe('at its limit in bytes, a backup', () => {
  const maxBytes = 2 * JSON.stringify(anUrge()).length;
  const full = `the backup is full: it holds at most ${maxBytes} bytes`;
  const rejectedOf = async (changes: Partial<Changes>) => {
    const backups = createBackups(server.db, () => server.time.now, { maxBytes });
    return (await backups.push(account.id, changesOf(changes))).rejected;
  };

  test('takes nothing that makes it larger, counting bytes and not letters', async () => {
    const [first, second, third] = someUrges(3) as [Urge, Urge, Urge];
    const urges = [first, { ...second, name: 'Sneakerś' }, third, second];
    expect(await rejectedOf({ urges })).toEqual([
      { id: second.id, reason: full },
      { id: second.id, reason: full },
    ]);
    const longer = { ...first, note: 'A long note', updatedAt: LATER };
    expect(await rejectedOf({ urges: [longer] })).toEqual([{ id: first.id, reason: full }]);
  });

  test('takes every deletion, and has room again after one or a wipe', async () => {
    const [first, second] = someUrges(2) as [Urge, Urge];
    await rejectedOf({ urges: [first, second] });
    const unknown = { ...tombstoneOf(anUrge()), seen: EDITS };
    expect(await rejectedOf({ urges: [unknown, tombstoneOf(first), anUrge()] })).toEqual([]);
    await server.backups.wipe(account.id);
    expect(await rejectedOf({ urges: [anUrge()] })).toEqual([]);
  });
});

test('an idle pull takes one query, also from a device that was last seen long ago', async () => {
  await push({ urges: [anUrge()] });
  const { cursor, checkpoint } = await pull();
  server.time.now += 30 * 24 * 3_600_000;
  const queries = jest.spyOn(Object.getPrototypeOf(server.db.getExecutor()), 'compileQuery');
  const url = `/sync?since=${cursor}&checkpoint=${checkpoint}`;
  const { statusCode } = await server.app.inject({ url, headers: account.headers });
  const count = queries.mock.calls.length;
  queries.mockRestore();
  expect([statusCode, count]).toEqual([200, 1]);
});
