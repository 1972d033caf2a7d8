import { aCategory, anUrge } from '../../src/__fixtures__/records';
import { ROOT_KEY } from '../../src/services/storage/layout';
import { storageOf } from './runner/modules/asyncStorage';
import { notificationsOf } from './runner/notificationCentre';
import { DAY, expect, launchWith, linkTo, NOW, SETTINGS, test } from './support/journey';
import { locale, words } from './support/language';
import { contents } from './support/someRecords';

test.use({ locale });
const { categories, common, history, importing, park, pro, settings, storage } = words;

test('storage that cannot be opened, is full, or is from a newer version', async ({ phone }) => {
  const disk = storageOf(phone);
  await launchWith(phone, { urges: [anUrge(NOW - 4 * DAY)] });
  disk.isBroken = true;
  await phone.launch();
  await phone.lookAt(storage.unreadable, 'Could not be opened');
  disk.isBroken = false;
  await phone.tap(common.retry);

  disk.isFull = true;
  await phone.tap(words.decide.letGo);
  await phone.lookAt(storage.unsaved, 'Not saved yet');
  await phone.tap(words.home.park);
  await phone.lookAt(storage.unsaved, 'Not saved yet, in a form');

  phone.kill();
  disk.isFull = false;
  disk.values.set(ROOT_KEY, disk.values.get(ROOT_KEY)!.replace(/"version":\d+/g, '"version":99'));
  const stored = new Map(disk.values);
  await phone.launch();
  await phone.lookAt(storage.newerFormat, 'From a newer version');
  expect(disk.values).toEqual(stored);
});

test('what is missing, too long or not set', async ({ phone }) => {
  const centre = notificationsOf(phone);
  centre.isGranted = true;
  centre.schedule = () => {
    throw new Error('Failed to schedule the notification.');
  };
  const link = 'https://shop.example/sneakers';
  const urges = [...contents.urges, anUrge(NOW, { link })];
  await launchWith(phone, { ...contents, urges }, linkTo('category/missing'));
  await phone.lookAt(words.category.gone, 'A missing category');
  await phone.tap(common.back, words.home.history);
  await phone.paste(history.search, 'zebra');
  await phone.hideKeyboard();
  await phone.lookAt(history.noMatches, 'History, no matches');
  await phone.tap(common.back, SETTINGS);
  await phone.lookAt(settings.remindersFailed, 'Reminders could not be set');
  await phone.tap(words.backup.signIn);
  await phone.lookAt(pro.cameFor.backup, 'Pro, for backup');
  await phone.tap(pro.restore);
  await phone.lookAt(pro.outcome.nothingToRestore, 'Nothing to restore');
  await phone.tap(common.close);
  await phone.openLink(linkTo(`park?text=${'lamp+'.repeat(5000)}`));
  await phone.hideKeyboard();
  await phone.lookAt(park.shared.tooLong, 'A share that is too long');
  await phone.paste(park.link, link);
  await phone.hideKeyboard();
  await phone.lookAt(park.alreadyWaiting, 'Already on ice');
});

test('categories: one added, one twice, and more than are free', async ({ phone }) => {
  const { coffee } = categories.suggested;
  await phone.launch({ link: linkTo('categories') });
  await phone.tap(categories.addSuggestion.replace('{{name}}', coffee));
  await phone.lookAt(words.outcome.categoryAdded, 'A category was added');
  await phone.tap(categories.add);
  await phone.paste(park.name, coffee);
  await phone.tap(common.save);
  await phone.lookAt(words.refusal.duplicateName, 'A name that is taken');

  const six = [...'ABCDEF'].map((name) => aCategory(name, NOW - DAY));
  await launchWith(phone, { categories: six }, linkTo('categories'));
  await phone.lookAt(categories.overFreeLimit, 'More than are free');
});

test('the preview of a pasted table', async ({ phone }) => {
  const rows = [
    'Item,Cost,Status,Decided',
    'Coat,129,kept,03/02/2026',
    'Lamp,,,',
    'Rug,80,maybe,',
    'Mug,12,,',
  ];
  await phone.launch({ link: linkTo('import') });
  await phone.paste(importing.list, rows.join('\n').replaceAll(',', '\t'));
  await phone.tap(importing.preview);
  expect(phone.texts()).toContain(importing.wait.question);
  await phone.look('Import preview');
  await phone.tap({ role: 'button', name: importing.confirm });
  await phone.lookAt(importing.dates.first, 'A question is still open');
});
