import { aHistory } from '../../src/__fixtures__/records';
import { expect, launchWith, NOW, test } from './support/journey';

test('Progress and History, with a year of urges', async ({ phone }) => {
  await launchWith(phone, aHistory({ urges: 1_100, now: NOW, waiting: 0 }));
  await phone.tap({ testID: 'tab-progress' });
  await phone.look('Progress');
  await phone.tap('Earlier year');
  await phone.look('Progress, a whole year');
  await phone.reach(/^No category/);
  await phone.look('Progress, by category');

  await phone.tap(/^March 2026/);
  expect(phone.texts()).toContain('March 2026');
  await phone.look('History, on a month');
  await phone.tap('Jump to a month');
  await phone.look('Jump to a month');
  await phone.tap(/^August 2026/);
  expect(phone.texts()).toContain('August 2026');
});

test('Progress, with nothing yet', async ({ phone }) => {
  await phone.launch();
  await phone.tap({ testID: 'tab-progress' });
  await phone.look('Progress, empty');
});
