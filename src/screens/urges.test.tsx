import { act, fireEvent, screen } from '@testing-library/react-native';

import { aCategory, aDecidedUrge, aHistory, anUrge } from '../__fixtures__/records';
import {
  byId,
  control,
  field,
  onFakeTimers,
  openAppWith,
  parkThroughForm,
  pause,
  tap,
  type,
} from '../__fixtures__/screens';
import { DAY, HOUR, ready, START } from '../__fixtures__/testDevice';

onFakeTimers();

describe('parking', () => {
  test('bad input gets a message at its field and keeps what was typed', async () => {
    const device = await openAppWith();
    await parkThroughForm('  ', '1,2,3');
    expect(screen.getByText('Give it a name.')).toBeOnTheScreen();
    expect(byId('price-error')).toHaveTextContent(/separators are out of place/);
    expect(field('Price')).toHaveDisplayValue('1,2,3');
    expect(device.state.urges.size).toBe(0);
  });

  test('a price that cannot be read says so on leaving the field', async () => {
    await openAppWith();
    await tap('Park an urge');
    await type('Price', '¥5');
    fireEvent(field('Price'), 'blur');
    await pause();
    expect(byId('price-error')).toHaveTextContent(/does not have that currency/);
    await type('Price', '5');
    expect(screen.getByText('Read as $5.00')).toBeOnTheScreen();
  });

  test('a double tap on Save parks one urge, without waiting for the permission prompt', async () => {
    const device = await openAppWith();
    device.notifier.answer = new Promise(() => undefined);
    await tap('Park an urge');
    await type('Name', 'Lamp');
    await type('Price', '12');
    fireEvent.press(control('Save'));
    await tap('Save');
    expect(device.state.urges.size).toBe(1);
    expect(device.notifier.prompts).toBe(1);
    expect(screen.getByText(/^On ice until/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Price')).toBeNull();
  });

  test('leaving with typed text asks first', async () => {
    await openAppWith();
    await tap('Park an urge');
    await type('Name', 'Lamp');
    await tap('Cancel');
    await tap('Keep editing');
    expect(field('Name')).toHaveDisplayValue('Lamp');
    await tap('Cancel');
    await tap('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('a category added on the spot is chosen, and the form keeps its text', async () => {
    await openAppWith();
    await tap('Park an urge');
    await type('Name', 'Lamp');
    await tap('Add category');
    await type('Name', 'Home things');
    await tap('Save');
    expect(field('Name')).toHaveDisplayValue('Lamp');
    expect(control('Home things', 'radio')).toBeChecked();
  });

  test('a name that looks like a template stays as it was typed', async () => {
    const name = '{{category}} $t(appName) $& <b>';
    await openAppWith({ urges: [ready({ name })] });
    await tap(`Let it go, ${name}`);
    expect(screen.getByText(`You let ${name} go.`)).toBeOnTheScreen();
  });
});

describe('waiting', () => {
  test('an urge turns ready while it is on screen, and nothing is written', async () => {
    const device = await openAppWith({ urges: [anUrge(START - 72 * HOUR + 2_000)] });
    expect(byId('countdown')).toHaveTextContent('00:00:02');
    device.now += 2_000;
    await pause();
    expect(control('Buy it, Sneakers')).toBeOnTheScreen();
    expect(device.disk.log).toEqual([]);
  });

  test('a timer that ends mid-edit keeps the edit and decides nothing', async () => {
    const urge = anUrge(START - 71 * HOUR, { currency: 'HUF', priceMinor: 4990 });
    const device = await openAppWith({ urges: [urge] });
    await tap(/^Sneakers/);
    await tap('Edit');
    await type('Note', 'Still unsure');
    device.now += 2 * HOUR;
    await pause();
    await tap('Save');
    expect(device.state.urges.get(urge.id)).toEqual({
      ...urge,
      note: 'Still unsure',
      updatedAt: expect.any(String),
    });
    expect(screen.getByText('You waited 3 days 1 hour')).toBeOnTheScreen();
  });

  test('an edit of an urge decided elsewhere is refused, and its text stays', async () => {
    const urge = ready();
    const device = await openAppWith({ urges: [urge] });
    await tap(/^Sneakers/);
    await tap('Edit');
    await type('Note', 'Still unsure');
    await act(() => device.app.urges.decide(urge, 'kept'));
    await tap('Save');
    expect(screen.getByText(/decided or deleted somewhere else/)).toBeOnTheScreen();
    expect(field('Note')).toHaveDisplayValue('Still unsure');
  });

  test('a tapped reminder opens its urge', async () => {
    const urge = ready({ note: 'I have two already' });
    const device = await openAppWith({ urges: [urge] });
    act(() =>
      device.notifier.tapListeners.forEach((listener) => listener({ id: urge.id, action: '' }))
    );
    await pause();
    expect(screen.getByText('I have two already')).toBeOnTheScreen();
  });
});

describe('deciding', () => {
  test('"Wait again" parks an urge anew', async () => {
    await openAppWith({ urges: [ready()] });
    await tap(/^Sneakers/);
    await tap('Wait again');
    expect(screen.getByText('3 days left')).toBeOnTheScreen();
    expect(control('Let it go now')).toBeOnTheScreen();
  });

  test('totals in other currencies stand apart, and their XP counts', async () => {
    await openAppWith({
      urges: [
        aDecidedUrge('kept', START),
        aDecidedUrge('kept', START, { currency: 'EUR', priceMinor: 6000 }),
      ],
    });
    expect(byId('kept-total')).toHaveTextContent('$89.99');
    expect(screen.getByText('€60.00')).toBeOnTheScreen();
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
  });

  test('History filters, searches, undoes for a day, and says what deleting changes', async () => {
    const urges = [
      aDecidedUrge('kept', START - DAY - 1_000, { name: 'Old coat' }),
      aDecidedUrge('bought', START - HOUR, { name: 'Lamp' }),
    ];
    const device = await openAppWith({ urges });
    await tap('History');
    expect(screen.queryByRole('button', { name: 'Undo, Old coat' })).toBeNull();
    await tap('Undo, Lamp');
    expect(device.state.urges.get(urges[1].id).status).toBe('ready');

    await tap('Bought', 'radio');
    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
    await tap('All', 'radio');
    await type('Search', 'COAT');
    await tap(/^Old coat/);
    await tap('Delete');
    expect(
      screen.getByText('$89.99 comes off your kept total, and 60 XP with it.')
    ).toBeOnTheScreen();
    await tap('Delete');
    expect(device.state.totals.kept).toEqual({});
  });

  test('with 10,000 urges, Home and History mount only what is in view', async () => {
    await openAppWith(aHistory({ urges: 10_000, waiting: 200, now: START }));
    expect(screen.getAllByTestId('urge-row').length).toBeLessThan(25);
    await tap('History');
    expect(screen.getAllByTestId('history-row').length).toBeLessThan(25);
  });
});

describe('trouble', () => {
  test('a full device says so until the change is saved', async () => {
    const device = await openAppWith({ categories: [aCategory('Coffee', START)] });
    const { totalBytes } = device.disk.limits;
    device.disk.limits.totalBytes = 0;
    await parkThroughForm('Lamp', '12');
    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
    device.disk.limits.totalBytes = totalBytes;
    await pause(5_000);
    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  test('a screen that crashes offers a way back', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const urge = aDecidedUrge('kept', START);
    const device = await openAppWith({ urges: [urge] });
    device.state.urges.get(urge.id).decidedAt = 'not a time';
    await tap('History');
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
    await tap('Go to Home');
    expect(byId('kept-total')).toHaveTextContent('$89.99');
    logged.mockRestore();
  });
});
