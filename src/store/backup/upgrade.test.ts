import { VERSION_1_SAMPLES } from '../../services/storage/__fixtures__/disks';
import { ANNA } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';
import sample from './__fixtures__/version-1-backup.json';

let home: Household;
eachTestHasHousehold((household) => (home = household));

// The samples are what version 1.0 left on a device and in its backup. They must never be edited.
async function upgradedDevice(disk: Record<string, string> = sample.disk, receivedAt = sample.now) {
  home.pass(receivedAt - home.now);
  const device = await home.freeDevice();
  device.kill();
  device.disk.values = new Map(Object.entries(disk));
  for (const [name, value] of Object.entries(sample.secrets))
    device.secrets.values.set(name, value);
  for (const { kind, id, record } of sample.backup) {
    home.annas.put(...([kind, id, record] as Parameters<typeof home.annas.put>));
  }
  home.cloud.tokens.set('token-3', home.annas);
  device.goOffline();
  await device.launch();
  await settle();
  return device;
}

const byName = <Named extends { name: string }>(items: Iterable<Named>) =>
  Object.fromEntries([...items].map((item) => [item.name, item]));

test('the account, the queue and a notice are all there before any sync', async () => {
  const { backup } = await upgradedDevice();
  expect(backup).toMatchObject({
    account: { email: ANNA },
    waitingChanges: 5,
    notices: [],
    lostChanges: [{ name: 'Replaced', values: { status: 'kept' } }],
  });
});

test('each queued change reaches the backup, or is announced and can be put back', async () => {
  const device = await upgradedDevice();
  device.goOnline();
  await home.sync(device);
  expect(Object.keys(byName(device.backup.lostChanges)).sort()).toEqual([
    'Deleted there',
    'Older here',
    'Replaced',
  ]);

  for (const { id } of device.backup.lostChanges) await device.app.backup.putBack(id);
  await home.sync(device);

  expect(byName(home.annas.urges)).toEqual({
    Replaced: expect.objectContaining({ status: 'kept', note: 'From B' }),
    'Only here': expect.objectContaining({ note: 'From A' }),
    'Older here': expect.objectContaining({ note: 'From A' }),
    'Deleted there': expect.objectContaining({ status: 'kept' }),
    'New here': expect.anything(),
  });
  expect(device.backup).toMatchObject({ waitingChanges: 0, lostChanges: [] });
});

test('a queued wipe is still sent', async () => {
  const device = await upgradedDevice(
    VERSION_1_SAMPLES['Delete all data stopped midway'].values,
    home.now
  );
  device.goOnline();
  await home.sync(device);
  expect([home.annas.recordCount, device.backup.queuedWipe]).toEqual([0, null]);
});
