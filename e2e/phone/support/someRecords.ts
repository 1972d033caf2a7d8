import { aCategory, aDecidedUrge, anUrge } from '../../../src/__fixtures__/records';
import { DAY, HOUR, NOW } from './journey';

export const clothes = aCategory('Clothes', NOW - 40 * DAY, { emoji: '👕' });
const coffee = aCategory('Coffee and pastries to go', NOW - 3 * DAY);
const inClothes = { categoryId: clothes.id };
export const ready = anUrge(NOW - 4 * DAY, {
  ...inClothes,
  name: 'Wool overshirt, dark green',
  note: 'I have two already.',
});
export const cooling = anUrge(NOW - HOUR, { name: 'Mechanical keyboard', priceMinor: 129_950 });
export const kept = aDecidedUrge('kept', NOW - HOUR, {
  ...inClothes,
  name: 'Lamp',
  priceMinor: 24_900,
});
export const bought = aDecidedUrge('bought', NOW - 9 * DAY, { ...inClothes, name: 'Scarf' });
const inEuros = aDecidedUrge('kept', NOW - 35 * DAY, { name: 'Hat', currency: 'EUR' });
export const contents = {
  categories: [clothes, coffee],
  urges: [ready, cooling, kept, bought, inEuros],
};
