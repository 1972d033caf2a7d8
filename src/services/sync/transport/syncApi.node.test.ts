import {
  aCategory,
  anUrge,
  changesOf,
  someSettings,
  someUrges,
  tombstoneOf,
} from '../../../../backend/__fixtures__/records';
import { createTestServer } from '../../../../backend/__fixtures__/server';
import { Flow, PHONE_REDIRECT, Visitor } from '../../../../backend/__fixtures__/visitor';
import { toIso } from '../../../../shared/time';
import { MemoryCloud } from '../__fixtures__/memoryCloud';
import { MemorySyncApi } from '../__fixtures__/memorySyncApi';
import { createHttpSyncApi } from './httpSyncApi';
import {
  AccountDeleted,
  BackupMovedOn,
  SignInRequired,
  type AuthCode,
  type Caller,
  type SyncApi,
} from './syncApi';

const PAGE_SIZE = 3;
const START = { since: null, checkpoint: null };
const LATER = '2027-01-02T09:00:00.000Z';

interface Subject {
  api: SyncApi;
  /** Goes through the sign-in page with a new account. */
  authorize(email: string): Promise<AuthCode>;
  close(): Promise<void>;
}

async function inMemory(clock: () => number): Promise<Subject> {
  const cloud = Object.assign(new MemoryCloud(clock), { pageSize: PAGE_SIZE });
  return {
    api: new MemorySyncApi(cloud),
    authorize: async (email) => cloud.authorize(email),
    close: async () => undefined,
  };
}

async function overHttp(clock: () => number): Promise<Subject> {
  const server = await createTestServer({ clock, limits: { pageSize: PAGE_SIZE } });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return {
    api: createHttpSyncApi(url),
    async authorize(email) {
      const [flow, visitor] = [new Flow(), new Visitor(url)];
      await visitor.open(flow.url());
      await visitor.submit({ email, password: 'a long enough password', intent: 'create' });
      const { headers } = await visitor.submit();
      const { code = '' } = flow.tokenForm(headers.location);
      return { code, codeVerifier: flow.verifier, redirectUri: PHONE_REDIRECT };
    },
    close: server.close,
  };
}

