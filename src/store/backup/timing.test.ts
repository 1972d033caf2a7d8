import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const wait = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function quietDevice() {
  const device = await home.signedInDevice();
  await wait(2 * SECOND);
  device.api.calls = [];
  return device;
}

describe('what starts a sync', () => {
  test('a burst of changes goes up together, a second after the first', async () => {
    const device = await quietDevice();
    await device.park();
    await wait(500);
    await device.park();
    await wait(499);
    expect(device.api.calls).toEqual([]);

    await wait(1);

    expect(device.api.calls).toEqual(['pull', 'push']);
    expect(home.annas.urges).toHaveLength(2);
  });

  test.each(['resume', 'goOnline', 'launch'] as const)('%s does', async (event) => {
    const device = await quietDevice();

    await device[event]();
    await settle();

    expect(device.api.calls).toEqual(['pull']);
  });

  test('time alone does not', async () => {
    const device = await quietDevice();
    await wait(60 * MINUTE);
    expect(device.api.calls).toEqual([]);
  });

  test('taps on Sync now during a sync add one more between them, never a parallel one', async () => {
    const device = await quietDevice();
    device.api.delayMs = SECOND;
    void device.sync();
    await settle();
    for (let tap = 0; tap < 3; tap += 1) void device.sync();
    await wait(SECOND - 1);
    expect(device.api.calls).toEqual(['pull']);
    expect(device.backup.syncState).toBe('syncing');

    await wait(MINUTE);

    expect(device.api.calls).toEqual(['pull', 'pull']);
  });
});

describe('when the server fails', () => {
  test('a sync gives up after 15 s, and the app is usable meanwhile', async () => {
    const device = await quietDevice();
    device.api.delayMs = 20 * SECOND;
    void device.sync();
    await wait(15 * SECOND - 1);
    await device.park();
    expect(device.backup).toMatchObject({ syncState: 'syncing', waitingChanges: 1 });

    await wait(1);

    expect(device.backup).toMatchObject({ syncState: 'error', needsSignIn: false });
  });

  test.each(['unreachable', 401] as const)(
    '%s is retried after 30 s, 2 min, then every 10 min',
    async (failure) => {
      const device = await quietDevice();
      device.api.failure = failure;
      await device.sync();

      for (const pause of [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE, 10 * MINUTE]) {
        device.api.calls = [];
        await wait(pause - 1);
        expect(device.api.calls).toEqual([]);
        expect(device.backup.syncState).toBe('error');
        await wait(1);
        expect(device.api.calls).toEqual(['pull']);
      }
    }
  );

  test('a change waits for the retry that is due', async () => {
    const device = await quietDevice();
    device.goOffline();
    await device.sync();
    device.api.failure = null;
    await device.park();
    await wait(30 * SECOND - 1);
    expect(home.annas.urges).toHaveLength(0);

    await wait(1);

    expect(home.annas.urges).toHaveLength(1);
  });

  test('Sync now tries at once, and leaves the retry due when it was unless it succeeds', async () => {
    const device = await quietDevice();
    device.goOffline();
    await device.sync();
    await wait(30 * SECOND + MINUTE);
    device.api.calls = [];

    await device.sync();
    await wait(MINUTE - 1);
    expect(device.api.calls).toHaveLength(1);
    await wait(1);
    expect(device.api.calls).toHaveLength(2);

    device.api.failure = null;
    await device.sync();
    await wait(30 * MINUTE);
    expect([device.api.calls.length, device.backup.syncState]).toEqual([3, 'idle']);
  });

  test('the pause is counted from the timeout, not from the request', async () => {
    const device = await quietDevice();
    device.api.delayMs = 20 * SECOND;
    void device.sync();

    for (const pause of [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE]) {
      await wait(15 * SECOND);
      device.api.calls = [];
      await wait(pause - 1);
      expect(device.api.calls).toEqual([]);
      await wait(1);
      expect(device.api.calls).toEqual(['pull']);
    }
  });

  test('a success ends the retries, and the next failure starts again at 30 s', async () => {
    const device = await quietDevice();
    device.goOffline();
    await device.sync();
    await wait(30 * SECOND);
    device.api.failure = null;
    await wait(2 * MINUTE);
    expect(device.backup.syncState).toBe('idle');
    device.api.calls = [];
    await wait(30 * MINUTE);
    expect(device.api.calls).toEqual([]);

    device.goOffline();
    await device.sync();
    await wait(30 * SECOND);

    expect(device.api.calls).toEqual(['pull', 'pull']);
  });

  test('a 401 asks for a new sign-in and keeps the queue, settings included', async () => {
    const device = await quietDevice();
    await device.park({ name: 'Lamp' });
    await home.sync(device);
    home.cloud.tokens.clear();
    await device.park();
    await device.app.changeSettings({ currency: 'GBP' });
    await device.sync();
    expect(device.backup).toMatchObject({
      syncState: 'error',
      needsSignIn: true,
      waitingChanges: 2,
    });

    expect(await device.signIn()).toBe('signedIn');

    expect(device.backup).toMatchObject({
      syncState: 'idle',
      needsSignIn: false,
      waitingChanges: 0,
    });
    expect(home.annas.urges).toHaveLength(2);
    expect(home.annas.settings?.currency).toBe('GBP');
  });

  test('a push whose answer was lost is found by the next pull and doubles nothing', async () => {
    const device = await quietDevice();
    await device.park();
    Object.assign(device.api, { failure: 'answerLost', only: 'push' });
    await device.sync();
    expect(device.backup.waitingChanges).toBe(1);

    device.goOnline();
    await settle();

    expect(device.backup.waitingChanges).toBe(0);
    expect(home.annas.urges).toHaveLength(1);
  });

  test('a first backup at 128 kbit/s finishes, with no request timing out', async () => {
    const device = await home.proDevice({ clock: Date });
    await device.giveHistory(3_000);
    device.api.uploadBytesPerSecond = 16_000;
    const states = new Set<string>();
    device.app.backup.store.subscribe(({ syncState }) => states.add(syncState));

    void device.signIn();
    await wait(90 * SECOND);

    expect(home.annas.urges).toHaveLength(3_000);
    expect(states).not.toContain('error');
  });

  test('changes have waited since the oldest of them, also after a restart', async () => {
    const device = await quietDevice();
    const [first, second] = [await device.park(), await device.park()];
    await home.sync(device);
    device.goOffline();
    const since = home.now;
    await device.app.urges.edit(device.urge(second), { note: 'Older' });
    home.pass(90 * MINUTE);
    await device.app.urges.edit(device.urge(first), { note: 'Newer' });
    await device.app.changeSettings({ currency: 'GBP' });

    await device.launch();
    await device.sync();

    expect(device.backup.waitingSince).toBe(since);
  });

  test('stopping the app makes no further request', async () => {
    const device = await quietDevice();
    device.goOffline();
    await device.sync();
    await device.park();
    device.api.calls = [];

    device.app.stop();
    device.goOnline();
    await wait(30 * MINUTE);

    expect(jest.getTimerCount()).toBe(0);
    expect(device.api.calls).toEqual([]);
  });
});
