import { createHash } from 'node:crypto';

import { trackDevices } from '../../__fixtures__/devices';
import { unseenDamage } from '../../store/records/damage';
import { contentOf, damage, fill, storedText, VERSION_1_SAMPLES } from './__fixtures__/disks';
import version1 from './__fixtures__/version-1.json';
import version2 from './__fixtures__/version-2.json';
import { isDeletion } from './entries';

const launchWith = trackDevices();
const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const IN_USE = VERSION_1_SAMPLES['an action stopped midway'];

const upgrade = (values, prepare?) =>
  launchWith(undefined, ({ disk }) => {
    disk.values = new Map(Object.entries(values));
    prepare?.(disk);
  });

/** Of the fields that version 1.0 had. */
function digestOf(records) {
  const rows = records
    .all()
    .map(({ kind, queued, record: { decisionEnteredAt: _new, ...old } }) =>
      JSON.stringify([kind, queued, Object.entries(old).sort()])
    );
  return createHash('sha256').update(rows.sort().join('\n')).digest('hex');
}

// The samples are what each format left on a device. They must never be edited or made again.
test.each([
  [1, version1],
  [2, version2],
])('data stored in format %i opens whole', async (_format, sample) => {
  const device = await upgrade(sample);
  const { status, totals, settings, categories, urges } = device.state;
  expect(status).toEqual({ phase: 'open', unread: null, unsaved: false, damage: [] });
  expect(totals).toEqual({ urges: 3, beaten: 1, xp: 24, kept: { EUR: 1499 } });
  expect(settings).toEqual({
    currency: 'EUR',
    themeId: 'sky',
    defaultCoolHours: 48,
    notificationsOn: false,
    updatedAt: '2026-12-01T00:00:00.000Z',
  });
  expect(categories).toEqual([
    {
      id: id(1),
      memberIds: [id(1)],
      name: 'Café 👨‍👩‍👧‍👦',
      emoji: '☕',
      cleanSince: '2026-11-22T12:00:00.000Z',
      bestStreakDays: 3,
      createdAt: '2026-11-22T12:00:00.000Z',
    },
  ]);
  expect(urges.get(id(3))).toMatchObject({
    status: 'bought',
    decidedAt: '2026-12-22T12:00:00.000Z',
    categoryId: id(1),
    currency: 'HUF',
  });
  expect(urges.get(id(4))).toEqual({
    id: id(4),
    name: '27" monitor, used',
    priceMinor: 8999,
    currency: 'USD',
    categoryId: null,
    note: 'one\ntwo',
    parkedAt: '2026-12-31T12:00:00.000Z',
    coolHours: 72,
    endsAt: '2027-01-03T12:00:00.000Z',
    status: 'cooling',
    decidedAt: null,
    updatedAt: '2026-12-31T12:00:00.000Z',
    deleted: false,
  });
  expect([...device.app.records.queuedIds()].sort()).toEqual([id(1), id(4), id(5), 'settings']);
  expect(device.app.pro.store.getState().isPro).toBe(true);
});

test.each(['an action stopped midway', 'a change of account stopped midway'])(
  '%s opens as version 1.0 would have finished it, and is migrated once',
  async (name) => {
    const { values, opensAs } = VERSION_1_SAMPLES[name];
    const device = await upgrade(values);
    for (const launch of ['migrating', 'next']) {
      const { records } = device.app;
      expect({
        launch,
        totals: device.state.totals,
        queued: records.queuedIds().size,
        damage: records.status().damage,
        digest: digestOf(records),
      }).toEqual({ launch, ...opensAs, backup: undefined });
      expect(records.readDocument('backup')).toEqual(opensAs.backup);
      expect(unseenDamage(records)).toEqual([]);
      device.disk.log = [];
      await device.launch();
      expect(device.disk.log).toEqual([]);
    }
    const others = [...device.disk.values.keys()].filter((key) => !key.startsWith('buckets/'));
    expect(others.sort()).toEqual(['billing/unlocked', 'records/settings']);
  }
);

test('a stopped Delete all data is finished, and its wipe stays queued', async () => {
  const { values, opensAs } = VERSION_1_SAMPLES['Delete all data stopped midway'];
  const { app, disk } = await upgrade(values);
  expect(app.records.all().filter((entry) => !isDeletion(entry))).toMatchObject([
    { kind: 'settings' },
  ]);
  expect(app.records.readDocument('backup')).toEqual(opensAs.backup);
  expect(app.records.status().damage).toEqual([]);
  expect(storedText(disk)).not.toContain('Coffee');
});

test('a back-dated purchase keeps its 24 hours of Undo', async () => {
  const device = await upgrade(IN_USE.values);
  const bought = [...device.state.urges.values()].find(({ name }) => name === 'Back-dated');
  await device.app.urges.undo(bought);
  expect(device.state.urges.has(bought.id)).toBe(false);
});

test('set-aside copies keep what was unreadable, and no text of an urge deleted later', async () => {
  const [, row] = IN_USE.values['records/urge/1'].split('\n');
  const urgeId = JSON.parse(row)[2];
  expect(IN_USE.values['set-aside/records/urge/1/0']).toContain(urgeId);
  const device = await upgrade(IN_USE.values);
  await device.app.urges.remove(device.state.urges.get(urgeId));
  const lines = storedText(device.disk).split('\n');
  expect(lines.filter((line) => line.includes(urgeId))).toEqual([
    expect.stringContaining('"deleted":true'),
  ]);
  expect(lines.filter((line) => /U\?D|not a record/.test(line))).toHaveLength(2);
});

test('on a full device it opens whole and untouched, and migrates with the first change that fits', async () => {
  const device = await upgrade(IN_USE.values, (disk) => fill(disk, 30_000));
  expect(digestOf(device.app.records)).toBe(IN_USE.opensAs.digest);
  expect(device.state.status.unsaved).toBe(false);
  await device.park();
  expect(device.state.status.unsaved).toBe(true);
  expect(Object.fromEntries(device.disk.values)).toEqual(IN_USE.values);

  const shown = contentOf(device.app.records);
  fill(device.disk, 1_000_000);
  expect(await device.app.records.save()).toBe(true);
  await device.launch();
  expect(contentOf(device.app.records)).toBe(shown);
});

test.each([
  ['a bucket’s version digit', 'records/urge/2', (text) => text.replace(':1,', ':7,'), 0, 'urge'],
  [
    'the settings’ version digit',
    'records/settings',
    (text) => text.replace(':1,', ':7,'),
    0,
    'settings',
  ],
  ['a row', 'records/urge/2', (text) => text.replace('"USD"', '"XXX"'), 1, 'urge'],
  ['the settings’ key', 'records/settings', () => null, 0, 'settings'],
  ['the journal’s size', 'journal', (text) => text.padEnd(3_000_000), 0, 'other'],
])(
  'damage to %s lets the rest load, and is announced',
  async (_part, key, change, lost, subject) => {
    const device = await upgrade(IN_USE.values, (disk) => damage(disk, key, change));
    await device.launch();
    expect(device.state.totals.urges).toBe(IN_USE.opensAs.totals.urges - lost);
    expect(unseenDamage(device.app.records)).toEqual([subject]);
  }
);

test('version 1.0 finds a higher version where it looks for its settings', async () => {
  const { disk } = await upgrade(version1);
  expect(JSON.parse(disk.values.get('records/settings').split('\n')[0])).toEqual({ version: 2 });
});
