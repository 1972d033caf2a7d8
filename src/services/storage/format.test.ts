import { trackDevices } from '../../__fixtures__/devices';
import version1 from './__fixtures__/version-1.json';
import { NewerFormatError, pack, unpack } from './valueFormat';

const launchWith = trackDevices();
const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

// The sample is what version 1 left on a device. It must never be edited or made again.
test('data stored in version 1 opens whole, without a write', async () => {
  const device = await launchWith(
    undefined,
    ({ disk }) => (disk.values = new Map(Object.entries(version1)))
  );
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
  expect(device.disk.log).toEqual([]);
});

test('rows pass through each migration since the version that wrote them', () => {
  const migrations = [(row) => [...row, 'to 2'], (row) => [...row, 'to 3']];
  const inVersion = (version) => pack([['row']]).replace(/"version":\d+/, `"version":${version}`);
  expect(unpack(inVersion(1), migrations).rows).toEqual([['row', 'to 2', 'to 3']]);
  expect(unpack(inVersion(2), migrations).rows).toEqual([['row', 'to 3']]);
  expect(unpack(inVersion(3), migrations).rows).toEqual([['row']]);
  expect(() => unpack(inVersion(4), migrations)).toThrow(NewerFormatError);
});
