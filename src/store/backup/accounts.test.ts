import { ANNA, BEN } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

const namesIn = (email: string) =>
  home.cloud
    .backupOf(email)
    .urges.map(({ name }) => name)
    .sort();

async function annasPhone() {
  const device = await home.signedInDevice();
  await device.park({ name: 'Anna’s' });
  await home.sync(device);
  return device;
}

describe('a device that has never signed in', () => {
  test('loads no network code, whatever the user does', async () => {
    const device = await home.proDevice();
    await device.park();
    device.resume();
    await device.sync();
    await device.app.backup.signOut();
    await device.app.deleteAllData();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.linkLoads).toBe(0);
    expect(device.backup).toMatchObject({ account: null, syncState: 'off', waitingChanges: 0 });
  });

  test('writes nothing at launch', async () => {
    const device = await home.freeDevice();
    device.disk.log = [];
    const write = jest.spyOn(device.secrets, 'write');
    const remove = jest.spyOn(device.secrets, 'remove');

    await device.launch();
    await settle();

    expect([device.disk.log, write.mock.calls, remove.mock.calls]).toEqual([[], [], []]);
  });

  test('drops the token that an earlier install left in the keychain', async () => {
    const device = await annasPhone();
    device.kill();
    device.disk.values.clear();
    device.api.calls = [];

    await device.launch();
    await settle();

    expect([...device.secrets.values.keys()]).toEqual(['pro-receipt']);
    expect(device.api.calls).toEqual([]);
  });
});

describe('signing in', () => {
  test('needs Pro', async () => {
    const device = await home.freeDevice();
    expect(await device.signIn()).toBe('needsPro');
    expect(device.linkLoads).toBe(0);
  });

  test('changes nothing if the page is closed or the exchange fails', async () => {
    const device = await home.proDevice();
    device.person = null;
    expect(await device.app.backup.signIn('backUp')).toBe('cancelled');
    device.goOffline();
    expect(await device.signIn()).toBe('failed');
    expect(device.backup).toMatchObject({ account: null, syncState: 'off' });
  });

  test('fails cleanly if the network code cannot be loaded, and works once it can', async () => {
    const device = await home.proDevice();
    const load = jest.fn(device.overrides.loadBackupLink!);
    device.overrides.loadBackupLink = load;
    await device.launch();
    load.mockRejectedValueOnce(new Error('offline'));

    expect(await device.signIn()).toBe('failed');
    expect(await device.signIn()).toBe('signedIn');
  });

  test('opens its popup in the tap itself, and closes it if nothing comes of it', async () => {
    const popup = { location: { href: '' }, closed: false, close: jest.fn() };
    const openSignInPopup = jest.fn(() => popup);
    const loadBackupLink = () => Promise.reject(new Error('offline'));
    const device = await home.proDevice({ openSignInPopup, loadBackupLink });

    const outcome = device.app.backup.signIn('backUp');

    expect(openSignInPopup).toHaveBeenCalled();
    expect(await outcome).toBe('failed');
    expect(popup.close).toHaveBeenCalled();
  });

  test.each(['popupBlocked', 'needsHttps'] as const)('names %s as the cause', async (cause) => {
    const device = await home.proDevice({ openSignInPopup: () => cause });
    expect(await device.signIn()).toBe(cause);
  });

  test('keeps the token out of the records, which the phone’s own backup copies', async () => {
    const device = await annasPhone();
    const [token] = home.cloud.tokens.keys();
    expect([...device.secrets.values.values()].join()).toContain(token);
    expect([...device.disk.values.values()].join()).not.toContain(token);
  });

  test('is asked for on a phone restored without its keychain', async () => {
    const device = await annasPhone();
    device.secrets.values.clear();

    await device.launch();
    await settle();

    expect(device.backup).toMatchObject({ account: { email: ANNA }, needsSignIn: true });
    expect(device.urgeNames).toEqual(['Anna’s']);
  });

  test('refills a server that was restored from an old copy', async () => {
    const device = await annasPhone();
    home.annas.rows.clear();
    home.cloud.tokens.clear();

    await device.signIn();

    expect(namesIn(ANNA)).toEqual(['Anna’s']);
    expect(home.annas.settings).not.toBeNull();
  });

  test('again does not upload what the server has', async () => {
    const device = await annasPhone();
    device.api.pushes = [];
    await device.signIn();
    expect(device.api.pushes.flatMap(({ urges }) => urges)).toEqual([]);
    expect(home.cloud.tokens.size).toBe(1);
  });
});

describe('signing out', () => {
  test('keeps the data, revokes the token, and leaves a device that loads nothing', async () => {
    const device = await annasPhone();
    await device.app.backup.signOut();
    await settle();
    expect(home.cloud.tokens.size).toBe(0);
    device.linkLoads = 0;

    await device.launch();
    await device.park({ name: 'Later' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.urgeNames).toEqual(['Anna’s', 'Later']);
    expect(device.linkLoads).toBe(0);
  });

  test('does not wait for a hung request, and drops its late answer', async () => {
    const device = await home.signedInDevice();
    await annasPhone();
    Object.assign(device.api, { delayMs: 10_000, only: 'pull', ignoresAbort: true });
    void device.sync();
    await settle();

    await device.app.backup.signOut();
    expect(device.backup).toMatchObject({ account: null, syncState: 'off' });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.urgeNames).toEqual([]);
  });
});