describe.each([
  ['in memory', inMemory],
  ['over HTTP to the real server', overHttp],
])('the SyncApi %s', (_name, createSubject) => {
  let now: number;
  let subject: Subject;
  let api: SyncApi;
  let anna: Caller;

  async function signIn(email: string): Promise<Caller> {
    return { token: (await api.exchangeCode(await subject.authorize(email))).access_token };
  }

  beforeEach(async () => {
    now = Date.now();
    subject = await createSubject(() => now);
    api = subject.api;
    anna = await signIn('anna@example.com');
  });
  afterEach(() => subject.close());

  test('exchanges a code once', async () => {
    const code = await subject.authorize('ben@example.com');
    expect(await api.exchangeCode(code)).toMatchObject({ email: 'ben@example.com' });
    await expect(api.exchangeCode(code)).rejects.toThrow();
  });

  test('gives back what was pushed, to that account only, and then nothing new', async () => {
    const changes = { urges: [anUrge()], categories: [aCategory()], settings: someSettings() };
    expect(await api.push(changes, anna)).toMatchObject({ rejected: [] });
    const page = await api.pull(START, anna);
    await api.push(changes, anna);

    const nothing = { ...changesOf({}), removed: [], wipedAt: null, more: false };
    expect(page).toMatchObject({ ...nothing, ...changes, serverNow: toIso(now) });
    expect(await api.pull({ ...START, since: page.cursor }, anna)).toMatchObject({
      ...nothing,
      cursor: page.cursor,
    });
    expect(await api.pull(START, await signIn('ben@example.com'))).toMatchObject(nothing);
  });

  test('pages in the order of arrival, whatever the records’ own times', async () => {
    const urges = [...someUrges(3, { updatedAt: LATER }), ...someUrges(2)];
    await api.push(changesOf({ urges }), anna);

    const first = await api.pull(START, anna);
    const second = await api.pull({ ...START, since: first.cursor }, anna);

    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.urges, ...second.urges]).toEqual(urges);
  });

  test('keeps the newer copy, its own on a tie, and a deletion over everything', async () => {
    const [edited, tied, deleted] = [anUrge(), anUrge(), anUrge({ updatedAt: LATER })];
    const newer = { ...edited, name: 'Newer', updatedAt: LATER };
    for (const urges of [
      [edited, tied, deleted],
      [newer, { ...tied, name: 'Tied' }, tombstoneOf(deleted)],
      [edited, deleted],
    ]) {
      await api.push(changesOf({ urges }), anna);
    }
    expect(await api.pull(START, anna)).toMatchObject({
      urges: [tied, newer],
      removed: [deleted.id],
    });
  });

  test('refuses a bad record and takes the rest', async () => {
    const [bad, good] = [anUrge({ priceMinor: 0 }), anUrge()];
    const result = await api.push(changesOf({ urges: [bad, good] }), anna);
    expect(result.rejected).toEqual([{ id: bad.id, reason: expect.any(String) }]);
    expect((await api.pull(START, anna)).urges).toEqual([good]);
  });

  test('wipes what it had first received by the cut-off, and nothing newer', async () => {
    const [old, fresh] = [anUrge(), anUrge()];
    await api.push(changesOf({ urges: [old], settings: someSettings() }), anna);
    const before = await api.serverNow();
    now += 1_000;
    await api.push(changesOf({ urges: [{ ...old, updatedAt: LATER }, fresh] }), anna);

    await api.deleteAll(before, anna);
    await api.deleteAll(before, anna);

    expect(await api.pull(START, anna)).toMatchObject({
      urges: [fresh],
      removed: [old.id],
      settings: null,
      wipedAt: before,
    });
  });

  test('turns back a push from before another’s, and gives a current one its cursor', async () => {
    const { cursor: since } = await api.pull(START, anna);
    const { cursor } = await api.push({ ...changesOf({ urges: [anUrge()] }), since }, anna);

    const stale = api.push({ ...changesOf({ urges: [anUrge()] }), since }, anna);

    await expect(stale).rejects.toBeInstanceOf(BackupMovedOn);
    expect(await api.pull(START, anna)).toMatchObject({ cursor, urges: [expect.anything()] });
    expect(await api.countRecords(anna)).toBe(1);
  });

  test('hands on what each author had seen, and marks the fields of a push that does not say', async () => {
    const edits = { note: { by: 'a', at: 5, seen: { b: 3 } } };
    const [edited, deleted] = [{ ...anUrge({ link: 'https://shop.example/' }), edits }, anUrge()];
    await api.push(changesOf({ urges: [edited, { ...tombstoneOf(deleted), seen: edits }] }), anna);
    const { edits: _edits, link, ...known } = edited;

    await api.push(changesOf({ urges: [{ ...known, name: 'Boots', updatedAt: LATER }] }), anna);

    expect(await api.pull(START, anna)).toMatchObject({
      urges: [{ name: 'Boots', link, edits: { ...edits, name: { at: Date.parse(LATER) } } }],
      deletions: { [deleted.id]: { seen: edits } },
    });
  });

  test('sends settings that outlive a wipe again, and says which ids the wipe removed', async () => {
    const [urge, settings, before] = [anUrge(), someSettings(), toIso(now)];
    await api.push(changesOf({ urges: [urge] }), anna);
    now += 1_000;
    await api.push(changesOf({ settings }), anna);
    const { cursor: since } = await api.pull(START, anna);

    await api.deleteAll(before, anna);

    expect(await api.pull({ ...START, since }, anna)).toMatchObject({
      settings,
      deletions: { [urge.id]: { wipedAt: before } },
    });
  });

  test('tells a deleted account, and its wipe, from a revoked token', async () => {
    const [ben, wipedAt] = [await signIn('ben@example.com'), toIso(now)];
    await api.deleteAll(wipedAt, anna);
    await Promise.all([api.deleteAccount(anna), api.revoke(ben)]);

    await expect(api.pull(START, anna)).rejects.toMatchObject({ wipedAt });
    await expect(api.pull(START, ben)).rejects.not.toBeInstanceOf(AccountDeleted);
  });

  test.each(['revoke', 'deleteAccount'] as const)('asks for a sign-in after %s', async (call) => {
    await api[call](anna);

    await expect(api.pull(START, anna)).rejects.toBeInstanceOf(SignInRequired);
    await expect(api.push(changesOf({}), anna)).rejects.toBeInstanceOf(SignInRequired);
    await expect(api.deleteAll(LATER, anna)).rejects.toBeInstanceOf(SignInRequired);
    await expect(api.deleteAccount(anna)).rejects.toBeInstanceOf(SignInRequired);
    await expect(api.revoke(anna)).resolves.toBeUndefined();
  });

  test('sends nothing once aborted', async () => {
    const aborted = { ...anna, signal: AbortSignal.abort() };
    await expect(api.push(changesOf({ urges: [anUrge()] }), aborted)).rejects.toThrow();
    expect((await api.pull(START, anna)).urges).toEqual([]);
  });
});
