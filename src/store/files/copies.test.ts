import fc from 'fast-check';

import { CURRENCIES } from '../../../shared/currencies';
import { trackDevices } from '../../__fixtures__/devices';
import { aCategory, aDecidedUrge, aHistory, anUrge } from '../../__fixtures__/records';
import { DAY, HOUR, START } from '../../__fixtures__/testDevice';
import { standingOf } from '../../domain/categories/streaks';
import { urgesInCategories } from '../../domain/history/urgeIndex';
import { statusAt } from '../../domain/urges/urges';
import { confirm, copyOf, csvOf, importFile, open, undo, urgesOn } from './__fixtures__/importing';
import versionOne from './__fixtures__/copy-version-1.json';

const launchWith = trackDevices();

const streaksOn = ({ state }) =>
  state.categories.map((category) => [
    category.name,
    standingOf(category, urgesInCategories(state.urgeIndex, category.memberIds).purchaseTimes),
  ]);
const everythingOn = (device) => ({
  urges: urgesOn(device),
  totals: device.state.totals,
  streaks: streaksOn(device),
  settings: device.state.settings,
});

const AWKWARD = [
  '-50% coat',
  "'=1",
  '=A1',
  'Total',
  'a, "b"; c',
  'x\ny',
  '👨‍👩‍👧',
  '007',
  'Item',
  '1. Lamp',
  'a  b',
  'see https://a.example now',
];
const text = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc
    .string({ unit: 'grapheme', maxLength: 20 })
    .map((typed) => `a${typed}`.replace(/\r/g, '').trim())
);
const ago = fc.integer({ min: 0, max: 900 * DAY });
const histories = fc
  .record({
    currency: fc.constantFrom(...CURRENCIES),
    categories: fc.array(fc.record({ ago, bestStreakDays: fc.nat(400) }), { maxLength: 8 }),
    urges: fc.array(
      fc.record({
        name: text,
        note: fc.option(text),
        link: fc.option(fc.constant('https://shop.example/p?a=1,2&b="c"')),
        priceMinor: fc.integer({ min: 1, max: 10_000_000 }),
        currency: fc.constantFrom(...CURRENCIES),
        coolHours: fc.integer({ min: 24, max: 336 }),
        status: fc.constantFrom('cooling', 'ready', 'kept', 'bought'),
        ago: fc.oneof(ago, fc.integer({ min: 0, max: DAY })),
        category: fc.nat(9),
      }),
      { minLength: 1, maxLength: 25 }
    ),
  })
  .map(({ currency, ...made }) => {
    const categories = made.categories.map(({ ago, bestStreakDays }, at) =>
      aCategory(`-Kind ${at}`, START - ago, { bestStreakDays })
    );
    const urges = made.urges.map(({ ago, category, ...urge }) => {
      const details = { ...urge, categoryId: categories[category]?.id ?? null };
      return ['kept', 'bought'].includes(urge.status)
        ? aDecidedUrge(urge.status, START - ago, details)
        : anUrge(START - ago, details);
    });
    return { categories, urges, settings: { currency }, isPro: true };
  });
const forAnyHistory = (check) =>
  fc.assert(fc.asyncProperty(histories, check), { seed: 7, numRuns: 40 });

test('a copy opened on an empty device gives the same everything, and a second time changes nothing', () =>
  forAnyHistory(async (history) => {
    const [first, second] = [await launchWith(history), await launchWith()];
    const copy = await copyOf(first);
    await importFile(second, copy);
    await second.launch();
    expect(everythingOn(second)).toEqual(everythingOn(first));

    second.disk.log = [];
    expect((await importFile(second, copy)).plan.alreadyHere).toBe(history.urges.length);
    expect(second.disk.log).toEqual([]);
  }));

const asExported = (device) =>
  urgesOn(device).map((urge) => {
    const { id, name, priceMinor, currency, note, link, parkedAt, endsAt, decidedAt } = urge;
    const category = device.state.categoryByMember.get(urge.categoryId)?.name;
    return [
      id,
      name,
      priceMinor,
      currency,
      note,
      link,
      parkedAt,
      endsAt,
      decidedAt,
      category,
      statusAt(urge, START),
    ];
  });

test('CSV export and import keep every urge, and a second import adds none', () =>
  forAnyHistory(async (history) => {
    const [first, second] = [await launchWith(history), await launchWith({ isPro: true })];
    const csv = await csvOf(first);
    await importFile(second, csv);
    await importFile(second, csv);
    expect(asExported(second)).toEqual(asExported(first));
  }));

test('our export, saved again by a German spreadsheet, gives the same urges and doubles none', async () => {
  const urges = [
    anUrge(START - HOUR, { name: '-50% coat', link: null }),
    aDecidedUrge('kept', START - 40 * DAY, { name: 'Lampe', currency: 'EUR', link: null }),
  ];
  const [first, second] = [await launchWith({ urges, isPro: true }), await launchWith()];
  const german = (await csvOf(first))
    .replaceAll(',', ';')
    .replaceAll('89.99', '89,99')
    .replace(/(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d):00\.000Z/g, '$3.$2.$1 $4');
  for (const device of [first, second]) await importFile(device, german);
  expect(urgesOn(first)).toHaveLength(2);
  expect(asExported(second)).toEqual(asExported(first));
});

