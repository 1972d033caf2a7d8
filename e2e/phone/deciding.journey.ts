import { aCategory, aDecidedUrge, anUrge } from '../../src/__fixtures__/records';
import { DAY, expect, launchWith, NOW, test } from './support/journey';

const categories = (
  [
    ['Gadgets', '🎧', 225],
    ['Clothes', '👕', 40],
    ['Takeaway', '🥡', 12],
    ['Coffee', '☕', 7],
    ['Books', '📚', 0],
  ] as const
).map(([name, emoji, days], index) =>
  aCategory(name, NOW - days * DAY, { emoji, createdAt: new Date(NOW - DAY + index).toISOString() })
);
const inClothes = { categoryId: categories[1].id };
const ready = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    anUrge(NOW - 5 * DAY + index, {
      ...(index % 2 === 0 && { ...inClothes, note: 'I have two already.' }),
      name: index === 0 ? 'Wool overshirt' : `Lamp ${index}`,
      priceMinor: 129_950,
    })
  );

test('Home with none, one and twelve ready urges', async ({ phone }) => {
  for (const count of [0, 1, 12]) {
    phone.kill();
    await launchWith(phone, { categories, urges: ready(count) });
    await phone.look(`Home, ${count} ready`);
  }
  await phone.tap('Let it go, Wool overshirt');
  await phone.look('Let go');
  await phone.tap('Wait again, Lamp 1');
  await phone.look('Waiting again');
  await phone.tap('Undo');
  await phone.look('Undone');
  expect(phone.textOf({ testID: 'kept-total' })).toBe('$1,299.50');
});

test('a late entry, and second thoughts', async ({ phone }) => {
  const kept = aDecidedUrge('kept', NOW - 3 * DAY, { ...inClothes, name: 'Scarf' });
  await launchWith(phone, { categories, urges: [...ready(1), kept] });
  await phone.tap(/^Wool overshirt/, 'I already bought it', 'Earlier');
  await phone.look('I already bought it');
  await phone.tap('Add a time');
  await phone.type('Time', '9:15 am');
  await phone.look('With a time');
  await phone.tap('Save');
  await phone.look('Bought');
  await phone.tap('Back', 'History', /^Scarf/, 'Edit');
  await phone.look('Edit a kept urge');
  await phone.tap('Cancel', 'I bought it after all');
  await phone.look('I bought it after all');
  await phone.tap('Save');
  await phone.launch();
  expect(phone.textOf({ testID: 'kept-total' })).toBe('$0.00');
});

test('a category’s calendar and start', async ({ phone }) => {
  await launchWith(phone, { categories: categories.slice(1, 3) });
  await phone.tap(/^Clothes/);
  await phone.look('Category');
  await phone.tap(/, today, /);
  await phone.look('A day');
  await phone.tap('Record a purchase');
  await phone.type('Price', '20');
  await phone.tap('Save');
  expect(phone.textOf({ testID: 'running-days' })).toBe('0');
  await phone.tap('Undo', 'Edit', 'Pick a date');
  await phone.look('Its start');
  await phone.tap('Cancel', 'Back', { role: 'tab', name: 'Categories' }, 'Add Books');
  await phone.look('A suggestion, added');
});
