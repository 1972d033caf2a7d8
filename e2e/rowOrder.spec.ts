import { anUrge } from '../src/__fixtures__/records';
import { DAY, expect, NOW, test } from './support/app';

test('rows are in the page in the order shown, also after an undo', async ({ app }) => {
  const names = ['Sneakers', 'Lamp', 'Rug'];
  await app.open({ urges: names.map((name, index) => anUrge(NOW - 5 * DAY + index, { name })) });
  // Several times, as the list's update races with the countdowns and the total.
  for (let round = 0; round < 6; round += 1) {
    await app.tap('Let it go, Sneakers', 'Undo');
    await expect(app.id('urge-row')).toContainText(names);
  }
});
