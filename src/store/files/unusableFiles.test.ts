import { MAX_RECORDS } from '../../../shared/limits';
import { trackDevices } from '../../__fixtures__/devices';
import { aHistory } from '../../__fixtures__/records';
import { START } from '../../__fixtures__/testDevice';
import { answer, confirm, copyOf, open } from './__fixtures__/importing';

const launchWith = trackDevices();
const aCopy = async () => copyOf(await launchWith(aHistory({ urges: 30, now: START })));
const LIST = 'Item;Price\nCafé grinder;35,50';

test.each([
  ['Windows-1252', 'list.csv', () => Buffer.from(LIST, 'latin1'), 'notUtf8'],
  ['UTF-16', 'list.txt', () => Buffer.from(`\uFEFF${LIST}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 with no mark', 'list.txt', () => Buffer.from('Item,Price\nMug,5', 'utf16le'), 'notUtf8'],
  [
    'a workbook',
    'list.XLSX',
    () => Buffer.from('504b0304140006000800000021009fe8', 'hex'),
    'workbook',
  ],
  ['a photo', 'IMG_1.jpg', () => Buffer.from('ffd8ffe000104a4649460001', 'hex'), 'notText'],
  ['an empty file', 'list.csv', () => ' \n,,\n', 'empty'],
  ['other JSON', 'data.json', () => '[{"name":"Lamp"}]', 'notACopy'],
  ['a copy with a line above it', 'a.json', async () => `My copy\n${await aCopy()}`, 'brokenCopy'],
  ['a cut-off copy', 'a.json', async () => (await aCopy()).slice(0, -40), 'brokenCopy'],
  ['a copy cut off at its start', 'a.json', async () => (await aCopy()).slice(0, 9), 'brokenCopy'],
  [
    'a newer copy',
    'a.json',
    async () => (await aCopy()).replace('"version":1', '"version":2'),
    'newerCopy',
  ],
  [
    'too many rows',
    'list.csv',
    () => `Item,Price\n${'Mug,5\n'.repeat(MAX_RECORDS + 1)}`,
    'tooManyRecords',
  ],
  ['too many lines', 'list.txt', () => 'Mug\n'.repeat(MAX_RECORDS + 1), 'tooManyRecords'],
  [
    'too many records',
    'a.json',
    async () => (await aCopy()).replace('"urges":[', `$&${'{},'.repeat(MAX_RECORDS)}`),
    'tooManyRecords',
  ],
])(
  '%s is refused with its cause, and nothing is written',
  async (_what, name, content, problem) => {
    const device = await launchWith({});
    expect(await open(device, await content(), name)).toMatchObject({ problem, preview: null });
    await confirm(device);
    expect(device.disk.log).toEqual([]);
  }
);

test('a 200 MB file is refused without being read', async () => {
  const file = { name: 'big.csv', size: 200_000_000, bytes: jest.fn() };
  const state = await answer(await launchWith(), (importer) => importer.read(file, '.'));
  expect(state.problem).toBe('tooLarge');
  expect(file.bytes).not.toHaveBeenCalled();
});

test('a list that does not fit beside what is here is refused whole', async () => {
  const device = await launchWith(aHistory({ urges: 30, now: START }));
  const { preview } = await open(device, `Item,Price\n${'Mug,5\n'.repeat(MAX_RECORDS - 34)}`);
  expect(preview.fits).toBe(false);
  await expect(confirm(device)).rejects.toThrow('recordLimit');
  expect(device.disk.log).toEqual([]);
});

test('a damaged record is named by its line, and the rest of the copy opens', async () => {
  const lines = (await aCopy()).split('\n');
  lines[11] = lines[11].replace(/"priceMinor":\d+/, '"priceMinor":-1');
  const { preview } = await open(await launchWith(), lines.join('\n'));
  expect(preview.contents.unreadable).toEqual([{ row: 12, cause: 'record', text: 'priceMinor' }]);
  expect(preview.plan.added.urges).toHaveLength(29);
});

test('a bad category, and a bad urge far into a copy, are named by their lines', async () => {
  const lines = (await copyOf(await launchWith(aHistory({ urges: 600, now: START })))).split('\n');
  lines[3] = lines[3].replace(/"name":"[^"]+"/, '"name":" "');
  lines[549] = lines[549].replace(/"coolHours":\d+/, '"coolHours":25');
  const { preview } = await open(await launchWith(), lines.join('\n'));
  expect(preview.contents.unreadable).toEqual([
    { row: 4, cause: 'record', text: 'name' },
    { row: 550, cause: 'record', text: 'endsAt' },
  ]);
  expect(preview.plan.added.urges).toHaveLength(599);
});

test('long reading shows its progress, and can be abandoned', async () => {
  const device = await launchWith();
  const shown = [];
  // A device on which every slice is slow.
  let elapsed = 0;
  const stopwatch = jest.spyOn(performance, 'now').mockImplementation(() => (elapsed += 1_000));
  device.app.files.importStore.subscribe(({ percentRead }) => {
    shown.push(percentRead);
    if (percentRead === 50) void answer(device, (importer) => importer.abandon());
  });
  const state = await open(device, `Item,Price\n${'Mug,5\n'.repeat(1_000)}`);
  stopwatch.mockRestore();
  expect(shown.filter(Boolean)).toEqual([25, 50]);
  expect(state).toEqual({ fileName: null, percentRead: null, problem: null, preview: null });
});
