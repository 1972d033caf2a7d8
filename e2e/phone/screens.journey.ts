import { expect, launchWith, linkTo, test } from './support/journey';
import { bought, contents, cooling, kept, ready } from './support/someRecords';

test('with nothing stored', async ({ phone }) => {
  await phone.launch();
  await phone.tap('History');
  await phone.look('History');
  await phone.goBack();
  for (const tab of ['Categories', 'Progress']) {
    await phone.tap({ role: 'tab', name: tab });
    await phone.look(tab);
  }
  await phone.openLink(linkTo('urge/missing'));
  expect(phone.texts()).toContain('This urge is no longer here');
  await phone.look('A missing urge');
});

test('urges', async ({ phone }) => {
  await launchWith(phone, contents);
  await phone.look('Home');
  for (const [name, urge] of Object.entries({ ready, cooling, bought, kept })) {
    await phone.openLink(linkTo(`urge/${urge.id}`));
    expect(phone.texts()).toContain(urge.name);
    await phone.look(`Urge, ${name}`);
    await phone.goBack();
  }

  await phone.tap(/^Mechanical keyboard/, 'Edit');
  await phone.hideKeyboard();
  await phone.look('Edit urge');
  await phone.tap('Cancel', 'Delete');
  await phone.look('Delete the urge?');
  await phone.tap('Cancel', 'Back', 'History');
  await phone.look('History');
  await phone.type('Search', 'lamp');
  await phone.look('History, searching');
  expect(phone.texts()).toContain('Lamp');
  expect(phone.texts()).not.toContain('Scarf');
});

test('categories', async ({ phone }) => {
  await launchWith(phone, contents, linkTo('categories'));
  await phone.look('Categories');
  await phone.tap('Add category');
  await phone.look('New category, with the keyboard');
  await phone.tap('Save');
  await phone.hideKeyboard();
  await phone.look('New category, with no name');
  await phone.tap('Cancel', 'Clothes');
  await phone.look('Category');
  await phone.tap('I bought something');
  await phone.look('I bought something');
  await phone.tap('Cancel', 'Edit');
  await phone.hideKeyboard();
  await phone.look('Edit category');
  await phone.tap('Delete category');
  await phone.look('Delete the category?');
});

test('progress and settings', async ({ phone }) => {
  await launchWith(phone, contents, linkTo('progress'));
  await phone.look('Progress');
  await phone.tap({ role: 'tab', name: 'Settings' });
  await phone.look('Settings');
  await phone.tap('Language');
  await phone.look('Language');
  await phone.tap('Cancel', /^Currency/);
  await phone.look('Currency');
  await phone.tap('EUR', 'Get Pro');
  await phone.look('Pro');
  await phone.tap('Buy', /^Default cooling length/);
  await phone.pick('Days', '5 days');
  await phone.look('Default cooling length');
  await phone.tap('Save');
  expect(phone.controls().join()).toMatch(/Currency.*EUR.*Default cooling length.*5 days/);

  await phone.tap('Delete all data');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.look('Delete all data?');
  await phone.tap('Delete everything');
  await phone.launch();
  expect(phone.texts()).toContain('Nothing on ice. Park your next urge.');
});

test('a screen that has crashed', async ({ phone }) => {
  await launchWith(phone, contents);
  const { prototype } = phone.app.global.Intl.NumberFormat;
  const format = Object.getOwnPropertyDescriptor(prototype, 'format')!;
  Object.defineProperty(prototype, 'format', { get: () => undefined, configurable: true });
  await phone.openLink(linkTo(`urge/${kept.id}`));
  expect([...phone.faults].join()).toContain('TypeError');
  phone.faults.clear();
  Object.defineProperty(prototype, 'format', format);

  expect(phone.texts()).toContain('This screen stopped working');
  await phone.look('Crashed');
  await phone.tap('Retry');
  expect(phone.texts()).toContain(kept.name);
});
