import { parse } from 'papaparse';

import { trackDevices } from '../../__fixtures__/devices';
import { aCategory, aHistory, anUrge } from '../../__fixtures__/records';
import { DAY, START } from '../../__fixtures__/testDevice';

const launchWith = trackDevices();
let device;

async function exported(contents) {
  device = await launchWith({ isPro: true, ...contents });
  await device.app.files.exportCsv();
  return device.files.shared.text;
}

const rowsOf = (csv) => parse(csv, { header: true }).data;

test('the file is exactly the documented header and rows, with the status as of now', async () => {
  const category = aCategory('Clothes', START);
  const urge = anUrge(START - 4 * DAY, {
    name: 'Żółta kurtka ☕',
    categoryId: category.id,
    priceMinor: 120050,
  });
  expect(await exported({ urges: [urge], categories: [category] })).toBe(
    '\uFEFFid,name,price,currency,category,note,parkedAt,coolHours,endsAt,status,decidedAt\r\n' +
      `${urge.id},Żółta kurtka ☕,1200.50,USD,Clothes,,2026-12-28T12:00:00.000Z,72,2026-12-31T12:00:00.000Z,ready,`
  );
});

test('quotes, commas and line breaks stay in one field', async () => {
  const text = { name: '27" monitor, used', note: 'one\ntwo' };
  const csv = await exported({
    urges: [anUrge(START, { ...text, currency: 'HUF', priceMinor: 4990 })],
  });
  expect(csv).toContain(',"27"" monitor, used",4990,HUF,,"one\ntwo",');
  expect(rowsOf(csv)).toEqual([expect.objectContaining(text)]);
  expect(Object.keys(rowsOf(csv)[0])).toHaveLength(11);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2'])(
  '%j never becomes a formula',
  async (text) => {
    const category = aCategory(text, START);
    const csv = await exported({
      categories: [category],
      urges: [anUrge(START, { name: text, note: text, categoryId: category.id })],
    });
    expect(rowsOf(csv)[0]).toMatchObject({
      name: `'${text}`,
      note: `'${text}`,
      category: `'${text}`,
      price: '89.99',
    });
  }
);

test('a long history is exported whole, without deleted urges', async () => {
  const history = aHistory({ urges: 1_201, now: START });
  await exported(history);
  await device.app.urges.remove(history.urges[0]);
  await device.app.files.exportCsv();
  expect(
    rowsOf(device.files.shared.text)
      .map(({ id }) => id)
      .sort()
  ).toEqual(
    history.urges
      .slice(1)
      .map(({ id }) => id)
      .sort()
  );
});

test('a free user is refused, and deleting all data removes the exported file', async () => {
  await expect(exported({ isPro: false })).rejects.toThrow('needsPro');
  await exported({ urges: [anUrge(START)] });
  await device.app.deleteAllData();
  expect(device.files.shared).toBeNull();
});

test('a link follows the note in its cell, after one space', async () => {
  const link = 'https://shop.example/lamp?size=m,l';
  const urges = [anUrge(START, { note: 'For the hall', link }), anUrge(START + 1, { link })];
  expect(rowsOf(await exported({ urges })).map(({ note }) => note)).toEqual([
    `For the hall ${link}`,
    link,
  ]);
});
