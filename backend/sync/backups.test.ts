import type { Urge } from '../../shared/records';
import { toIso } from '../../shared/time';
import type { Changes } from '../../shared/api/wire';
import { allPages } from '../__fixtures__/client';
import {
  aCategory,
  anUrge,
  changesOf,
  someSettings,
  someUrges,
  tombstoneOf,
} from '../__fixtures__/records';
import { suiteServer } from '../__fixtures__/suite';
import { createBackups } from './backups';

const EARLIER = '2026-12-31T00:00:00.000Z';
const LATER = '2027-01-02T00:00:00.000Z';

const server = suiteServer();
let accountId: string;
beforeEach(async () => {
  accountId = (await server.addAccount()).id;
});

const push = (changes: Partial<Changes>) => server.backups.push(accountId, changesOf(changes));
const pull = (since?: string) => server.backups.pull(accountId, { since });
const wipe = (before?: string) => server.backups.wipe(accountId, before);
const now = () => toIso(server.time.now);
const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

describe('merging', () => {
  test('gives back what was pushed, once', async () => {
    const changes = { urges: [anUrge()], categories: [aCategory()], settings: someSettings() };
    expect(await push(changes)).toMatchObject({ rejected: [] });
    const page = await pull();
    const { checkpoint } = page;
    const rest = {
      removed: [],
      deletions: {},
      wipedAt: null,
      more: false,
      checkpoint,
      serverNow: now(),
    };
    expect(page).toEqual({ ...changes, ...rest, cursor: expect.any(String), changedAt: now() });
    expect(await pull(page.cursor)).toEqual({ ...changesOf({}), ...rest, cursor: page.cursor });
  });

  test('a first pull says when the backup last changed, unless it is empty', async () => {
    const [urge, changedAt] = [anUrge(), now()];
    await push({ urges: [urge] });
    server.time.now += 60_000;
    await push({ urges: [urge] });
    expect(await pull()).toMatchObject({ changedAt });
    await wipe();
    expect(await pull()).not.toHaveProperty('changedAt');
  });

  test.each([
    ['a newer copy wins', LATER, 'Boots'],
    ['an older copy loses', EARLIER, 'Sneakers'],
    ['a tie keeps the server’s copy', anUrge().updatedAt, 'Sneakers'],
  ])('%s', async (_title, updatedAt, name) => {
    const urge = anUrge();
    await push({ urges: [urge] });
    await push({ urges: [{ ...urge, name: 'Boots', updatedAt }] });
    expect((await pull()).urges).toMatchObject([{ name }]);
  });

  test('untouched settings fill an empty backup, and never beat one', async () => {
    await push({ settings: someSettings({ currency: 'USD', updatedAt: toIso(0) }) });
    expect((await pull()).settings?.currency).toBe('USD');
    await push({ settings: someSettings({ currency: 'EUR' }) });
    await push({ settings: someSettings({ currency: 'CAD', updatedAt: toIso(0) }) });
    expect((await pull()).settings?.currency).toBe('EUR');
  });

  test('a repeated push changes nothing', async () => {
    const changes = { urges: [anUrge(), tombstoneOf(anUrge())], settings: someSettings() };
    await push(changes);
    const { cursor } = await pull();
    expect(await push(changes)).toMatchObject({ rejected: [] });
    expect((await pull(cursor)).cursor).toBe(cursor);
  });

  test('a deletion wins however old it is, and whichever arrives first', async () => {
    const [held, late] = [anUrge(), anUrge()];
    await push({ urges: [held] });
    await push({ urges: [tombstoneOf(held, EARLIER), tombstoneOf(late, EARLIER)] });
    await push({ urges: [{ ...held, updatedAt: LATER }, late] });
    expect(await pull()).toMatchObject({ urges: [], removed: [held.id, late.id] });
  });

  test('keeps only the id of a deleted record', async () => {
    const urge = anUrge();
    await push({ urges: [urge] });
    await push({ urges: [{ ...urge, deleted: true }] });
    const rows = await server.db
      .selectFrom('records')
      .selectAll()
      .where('id', '=', urge.id)
      .execute();
    expect(rows).toMatchObject([{ body: null, updated_at: null, received_at: null }]);
  });

  test('copies of one record in one push merge by the same rule', async () => {
    const [edited, deleted] = [anUrge(), anUrge()];
    const newest = { ...edited, name: 'Boots', updatedAt: LATER };
    await push({ urges: [edited, newest, edited, deleted, tombstoneOf(deleted), deleted] });
    expect(await pull()).toMatchObject({ urges: [newest], removed: [deleted.id] });
  });

  test('a bad record is rejected with its reason, and blocks no other', async () => {
    const [good, category] = [anUrge(), aCategory()];
    const bad = anUrge({ priceMinor: -1 });
    const { rejected } = await server.backups.push(accountId, {
      urges: [bad, null, anUrge({ id: category.id }), good],
      categories: [category],
      settings: { ...someSettings(), currency: 'XXX' },
    });
    expect(rejected).toEqual([
      { id: bad.id, reason: expect.stringMatching(/^priceMinor: /) },
      { id: null, reason: expect.stringContaining('expected object') },
      { id: 'settings', reason: expect.stringMatching(/^currency: /) },
      { id: category.id, reason: 'id: belongs to another kind of record' },
    ]);
    expect(await pull()).toMatchObject({ urges: [good], categories: [category], settings: null });
  });

  test('accounts share nothing, even under the same id', async () => {
    const urge = anUrge();
    const other = await server.addAccount();
    const theirs = { urges: [{ ...urge, name: 'Theirs' }], settings: someSettings() };
    await server.backups.push(other.id, changesOf(theirs));
    await push({ urges: [urge] });
    expect(await pull()).toMatchObject({ urges: [urge], settings: null });
    await wipe();
    expect(await server.backups.pull(other.id)).toMatchObject({ ...theirs, wipedAt: null });
  });
});

