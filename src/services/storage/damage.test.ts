import { trackDevices } from '../../__fixtures__/devices';
import { aHistory } from '../../__fixtures__/records';
import { START } from '../../__fixtures__/testDevice';
import { tallyOf } from '../../domain/progress/tally';
import { dismissDamage, unseenDamage } from '../../store/records/damage';
import { damage, fill, keyOf, storedText } from './__fixtures__/disks';
import { liveUrges } from './entries';
import { packRoot, ROOT_KEY, unpackRoot } from './layout';

const launchWith = trackDevices();
const CONTENTS = { ...aHistory({ urges: 300, now: START }), settings: { currency: 'EUR' } };
const WHOLE_BUCKET = null;

const spoilRow = (text) => text.replace('"USD"', '"XXX"');
const launchDamaged = (name, change, prepare?) =>
  launchWith(CONTENTS, ({ disk }) => {
    damage(disk, name === 'root' ? ROOT_KEY : keyOf(disk, name), change);
    prepare?.(disk);
  });

describe.each([
  ['with room', () => undefined],
  ['on a full device', fill],
])('%s', (_device, prepare) => {
  test.each([
    ['a wrong currency', spoilRow, 1],
    ['one digit of a price', (text) => text.replace(/("priceMinor":\d*)99/, '$198'), 1],
    ['a lost line break', (text) => text.replace(/\n(?=[^\n]*$)/, ' '), 2],
    ['a cut-off end', (text) => text.split('\n').slice(0, -3).join('\n'), 3],
    ['a garbled header', (text) => `#${text}`, 0],
    ['noise', () => '\u0001noise', WHOLE_BUCKET],
    ['an empty value', () => '', WHOLE_BUCKET],
    ['a key that is gone', () => null, WHOLE_BUCKET],
  ])(
    '%s in a bucket costs only itself, and is announced under one name',
    async (_kind, change, lost) => {
      let rows;
      const countRows = (text) => ((rows = text.split('\n').length - 1), change(text));
      const device = await launchDamaged('urge/2', countRows, prepare);
      const { damage: names } = device.state.status;
      expect(names).toHaveLength(1);

      await device.launch();
      expect(device.state.totals.urges).toBe(300 - (lost ?? rows));
      expect(device.state.status).toMatchObject({ damage: names, unsaved: false });
      expect(unseenDamage(device.app.records)).toEqual(['urge']);
    }
  );

  test.each([
    ['its first version digit', (text) => text.replace(':2', ':7')],
    ['its second version digit', (text) => text.replace(':2,', ':7,')],
    ['a version digit that turns to 1', (text) => text.replace(':2', ':1')],
    ['a count', (text) => text.replace('"urge":', '"urge":9')],
    ['its key', () => null],
  ])('damage to the root, in %s, loses nothing and is announced', async (_part, change) => {
    const device = await launchDamaged('root', change, prepare);
    await device.launch();
    expect(device.state.totals).toEqual(tallyOf(CONTENTS.urges));
    expect(device.state.settings.currency).toBe('EUR');
    expect(unseenDamage(device.app.records)).toEqual(['other']);
  });

  test.each([
    ['settings', (text) => text.replace('EUR', 'EU')],
    ['settings', () => null],
    ['category', () => null],
  ])('the user is told that it was %s (%#)', async (kind, change) => {
    const device = await launchDamaged(`${kind}/0`, change, prepare);
    expect(unseenDamage(device.app.records)).toEqual([kind]);
  });
});

test('a repair keeps the damaged line, corrects the summary, and is done once', async () => {
  const device = await launchDamaged('urge/2', spoilRow);
  expect(storedText(device.disk)).toContain('XXX');
  device.kill();
  device.disk.log = [];
  const app = (device.app = device.build());
  await app.start();
  const { totals, isLoaded } = device.state;
  await app.records.whenLoaded();
  expect([isLoaded, totals]).toEqual([false, tallyOf(liveUrges(app.records.all()))]);
  expect(device.disk.log).toEqual([]);
});

test('a dismissed notice stays away, and returns for new damage to the same bucket', async () => {
  const device = await launchDamaged('urge/2', spoilRow);
  await dismissDamage(device.app.records);
  await device.launch();
  expect(unseenDamage(device.app.records)).toEqual([]);
  damage(device.disk, keyOf(device.disk, 'urge/2'), spoilRow);
  await device.launch();
  expect(unseenDamage(device.app.records)).toEqual(['urge']);
});

test('damaged bytes are not overwritten while there is no room to set them aside', async () => {
  const device = await launchDamaged('urge/0', spoilRow, fill);
  await device.app.urges.remove(device.state.urges.get(CONTENTS.urges[5].id));
  expect(device.disk.values.get(keyOf(device.disk, 'urge/0'))).toContain('"XXX"');
  expect(device.state.status.unsaved).toBe(true);
});

test('deleting an urge leaves none of its text, even in a line that was set aside', async () => {
  const [restored, neighbour] = ['Secret one', 'Secret two'].map((name, index) => ({
    ...CONTENTS.urges[index],
    name,
    currency: 'USD',
  }));
  const device = await launchWith({ urges: [restored, neighbour] }, ({ disk }) =>
    damage(disk, keyOf(disk, 'urge/0'), spoilRow)
  );
  await device.app.records.write([{ kind: 'urge', record: restored, queued: false }]);
  expect(storedText(device.disk).match(/Secret/g)).toHaveLength(3);
  for (const urge of [restored, neighbour]) await device.app.urges.remove(urge);
  expect(storedText(device.disk)).not.toContain('Secret');
});

test('a summary that other rules made is put right at the next launch', async () => {
  const withMoreXp = (text) => packRoot({ ...unpackRoot(text), summary: { xp: 1 } });
  const device = await launchDamaged('root', withMoreXp);
  expect(device.state.totals).toEqual(tallyOf(CONTENTS.urges));
  expect(unpackRoot(device.disk.values.get(ROOT_KEY)).summary.urges).toBeGreaterThan(200);
  expect(device.state.status.damage).toEqual([]);
});

test('deleting all data removes what was set aside and every word, but not Pro', async () => {
  const device = await launchDamaged('urge/2', spoilRow);
  await device.app.pro.buy();
  await device.app.deleteAllData();
  expect(storedText(device.disk)).not.toMatch(/XXX|Sneakers|Coffee/);
  await device.launch();
  expect(device.state).toMatchObject({
    totals: { urges: 0 },
    categories: [],
    status: { damage: [] },
  });
  expect(device.app.pro.store.getState().isPro).toBe(true);
});
