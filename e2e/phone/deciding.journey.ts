import { expect, launchWith, linkTo, test } from './support/journey';
import { clothes, contents, cooling, kept } from './support/someRecords';

const BAR = { testID: 'undo-bar' };

test('each choice shows in the bar, and is undone from it', async ({ phone }) => {
  await launchWith(phone, contents);
  for (const [choice, words] of [
    ['Buy it', 'Bought Wool overshirt'],
    ['Wait again', 'Waiting again on Wool overshirt'],
  ]) {
    await phone.tap(choice);
    expect(phone.textOf(BAR)).toContain(words);
    await phone.look(`After ${choice}`);
    await phone.tap(/^Undo$/);
  }
  await phone.reach('Let it go');
});

test('the record is put right', async ({ phone }) => {
  await launchWith(phone, contents, linkTo(`urge/${cooling.id}`));
  await phone.tap('I already bought it');
  await phone.look('I already bought it');
  await phone.tap('Cancel', 'Back');

  await phone.openLink(linkTo(`urge/${kept.id}`));
  await phone.tap('Edit');
  await phone.hideKeyboard();
  await phone.look('Edit a decided urge');
  await phone.tap('Cancel', 'I bought it after all', 'Earlier', /^Jan 12/, 'Add a time');
  await phone.type('Time', '18:30');
  await phone.hideKeyboard();
  await phone.look('I bought it after all, on an earlier day');
  await phone.tap('Save');
  await phone.launch();
  expect(phone.textOf({ testID: 'kept-total' })).toBe('$0.00');
});

test('a day in the calendar, and a start picked by date', async ({ phone }) => {
  await launchWith(phone, contents, linkTo(`category/${clothes.id}`));
  await phone.tap(/^Jan 5,/);
  expect(phone.texts().join()).toContain('Scarf');
  await phone.look('A day with a purchase');
  await phone.tap('Close', 'Edit');
  await phone.hideKeyboard();
  await phone.tap('Pick a date');
  await phone.look('The start, by date');
});
