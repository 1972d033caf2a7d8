import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

test('a link reaches another device, and so does its removal', async () => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const link = 'https://möbel.example/lampe?farbe=grün';
  const urge = await a.park({ link });
  await home.sync(a, b);
  expect(b.urge(urge).link).toBe(link);

  await b.app.urges.edit(b.urge(urge), { link: null });
  await home.sync(b, a);
  expect(a.urge(urge).link).toBeNull();
});

test('a draft stays on its device, and goes when that device deletes all data', async () => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  await a.park();
  a.app.parkDraft.keep({ name: 'Secret gift' });
  await home.sync(a, b);
  expect([a.app.parkDraft.read(), b.app.parkDraft.read()]).toEqual([{ name: 'Secret gift' }, null]);

  await a.app.deleteAllData();
  await settle();
  expect([a.urgeNames, a.app.parkDraft.read()]).toEqual([[], null]);
});