describe('signing in to a different account', () => {
  async function askedPhone() {
    const bens = await home.signedInDevice(BEN);
    await bens.park({ name: 'Ben’s' });
    await home.sync(bens);
    const device = await annasPhone();
    await device.app.backup.signOut();
    expect(await device.signIn(BEN)).toBe('asking');
    expect(device.backup.accountQuestion).toEqual({
      email: BEN,
      previousEmail: ANNA,
      onDevice: 1,
      inBackup: 1,
    });
    return device;
  }

  test.each([
    ['add', ['Anna’s', 'Ben’s'], ['Anna’s', 'Ben’s'], BEN],
    ['replace', ['Ben’s'], ['Ben’s'], BEN],
    ['cancel', ['Anna’s'], ['Ben’s'], undefined],
  ] as const)('and answering %s', async (answer, onDevice, inBens, email) => {
    const device = await askedPhone();

    await device.app.backup.answerAccountQuestion(answer);
    await settle();

    expect(device.urgeNames).toEqual(onDevice);
    expect([namesIn(ANNA), namesIn(BEN)]).toEqual([['Anna’s'], inBens]);
    expect(device.backup.accountQuestion).toBeNull();
    expect(device.backup.account?.email).toBe(email);
    expect(home.cloud.tokens.size).toBe(email ? 2 : 1);
  });

  test('moves nothing if the app is closed on the question', async () => {
    const device = await askedPhone();
    await device.launch();
    await settle();
    expect(device.backup).toMatchObject({ account: null, accountQuestion: null });
    expect(namesIn(BEN)).toEqual(['Ben’s']);
  });

  test('does not take the first account’s deletions along', async () => {
    const device = await annasPhone();
    const shared = await device.park({ name: 'In both' });
    home.cloud.backupOf(BEN).push({ urges: [shared], categories: [], settings: null });
    await device.app.backup.signOut();
    await device.app.urges.remove(shared);

    await device.signIn(BEN);
    await device.app.backup.answerAccountQuestion('add');
    await settle();

    expect(namesIn(BEN)).toEqual(['Anna’s', 'In both']);
  });
});

test.each([
  ['before it counts', 'write', ANNA, ['Anna’s']],
  ['before the old copies have gone', 'remove', BEN, ['Anna’s', 'Deleted']],
])(
  'an account change stopped %s happens wholly or not at all',
  async (_when, failing, owner, inAnnas) => {
    const device = await annasPhone();
    const doomed = await device.park({ name: 'Deleted' });
    await home.sync(device);
    await device.app.urges.remove(doomed);
    device.person = BEN;
    await device.app.backup.signIn('backUp');
    device.disk.fault = (operation, key) => {
      if (operation === failing && key.includes('/urge/')) throw new Error('Disk full');
    };
    await device.app.backup.answerAccountQuestion('add').catch(() => undefined);

    device.disk.fault = () => undefined;
    await device.launch();
    await home.sync(device);
    expect(device.backup.account?.email).toBe(owner);
    expect(device.urgeNames).toEqual(['Anna’s']);
    expect(namesIn(owner)).toEqual(['Anna’s']);
    expect(namesIn(ANNA)).toEqual(inAnnas);
  }
);

describe('signing in to delete', () => {
  test('needs no Pro, moves no data, and lets the cloud copy be wiped', async () => {
    await annasPhone();
    const device = await home.freeDevice();
    await device.park({ name: 'Local' });

    expect(await device.signIn(ANNA, 'delete')).toBe('signedIn');
    await home.sync(device);
    expect([device.urgeNames, namesIn(ANNA)]).toEqual([['Local'], ['Anna’s']]);
    await device.app.deleteAllData();
    await settle();

    expect(home.annas.recordCount).toBe(0);
  });

  test('starts no backup for a Pro user until Sync now, which asks first if it must', async () => {
    const device = await annasPhone();
    await device.signIn(BEN, 'delete');
    device.resume();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(device.backup).toMatchObject({ syncState: 'off', accountQuestion: null });

    await device.sync();
    expect(namesIn(BEN)).toEqual([]);
    await device.app.backup.answerAccountQuestion('add');
    await settle();

    expect(namesIn(BEN)).toEqual(['Anna’s']);
  });
});

test('changes made during a refund go up when Pro returns', async () => {
  const device = await annasPhone();
  await device.billing.refund();
  await device.app.pro.refresh();
  await device.park({ name: 'Meanwhile' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(namesIn(ANNA)).toEqual(['Anna’s']);

  await device.app.pro.buy();
  await settle();

  expect(namesIn(ANNA)).toEqual(['Anna’s', 'Meanwhile']);
});