test('a copy in the first version of the format opens whole', async () => {
  const device = await launchWith();
  await importFile(device, JSON.stringify(versionOne, null, 2));
  expect(urgesOn(device)).toMatchObject(versionOne.urges);
  expect(device.state.totals.kept).toEqual({ EUR: 1499 });
  expect(device.state.settings).toMatchObject({ currency: 'EUR', themeId: 'sky' });
  expect(device.state.categories).toMatchObject([{ name: 'Coffee', bestStreakDays: 3 }]);
});

test('a copy is free, holds no Pro, and notes when it was saved', async () => {
  const [pro, free] = [
    await launchWith({ isPro: true, urges: [anUrge(START)] }),
    await launchWith(),
  ];
  await importFile(free, await copyOf(pro));
  expect(free.app.pro.store.getState().isPro).toBe(false);
  await copyOf(free);
  expect(free.files.shared.name).toMatch(/^impulse-spending-pause-2027-01-0[12]\.json$/);
  await free.launch();
  expect(free.app.safekeeping.store.getState().lastCopyAt).toBe(START);
});

test('a copy updates only older records, and Undo puts them back', async () => {
  const history = {
    urges: [anUrge(START - DAY, { name: 'A' }), anUrge(START - DAY, { name: 'B' })],
  };
  const [first, second] = [await launchWith(history), await launchWith(history)];
  for (const urge of history.urges) await first.app.urges.edit(urge, { note: 'in the copy' });
  second.now += HOUR;
  await second.app.urges.edit(history.urges[1], { note: 'newer here' });
  const notes = () => history.urges.map(({ id }) => second.state.urges.get(id).note);

  await importFile(second, await copyOf(first));
  expect(notes()).toEqual(['in the copy', 'newer here']);
  await undo(second);
  expect(notes()).toEqual([null, 'newer here']);
});

test('Import goes by the records as they are then, not as the preview found them', async () => {
  const urge = anUrge(START - 4 * DAY);
  const renamed = { ...urge, name: 'Boots', updatedAt: new Date(START - DAY).toISOString() };
  const device = await launchWith({ urges: [urge] });
  const { preview } = await open(device, await copyOf(await launchWith({ urges: [renamed] })));
  expect(preview.plan.updated.urges).toHaveLength(1);
  await device.app.urges.decide(urgesOn(device)[0], 'kept');
  await confirm(device);
  expect(urgesOn(device)).toMatchObject([{ name: 'Sneakers', status: 'kept' }]);
});

test('past the free limit a copy’s urges arrive uncategorised, unless the device has no category', async () => {
  const history = aHistory({ urges: 200, now: START, categories: 7 });
  const copy = await copyOf(await launchWith(history));
  const [empty, used] = [
    await launchWith(),
    await launchWith({ categories: [aCategory('Own', START)] }),
  ];
  await importFile(empty, copy);
  expect(empty.state.categories).toHaveLength(7);

  const { plan } = await importFile(used, copy);
  const past = history.categories.slice(4).map(({ id }) => id);
  expect(used.state.categories).toHaveLength(5);
  expect(plan.uncategorised).toBe(
    history.urges.filter((urge) => past.includes(urge.categoryId)).length
  );
});

test('Undo takes the import back, and spares what has changed since with its category', async () => {
  const history = aHistory({ urges: 60, now: START });
  const copy = await copyOf(await launchWith({ ...history, settings: { currency: 'PLN' } }));
  const device = await launchWith();
  await importFile(device, copy);
  const { undo: undoImport } = device.app.lastAction.store.getState().last;
  const changed = history.urges.findLast(({ categoryId }) => categoryId);
  await device.app.urges.edit(changed, { name: 'Mine now' });

  await undoImport();
  expect(urgesOn(device).map(({ name }) => name)).toEqual(['Mine now']);
  expect(device.state.categories.map(({ id }) => id)).toEqual([changed.categoryId]);
  expect(device.state.settings.currency).toBe('USD');
  // No deletion is left that a later sign-in would carry into the backup that the copy came from.
  expect(device.app.records.all()).toHaveLength(3);
});

test('stopping the app at any write of an import leaves all of it or none', async () => {
  const copy = await copyOf(await launchWith(aHistory({ urges: 300, now: START })));
  const counts = new Set();
  for (let stopAt = 0, wasStopped = true; wasStopped; stopAt += 1) {
    const device = await launchWith({ urges: [anUrge(START, { name: 'Mine' })] });
    await open(device, copy);
    let writes = 0;
    const stopped = new Promise((resolve) => {
      device.disk.fault = (operation) => {
        if (operation === 'read' || writes++ < stopAt) return;
        device.kill();
        resolve(true);
      };
    });
    wasStopped = await Promise.race([stopped, confirm(device).then(() => false)]);
    device.disk.fault = () => undefined;
    await device.launch();
    counts.add(`${urgesOn(device).length} urges, ${device.state.categories.length} categories`);
  }
  expect([...counts]).toEqual(['1 urges, 0 categories', '301 urges, 5 categories']);
});