describe('the cursor', () => {
  test('follows arrival, even of an old edit while the server’s clock goes back', async () => {
    await push({ urges: [anUrge({ updatedAt: LATER })] });
    const { cursor } = await pull();
    server.time.now -= 60_000;
    const parkedOffline = anUrge({ updatedAt: EARLIER });
    await push({ urges: [parkedOffline] });
    expect((await pull(cursor)).urges).toEqual([parkedOffline]);
  });

  test('pages split one push without a gap, and follow an edit made between them', async () => {
    const paged = createBackups(server.db, () => server.time.now, { pageSize: 2 });
    const urges = someUrges(5);
    await push({ urges });
    const first = await paged.pull(accountId);
    const edited = { ...(urges[0] as Urge), name: 'Boots', updatedAt: LATER };
    await push({ urges: [edited] });
    const rest = await allPages((since = first.cursor) => paged.pull(accountId, { since }));
    expect([first, ...rest].map(({ more }) => more)).toEqual([true, true, false]);
    expect([first, ...rest].flatMap((page) => page.urges)).toMatchObject([...urges, edited]);
  });

  test('parallel pushes all arrive', async () => {
    const urges = someUrges(30);
    await Promise.all(urges.map((urge) => push({ urges: [urge] })));
    expect(idsOf((await pull()).urges).sort()).toEqual(idsOf(urges).sort());
  });
});

describe('wiping', () => {
  test('without a time removes everything, however much there is', async () => {
    const urges = someUrges(1_200);
    await push({ urges: urges.slice(0, 1_000), settings: someSettings() });
    await push({ urges: urges.slice(1_000) });
    const seen = (await allPages(pull)).at(-1)?.cursor;
    await wipe();
    const pages = await allPages((since = seen) => pull(since));
    expect(pages.flatMap(({ removed }) => removed)).toEqual(idsOf(urges));
    expect(await pull()).toMatchObject({ urges: [], settings: null, wipedAt: now() });
  });

  test('goes by when a record first arrived, and when the settings were last written', async () => {
    const [old, fresh] = [anUrge(), anUrge({ updatedAt: EARLIER })];
    await push({ urges: [old], settings: someSettings() });
    const tap = now();
    server.time.now += 1;
    const settings = someSettings({ updatedAt: LATER });
    await push({ urges: [{ ...old, updatedAt: LATER }, fresh], settings });
    await wipe(tap);
    const expected = { urges: [fresh], removed: [old.id], settings, wipedAt: tap };
    expect(await pull()).toMatchObject(expected);
  });

  test('a retry spares what came after the first try', async () => {
    const tap = now();
    await wipe(tap);
    const changes = { urges: [anUrge()], settings: someSettings() };
    await push(changes);
    await wipe(tap);
    expect(await pull()).toMatchObject(changes);
  });

  test('a queued edit brings nothing back', async () => {
    const urge = anUrge();
    await push({ urges: [urge] });
    await wipe(now());
    await push({ urges: [{ ...urge, updatedAt: '2030-01-01T00:00:00.000Z' }] });
    expect(await pull()).toMatchObject({ urges: [], removed: [urge.id] });
  });

  test('wipedAt never goes back, nor ahead of the clock', async () => {
    await wipe('2099-01-01T00:00:00.000Z');
    await wipe(EARLIER);
    expect((await pull()).wipedAt).toBe(now());
  });
});

describe('a full backup', () => {
  const pushSmall = (changes: Partial<Changes>) =>
    createBackups(server.db, () => server.time.now, { maxRecords: 2, maxRemoved: 3 }).push(
      accountId,
      changesOf(changes)
    );

  test('refuses new records only, and a deletion makes room', async () => {
    const [first, second, third] = [anUrge(), anUrge(), anUrge()];
    const full = { id: third.id, reason: 'the backup is full: it holds at most 2 records' };
    expect(await pushSmall({ urges: [first, second, third] })).toMatchObject({ rejected: [full] });
    const edits = { urges: [{ ...first, updatedAt: LATER }], settings: someSettings() };
    expect(await pushSmall(edits)).toMatchObject({ rejected: [] });
    expect(await pushSmall({ urges: [third, tombstoneOf(second)] })).toMatchObject({
      rejected: [],
    });
    expect(idsOf((await pull()).urges)).toEqual([first.id, third.id]);
  });

  test('has room again after a wipe', async () => {
    await pushSmall({ urges: someUrges(2) });
    await wipe();
    expect(await pushSmall({ urges: someUrges(2) })).toMatchObject({ rejected: [] });
  });

  test('remembers a bounded number of deleted ids, but always deletes what it holds', async () => {
    const held = anUrge();
    await pushSmall({ urges: [held] });
    const unknown = someUrges(4).map((urge) => tombstoneOf(urge));
    const { rejected } = await pushSmall({ urges: [...unknown, tombstoneOf(held)] });
    expect(rejected).toEqual([{ id: unknown[3]?.id, reason: expect.stringContaining('deleted') }]);
    expect((await pull()).urges).toEqual([]);
  });
});
