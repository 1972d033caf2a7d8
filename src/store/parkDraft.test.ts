import { eachTestHasHousehold, settle, type Household } from './backup/__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function typeOn(device, name: string) {
  home.pass(1_000);
  device.app.parkDraft.keep({ name });
  await settle();
  home.pass(1_000);
}

test.each([
  ['a wipe', (device) => device.sync()],
  ['a wipe and then a deleted account', (device) => device.app.backup.deleteAccount()],
])('%s on another device takes the draft off this one', async (_, finish) => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  await home.sync(a, b);
  await typeOn(b, 'Engagement ring');
  await a.app.deleteAllData();
  await finish(a);

  await home.sync(b);

  expect(b.app.parkDraft.read()).toBeNull();
  expect([...b.disk.values.values()].join()).not.toContain('Engagement ring');
});

test('a draft stays if it is newer than the wipe, or its device joins afterwards', async () => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const joining = await home.proDevice();
  await home.sync(a, b);
  await typeOn(joining, 'Rug');
  await a.app.deleteAllData();
  await typeOn(b, 'Lamp');

  await home.sync(a, b);
  await joining.signIn();
  await home.sync(joining);

  expect([b, joining].map(({ app }) => app.parkDraft.read())).toEqual([
    { name: 'Lamp' },
    { name: 'Rug' },
  ]);
});
