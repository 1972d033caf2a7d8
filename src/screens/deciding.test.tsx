import { screen, within } from '@testing-library/react-native';

import { aCategory, aDecidedUrge, anUrge } from '../__fixtures__/records';
import {
  byId,
  control,
  field,
  onFakeTimers,
  openAppWith,
  pause,
  reopenApp,
  tap,
  type,
} from '../__fixtures__/screens';
import { DAY, HOUR, ready, START, TestDevice } from '../__fixtures__/testDevice';

onFakeTimers();

const shows = (text) => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
const streakShown = () =>
  [byId('running-days'), byId('best-run')].map(({ props }) => props.children);
/** A time on the device's own clock, in June 2027. */
const june = (date, hour, minute = 0) => new Date(2027, 5, date, hour, minute).getTime();
const openAt = (now, contents) => openAppWith(contents, Object.assign(new TestDevice(), { now }));

describe('the bar at the foot', () => {
  test('after letting A go and waiting again on B, Undo makes B ready again', async () => {
    const [lamp, rug] = [ready({ name: 'Lamp' }), ready({ name: 'Rug' })];
    const { state } = await openAppWith({ urges: [lamp, rug] });
    await tap('Let it go, Lamp');
    await tap('Wait again, Rug');
    expect(byId('undo-bar')).toHaveTextContent(/Waiting again on Rug/);
    await tap('Undo');
    expect(control('Let it go, Rug')).toBeOnTheScreen();
    expect(state.urges.get(rug.id).parkedAt).toBe(rug.parkedAt);
    expect(state.urges.get(lamp.id).status).toBe('kept');
    expect(screen.queryByTestId('undo-bar')).toBeNull();
  });

  test('it names a bought urge that has a category', async () => {
    const clothes = aCategory('Clothes', START - 9 * DAY);
    await openAppWith({ categories: [clothes], urges: [ready({ categoryId: clothes.id })] });
    await tap('Buy it, Sneakers');
    expect(byId('undo-bar')).toHaveTextContent(/Bought Sneakers.*A new Clothes run has begun/);
  });

  test('a deletion leaves the urge’s screen, and can be undone from History', async () => {
    await openAppWith({ urges: [aDecidedUrge('kept', START - 9 * DAY)] });
    await tap('History');
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
    await tap(/^Sneakers/);
    await tap('Delete');
    await tap('Delete');
    shows('No decisions yet');
    expect(byId('undo-bar')).toHaveTextContent(/Deleted Sneakers/);
    await tap('Undo');
    expect(control(/^Sneakers, \$89.99, Kept/)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('shows the amount on ice and the note, and no line that says nothing', async () => {
    const inEuros = anUrge(START, { currency: 'EUR', priceMinor: 500 });
    await openAppWith({ urges: [ready({ note: 'I have two' }), anUrge(START), inEuros] });
    expect(byId('on-ice')).toHaveTextContent('$179.98 + €5.00 on ice');
    shows('I have two');
    expect(screen.queryByText(/Uncategorised|streak|Days clean/)).toBeNull();
  });

  test('gives four streaks and a count once there are more than five', async () => {
    const categories = [...'abcdefg'].map((name, index) =>
      aCategory(name, START - (9 - index) * DAY)
    );
    await openAppWith({ categories });
    expect(screen.getAllByTestId('home-streak')).toHaveLength(4);
    expect(control('d: 6 days clean')).toBeOnTheScreen();
    await tap('3 more categories');
    expect(control('Categories', 'tab')).toBeSelected();
  });

  test('after a long absence, one note has every milestone, the longest first', async () => {
    const categories = Object.entries({ Tea: 15, Books: 61, Shoes: 40 }).map(([name, days]) =>
      aCategory(name, START - days * DAY)
    );
    const boots = aDecidedUrge('bought', START - 2 * DAY, { categoryId: categories[2].id });
    const device = await openAppWith({ categories, urges: [boots] });
    expect(byId('milestone')).toHaveTextContent(/^Books reached 60 days clean/);
    shows('Also: Tea (14 days), Shoes (1 day)');
    await reopenApp(device);
    expect(screen.queryByTestId('milestone')).toBeNull();
  });

  test('marks each milestone once, and none from before the category was added', async () => {
    const books = aCategory('Books', START - 115 * DAY, {
      createdAt: new Date(START).toISOString(),
    });
    const coffee = aCategory('Coffee', START - 7 * DAY);
    const device = await openAppWith({
      categories: [coffee, books],
      urges: [ready({ categoryId: coffee.id })],
    });
    expect(byId('milestone')).toHaveTextContent('Coffee reached 7 days clean');
    await reopenApp(device);
    await tap('Buy it, Sneakers');
    await tap('Undo');
    expect(screen.queryByTestId('milestone')).toBeNull();

    device.now += 7 * DAY;
    await pause();
    expect(byId('milestone')).toHaveTextContent('Coffee reached 14 days clean');
    await tap('Dismiss');
    expect(screen.queryByTestId('milestone')).toBeNull();
  });
});

describe('a purchase recorded as Yesterday', () => {
  test('at 00:20, after 40 days clean at 10:00, leaves 0 days and a best of 40', async () => {
    await openAt(june(11, 0, 20), { categories: [aCategory('Coffee', june(10, 10) - 40 * DAY)] });
    await tap(/^Coffee: /);
    await tap('I bought something');
    await type('Price', '4');
    await tap('Yesterday', 'radio');
    shows('A new Coffee run starts, at 0 days clean.');
    await tap('Save');
    expect(streakShown()).toEqual(['0', '40 days']);
  });

  test.each(['Something else', 'Sneakers · $89.99'])(
    'ends the run of a category added that evening: %s',
    async (what) => {
      const coffee = aCategory('Coffee', june(10, 20));
      await openAt(june(11, 9), {
        categories: [coffee],
        urges: [anUrge(june(10, 21), { categoryId: coffee.id })],
      });
      await tap(/^Coffee: /);
      await tap('I bought something');
      await type('Price', '4');
      await tap(what, 'radio');
      await tap('Yesterday', 'radio');
      shows('A new Coffee run starts, at 0 days clean.');
      await tap('Save');
      shows('3 hours');
      shows('Jun 10, 2027 – Jun 10, 2027');
    }
  );

  test('a form left open over midnight keeps the day that was picked', async () => {
    const device = await openAt(june(10, 23, 59), { urges: [anUrge(june(10, 9))] });
    await tap(/^Sneakers/);
    await tap('I already bought it');
    device.now = june(11, 0, 1);
    await pause();
    expect(control('Yesterday', 'radio')).toBeChecked();
    await tap('Save');
    shows('Jun 10, 2027');
  });
});

describe('putting the record right', () => {
  test('an urge that waited again can have been bought before that, and shows its whole wait', async () => {
    const device = await openAt(june(8, 12), { urges: [anUrge(june(1, 12))] });
    await tap('Wait again, Sneakers');
    device.now = june(9, 12);
    await pause();
    await tap(/^Sneakers/);
    await tap('I already bought it');
    await tap('Earlier', 'radio');
    await tap('Jun 7, 2027', 'radio');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Bought' })).toBeOnTheScreen();
    shows('You waited 6 days 11 hours');
  });

  test('an urge let go early says when, and has no end of wait ahead', async () => {
    const urge = anUrge(june(1, 12), {
      status: 'kept',
      decidedAt: new Date(june(2, 9)).toISOString(),
    });
    await openAt(june(2, 12), { urges: [urge] });
    await tap('History');
    await tap(/^Sneakers/);
    shows('Let go on');
    shows(/^Jun 2, 2027, 9:00\sAM$/);
    expect(screen.queryByText(/^Wait end/)).toBeNull();
  });

  test('"I bought it after all" moves the total and the streak, and offers one Undo', async () => {
    const clothes = aCategory('Clothes', START - 40 * DAY);
    const urges = [aDecidedUrge('kept', START - 30 * DAY, { categoryId: clothes.id })];
    const device = await openAppWith({ categories: [clothes], urges });
    await tap('History');
    await tap(/^Sneakers/);
    await tap('I bought it after all');
    shows('$89.99 comes off your kept total, and 60 XP with it.');
    shows('A new Clothes run starts, at 0 days clean.');
    await tap('Save');
    expect(device.state.totals).toMatchObject({ xp: 0, kept: {} });
    await tap('Undo');
    expect(device.state.totals).toMatchObject({ xp: 60, kept: { USD: 8999 } });
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('"I did not buy it" mends a mis-tap that is noticed after a day', async () => {
    const device = await openAppWith({ urges: [aDecidedUrge('bought', START - 3 * DAY)] });
    await tap('History');
    await tap(/^Sneakers/);
    await tap('I did not buy it');
    expect(device.state.totals.kept).toEqual({ USD: 8999 });
  });

  test('editing a decided urge keeps its time unless its day is changed', async () => {
    const urge = aDecidedUrge('kept', june(5, 15));
    const device = await openAt(june(20, 12), { urges: [urge] });
    const decidedAt = () => Date.parse(device.state.urges.get(urge.id).decidedAt);
    await tap('History');
    await tap(/^Sneakers/);
    await tap('Edit');
    await type('Price', '8.99');
    await tap('Save');
    expect([decidedAt(), device.state.totals.kept]).toEqual([june(5, 15), { USD: 899 }]);

    await tap('Edit');
    await tap('Today', 'radio');
    await tap('Add a time');
    await type('Time', '6 pm');
    await tap('Save');
    shows('That is still to come. Choose now or earlier.');
    await tap('Yesterday', 'radio');
    await tap('Save');
    expect(decidedAt()).toBe(june(19, 18));
  });

  test('a day on the calendar shows what happened, and records a purchase on it', async () => {
    const coffee = aCategory('Coffee', june(1, 9));
    const urges = [aDecidedUrge('kept', june(12, 9), { categoryId: coffee.id, name: 'Grinder' })];
    await openAt(june(20, 12), { categories: [coffee], urges });
    await tap(/^Coffee: /);
    await tap('Jun 12, clean, 1 urge let go', 'radio');
    expect(within(control(/Grinder/)).getByText('$89.99')).toBeOnTheScreen();
    await tap('Record a purchase');
    await type('Price', '4');
    await tap('Save');
    expect(streakShown()).toEqual(['7', '11 days']);
    expect(control('Jun 12, 1 urge let go, 1 purchase', 'radio')).toBeOnTheScreen();
  });
});

describe('the category form', () => {
  async function openForm(now = START) {
    const device = await openAt(now, undefined);
    await tap('Categories', 'tab');
    await tap('Add category');
    return device;
  }

  test('takes a start on the calendar, and a best run so far', async () => {
    const device = await openForm(june(20, 12));
    await type('Name', 'Coffee');
    await tap('Pick a date');
    await tap('Jun 8, 2027', 'radio');
    await type('Best run so far', '90');
    await tap('Save');
    expect(control(/^Coffee, 12 days clean, best streak 90 days/)).toBeOnTheScreen();
    expect(Date.parse(device.state.categories[0].cleanSince)).toBe(june(8, 0));
  });

  test('fits the emoji to the name, and falls back on the earlier one', async () => {
    await openForm();
    await type('Name', 'Clothes');
    expect(control('👕', 'radio')).toBeChecked();
    await tap('🍫', 'radio');
    await type('Name', 'Books');
    await type('Or use any emoji', '🦊');
    expect(control('🍫', 'radio')).not.toBeChecked();
    await type('Or use any emoji', '');
    expect(control('🍫', 'radio')).toBeChecked();
  });

  test.each(['\u200b', ' \u2060\u3164 '])(
    'refuses the invisible name %j, as a purchase does',
    async (name) => {
      await openForm();
      await type('Name', name);
      await tap('Save');
      shows('Give it a name.');
      await type('Name', 'Coffee');
      await tap('Save');
      await tap(/^Coffee/);
      await tap('I bought something');
      await type('Name', name);
      await type('Price', '4');
      await tap('Save');
      shows('Give it a name.');
    }
  );

  test('a suggestion is given its start straight away, and a blank is asked about', async () => {
    await openAppWith();
    await tap('Categories', 'tab');
    await tap('Add Coffee');
    await tap('Already clean? Set the start');
    await type('Days since you started', '');
    await tap('Save');
    shows(/^Enter a whole number of days/);
    expect(field('Days since you started')).toHaveDisplayValue('');
    await type('Days since you started', '12');
    await tap('Save');
    expect(byId('streak-days')).toHaveTextContent('12');
  });

  test('says that moving the start past a purchase keeps the best', async () => {
    const coffee = aCategory('Coffee', START - 50 * DAY);
    const urges = [aDecidedUrge('bought', START - 10 * DAY, { categoryId: coffee.id })];
    await openAppWith({ categories: [coffee], urges });
    await tap(/^Coffee: /);
    await tap('Edit');
    await type('Days since you started', '3');
    shows(/leaves you 3 days clean. Your best so far, 40 days, is kept.$/);
    await tap('Save');
    expect(streakShown()).toEqual(['3', '40 days']);
  });

  test.each([
    ['Coffee', /best streak in Progress goes from 40 to 12 days/],
    ['Books', /^Its streak goes. Its urges/],
  ])('deleting %s says what happens to the best streak', async (name, body) => {
    await openAppWith({
      categories: [
        aCategory('Coffee', START - 40 * DAY - HOUR),
        aCategory('Books', START - 12 * DAY),
      ],
    });
    await tap(new RegExp(`^${name}`));
    await tap('Edit');
    await tap('Delete category');
    shows(body);
  });
});
