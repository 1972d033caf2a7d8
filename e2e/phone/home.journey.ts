import { aCategory, anUrge } from '../../src/__fixtures__/records';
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
