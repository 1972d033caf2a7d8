import { trackDevices } from '../../__fixtures__/devices';
import { aCategory, aDecidedUrge } from '../../__fixtures__/records';
import { DAY, START } from '../../__fixtures__/testDevice';
import { urgesInCategories } from '../../domain/history/urgeIndex';
import { settingsInEffect } from '../../domain/tiers';

const launchWith = trackDevices();
const named = (...names) => names.map((name) => aCategory(name, START));
const add = (device, name) => device.app.categories.add({ name, emoji: '🎧' });

test.each([
  ['Coffee', 'coffee'],
  ['Café', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
  ['Eating out', 'eating\u00a0 out'],
])('%s and %s are the same name', async (existing, typed) => {
  const device = await launchWith({ categories: named(existing, 'Books') });
  const books = device.state.categories.find(({ name }) => name === 'Books');
  await expect(add(device, typed)).rejects.toThrow('duplicateName');
  await expect(device.app.categories.edit(books.id, { name: typed })).rejects.toThrow(
    'duplicateName'
  );
  await device.app.categories.edit(books.id, { name: 'BOOKS' });
  expect(device.state.categoryByMember.get(books.id).name).toBe('BOOKS');
});

test('two taps at once cannot make a sixth free category', async () => {
  const device = await launchWith({ categories: named('a', 'b', 'c', 'd') });
  const outcomes = await Promise.allSettled([add(device, 'e'), add(device, 'f')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(device.state.categories).toHaveLength(5);
});

test('records with one name are one category, and every change reaches all of them', async () => {
  const twins = [
    aCategory('Coffee', START - DAY),
    aCategory('coffee', START - 9 * DAY, { createdAt: '2027-01-01T00:00:00.000Z' }),
  ];
  const urges = twins.map(({ id }) => aDecidedUrge('kept', START, { categoryId: id }));
  const device = await launchWith({ categories: [...twins, ...named('a', 'b', 'c')], urges });
  const group = () => device.state.categoryByMember.get(twins[1].id);
  expect(group()).toMatchObject({ name: 'Coffee', cleanSince: twins[1].cleanSince });
  expect(urgesInCategories(device.state.urgeIndex, group().memberIds).tally.beaten).toBe(2);
  await add(device, 'a fifth');

  await device.app.categories.edit(twins[1].id, { name: 'Tea' });
  expect(group()).toMatchObject({ name: 'Tea', memberIds: twins.map(({ id }) => id) });
  await device.app.categories.remove(twins[0].id);
  expect(group()).toBeUndefined();
  expect(device.state.totals.beaten).toBe(2);
});

test('a start moved past a purchase keeps the best so far, and can be put back', async () => {
  const coffee = aCategory('Coffee', START - 50 * DAY);
  const device = await launchWith({
    categories: [coffee],
    urges: [aDecidedUrge('bought', START - 10 * DAY, { categoryId: coffee.id })],
  });
  const edit = async (changes) => {
    await device.app.categories.edit(coffee.id, changes);
    return device.state.categories[0].bestStreakDays;
  };
  expect(await edit({ cleanSince: START - 30 * DAY })).toBe(0);
  expect(await edit({ cleanSince: START - 3 * DAY })).toBe(20);
  expect(await edit({ cleanSince: START - 50 * DAY, bestStreakDays: 0 })).toBe(0);
  expect(device.state.categories[0].cleanSince).toBe(coffee.cleanSince);
  await expect(edit({ cleanSince: START + 1 })).rejects.toThrow('inFuture');
});

describe('Pro', () => {
  test.each(['cancelled', 'failed'] as const)(
    'a %s purchase leaves the app free',
    async (outcome) => {
      const { app, billing } = await launchWith();
      billing.simulateNext(outcome);
      expect(await app.pro.buy()).toBe(outcome);
      expect(await app.pro.restore()).toBe('nothingToRestore');
      expect(app.pro.store.getState().isPro).toBe(false);
    }
  );

  test('a free user is held to 72 hours and lime', async () => {
    const device = await launchWith();
    await expect(device.park({ coolHours: 48 })).rejects.toThrow('needsPro');
    await expect(device.app.changeSettings({ themeId: 'sky' })).rejects.toThrow('needsPro');
    await expect(device.app.changeSettings({ defaultCoolHours: 48 })).rejects.toThrow('needsPro');
  });

  test('a refund loses nothing, and the choices return with Pro', async () => {
    const device = await launchWith({ isPro: true, categories: named('a', 'b', 'c', 'd', 'e') });
    const { app } = device;
    const inEffect = () => settingsInEffect(device.state.settings, app.pro.store.getState().isPro);
    const sixth = await add(device, 'f');
    const urge = await device.park({ coolHours: 336 });
    await app.changeSettings({ themeId: 'sky', defaultCoolHours: 48 });

    await device.billing.refund();
    await app.pro.refresh();
    expect(inEffect()).toMatchObject({ themeId: 'lime', defaultCoolHours: 72 });
    await expect(add(device, 'g')).rejects.toThrow('needsPro');
    await app.categories.edit(sixth.id, { name: 'Sixth' });
    expect(await app.urges.edit(urge, { name: 'Boots', coolHours: 336 })).toMatchObject({
      endsAt: urge.endsAt,
    });
    expect(device.state.categories).toHaveLength(6);

    await app.pro.buy();
    expect(inEffect()).toMatchObject({ themeId: 'sky', defaultCoolHours: 48 });
  });
});
