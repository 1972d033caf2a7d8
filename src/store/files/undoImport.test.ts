import { eachTestHasHousehold, type Household } from '../backup/__fixtures__/household';
import { copyOf, csvOf, importFile, undo } from './__fixtures__/importing';

let home: Household;
eachTestHasHousehold((household) => (home = household));

const cloudNames = () => home.annas.urges.map(({ name }) => name);

describe.each([
  ['a copy', copyOf],
  ['a CSV', csvOf],
])('the Undo of %s', (_kind, fileOf) => {
  async function fileWithOneUrgeBackedUp() {
    const device = await home.signedInDevice();
    await device.park({ name: 'Backed up' });
    await home.sync(device);
    await device.app.backup.signOut();
    await device.park({ name: 'Only in the file' });
    return fileOf(device);
  }

  test('after a sign-in spares what the backup had', async () => {
    const device = await home.proDevice();
    await importFile(device, await fileWithOneUrgeBackedUp());
    await device.signIn();
    expect(cloudNames()).toHaveLength(2);

    await undo(device);
    await home.sync(device);

    expect([device.urgeNames, cloudNames()]).toEqual([['Backed up'], ['Backed up']]);
  });

  test.each(['before', 'after'])('%s its first sync does too', async (when) => {
    const device = await home.signedInDevice();
    await importFile(device, await fileWithOneUrgeBackedUp());
    if (when === 'after') await home.sync(device);

    await undo(device);
    await home.sync(device);

    expect([device.urgeNames, cloudNames()]).toEqual([['Backed up'], ['Backed up']]);
  });

  test('while it is being sent takes it out of the backup', async () => {
    const device = await home.signedInDevice();
    await importFile(device, await fileWithOneUrgeBackedUp());
    Object.assign(device.api, { delayMs: 100, only: 'push' });
    void device.sync();
    await jest.advanceTimersByTimeAsync(50);

    await undo(device);
    await jest.advanceTimersByTimeAsync(5_000);

    expect([device.urgeNames, cloudNames()]).toEqual([['Backed up'], ['Backed up']]);
  });
});

test('an Undo on a device that is behind takes back no decision of another’s', async () => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const urge = await a.park();
  await home.sync(a, b);
  await a.app.urges.decide(urge, 'kept');
  await home.sync(a);
  await importFile(b, await copyOf(a));

  await undo(b);
  expect(b.urge(urge).status).toBe('cooling');
  await home.sync(b, a);

  expect([a.urge(urge).status, b.urge(urge).status]).toEqual(['kept', 'kept']);
});

test('a copy’s settings arrive again after an Undo', async () => {
  const [first, second] = [await home.freeDevice(), await home.freeDevice()];
  await first.app.changeSettings({ currency: 'EUR' });
  await first.park();
  home.pass(1_000);
  await importFile(second, await copyOf(first));
  await undo(second);
  await second.launch();
  expect(second.state.settings.currency).toBe('USD');

  await importFile(second, await copyOf(first));

  expect(second.state.settings.currency).toBe('EUR');
});
