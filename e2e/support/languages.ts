import { aCategory, aDecidedUrge, anUrge } from '../../src/__fixtures__/records';
import { LANGUAGE_CODES } from '../../src/i18n/languages';
import type * as english from '../../src/i18n/locales/en';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

export type Words = typeof english.app;

/** Each language with a device that is set to it, such as `sv-SE`. */
export const DEVICE_LANGUAGES = LANGUAGE_CODES.map((language) => ({
  language,
  locale: `${language}-${new Intl.Locale(language).maximize().region}`,
}));

/** What the journeys need of a browser or a phone. */
export interface User {
  tap(name: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Checks that nothing on the screen is cut off or split. */
  look(name: string): Promise<void>;
  /** Opens a screen by its address, does the steps, and comes away. */
  visit(path: string, steps: () => Promise<void>): Promise<void>;
  wait(milliseconds: number): Promise<void>;
  expectText(testID: string, pattern: RegExp): Promise<void>;
}

export async function parkAndLetGo(user: User, words: Words) {
  await user.look('Home, empty');
  await user.tap(words.home.park);
  await user.tap(words.common.save);
  await user.look('Park, with nothing typed');
  await user.type(words.park.name, 'Sneakers');
  await user.type(words.park.price, '89');
  await user.tap(words.common.save);
  await user.expectText('countdown', /^7[12]:/);
  await user.look('Home, cooling');
  await user.wait(3 * DAY + HOUR);
  await user.look('Home, ready');
  await user.tap(words.decide.letGo);
  await user.expectText('kept-total', /^\D*89[.,]00/);
  await user.look('Let go');

  await user.visit('categories/new', async () => {
    await user.type(words.park.name, words.categories.suggested.coffee);
    await user.type(words.categoryForm.daysClean, words.time.days_other.replace('{{count}}', '22'));
    await user.look('New category');
    await user.tap(words.common.save);
  });
  await user.visit('categories', () => user.expectText('streak-days', /^22$/));

  await user.visit('settings', async () => {
    await user.tap(words.settings.deleteAll);
    await user.type(
      words.deleteAll.label.replace('{{word}}', words.deleteAll.word),
      words.deleteAll.word
    );
    await user.look('Delete all data?');
    await user.tap(words.deleteAll.confirm);
    await user.expectText('kept-total', /^\D*0[.,]00/);
  });
}

type Screen = [name: string, path: string, opensDialog?: string];

/** Records that fill every screen, and the addresses of those screens. */
export function manyScreens(now: number, words: Words) {
  const clothes = aCategory(words.categories.suggested.clothes, now - 40 * DAY, { emoji: '👕' });
  const inClothes = { categoryId: clothes.id };
  const ready = anUrge(now - 4 * DAY, { ...inClothes, note: 'XL' });
  const cooling = anUrge(now - HOUR, { name: 'Kindle', priceMinor: 129_950 });
  const kept = aDecidedUrge('kept', now - HOUR, { ...inClothes, name: 'Jeans' });
  const bought = aDecidedUrge('bought', now - 9 * DAY, { ...inClothes, name: 'Poncho' });
  const abroad = aDecidedUrge('kept', now - 35 * DAY, { name: 'Lego', currency: 'EUR' });
  const screens: Screen[] = [
    ['Home', ''],
    ['Categories', 'categories'],
    ['Progress', 'progress'],
    ['Settings', 'settings'],
    ['Language', 'settings', words.settings.language],
    ['History', 'history'],
    ['Urge, ready', `urge/${ready.id}`],
    ['Urge, cooling', `urge/${cooling.id}`],
    ['Urge, kept', `urge/${kept.id}`],
    ['Delete the urge?', `urge/${kept.id}`, words.common.delete],
    ['Edit urge', `urge/${cooling.id}/edit`],
    ['Bought after all', `urge/${kept.id}/bought`],
    ['Category', `category/${clothes.id}`],
    ['Edit category', `category/${clothes.id}/edit`],
    ['I bought something', `category/${clothes.id}/bought`],
    ['Import', 'import'],
    ['Pro', 'pro'],
  ];
  const contents = { categories: [clothes], urges: [ready, cooling, kept, bought, abroad] };
  return { contents, screens };
}

export async function lookAtEach(user: User, screens: Screen[], words: Words) {
  for (const [name, path, opensDialog] of screens) {
    await user.visit(path, async () => {
      if (opensDialog) await user.tap(opensDialog);
      await user.look(name);
      if (opensDialog) await user.tap(words.common.cancel);
    });
  }
}
