import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PARK_LINK } from '../../shared/parkLink';
import { aCategory, anUrge } from '../__fixtures__/records';
import {
  byId,
  field,
  onFakeTimers,
  openAppWith,
  pause,
  reopenApp,
  tap,
  type,
} from '../__fixtures__/screens';
import { DAY, START } from '../__fixtures__/testDevice';

onFakeTimers();
beforeEach(() => jest.clearAllMocks());

const LINK = 'https://shop.example/p/wool-overshirt?size=m';
const MESSAGE = `Look at this: Wool overshirt, dark green $79.00 ${LINK}&utm_source=app`;
const FILLED = ['Wool overshirt, dark green', '79.00', LINK];

const form = () => ['Name', 'Price', 'Link'].map((label) => field(label).props.value);
const urgesOn = (device) => [...device.state.urges.values()];
const kept = (changes) =>
  anUrge(START - 20 * DAY, {
    status: 'kept',
    decidedAt: new Date(START - 10 * DAY).toISOString(),
    ...changes,
  });

async function openLink(query: string | Record<string, string>) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  await act(async () => listener({ url: `${PARK_LINK}?${new URLSearchParams(query)}` }));
  await pause();
}

async function openPark(contents?) {
  const device = await openAppWith(contents);
  await tap('Park an urge');
  return device;
}

test('a page that is shared again says that it is on ice, until it has been decided', async () => {
  const device = await openAppWith({ urges: [kept({ link: LINK })] });
  await openLink({ text: MESSAGE });
  expect(screen.queryByText(/^Already on ice/)).toBeNull();
  await tap('Save');
  await openLink({ url: `${LINK}&utm_source=mail` });
  expect(screen.getByText(`Already on ice: ${FILLED[0]} ($79.00).`)).toBeOnTheScreen();
  await type('Price', '79');
  await tap('Save');
  expect(urgesOn(device)).toHaveLength(3);
});

describe('pasting into Name', () => {
  test('fills the form, and only Save parks it', async () => {
    const device = await openPark();
    await type('Name', MESSAGE);
    expect([form(), urgesOn(device)]).toEqual([FILLED, []]);
    await tap('Save');
    expect(urgesOn(device)).toMatchObject([
      { name: FILLED[0], priceMinor: 7900, currency: 'USD', link: LINK },
    ]);
  });

  test('offers both of two amounts, and saves with neither until one is picked', async () => {
    const device = await openPark();
    await type('Name', 'Sofa, was 899,00 € now 649,00 €');
    await tap('Save');
    expect(byId('price-error')).toHaveTextContent('Pick the price, or type it.');
    expect(screen.getByRole('button', { name: '€899.00' })).toBeOnTheScreen();
    await tap('€649.00');
    await tap('Save');
    expect(urgesOn(device)).toMatchObject([{ name: 'Sofa', priceMinor: 64900, currency: 'EUR' }]);
  });

  test('leaves alone a name with numbers, and a price typed key by key', async () => {
    await openPark();
    await type('Name', 'Monitor 27" 4K 144 Hz, 2-pack');
    expect(form()).toEqual(['Monitor 27" 4K 144 Hz, 2-pack', '', '']);
    for (const text of ['', 'A', 'A $', 'A $5', 'A $50']) await type('Name', text);
    expect(form()).toEqual(['A $50', '', '']);
  });

  test('asks before it replaces a typed price', async () => {
    await openPark();
    await type('Price', '60');
    await type('Name', MESSAGE);
    await tap('Keep mine');
    expect(form()).toEqual([FILLED[0], '60', LINK]);
  });

  test('refuses text past the limit, and keeps the name', async () => {
    await openPark();
    await type('Name', 'Lamp');
    await type('Name', `Lamp${'x '.repeat(6_000)}`);
    expect(screen.getByText(/over 10,000 characters/)).toBeOnTheScreen();
    expect(form()[0]).toBe('Lamp');
  });
});

describe('a link to Park', () => {
  test('asks before it replaces a half-filled form, each time', async () => {
    await openPark();
    await type('Name', 'Kettle');
    await openLink({ text: MESSAGE });
    await tap('Keep mine');
    expect(form()).toEqual(['Kettle', '', '']);
    await openLink({ text: MESSAGE });
    await tap('Replace');
    expect(form()).toEqual(FILLED);
  });

  test('takes no script for a link, and survives repeated and empty parameters', async () => {
    const device = await openAppWith();
    await openLink('title=<b>Lamp</b>&text=$5&text=&url=javascript:alert(1)&again');
    expect([form(), urgesOn(device)]).toEqual([['<b>Lamp</b>', '5.00', ''], []]);
  });

  test('says that it left out a link past the limit', async () => {
    await openAppWith();
    await openLink({ title: 'Lamp', url: LINK.padEnd(2_001, 'x') });
    expect(screen.getByText(/link has over 2,000 characters/)).toBeOnTheScreen();
    expect(form()).toEqual(['Lamp', '', '']);
  });
});

describe('currencies', () => {
  test('150 € typed by someone who uses złoty is parked in euros, and kept apart', async () => {
    const device = await openPark({ settings: { currency: 'PLN' } });
    await type('Name', 'Coat');
    await type('Price', '150 €');
    expect(screen.getByRole('button', { name: 'Currency: Euro' })).toBeOnTheScreen();
    await tap('Save');
    await act(() => device.app.urges.decide(urgesOn(device)[0], 'kept'));
    await pause(3_000);
    expect(device.state.totals.kept).toEqual({ EUR: 15000 });
    expect(screen.getByText(/in other currencies/i)).toBeOnTheScreen();
  });

  test('a purchase made outside the app has its own', async () => {
    const device = await openAppWith({ categories: [aCategory('Coffee', START - DAY)] });
    await tap('Categories', 'tab');
    await tap(/^Coffee/);
    await tap('I bought something');
    await type('Price', '4,50 €');
    await tap('Save');
    expect(urgesOn(device)).toMatchObject([{ status: 'bought', priceMinor: 450, currency: 'EUR' }]);
  });

  test('a range or a shared sign is a question, answered in one tap', async () => {
    await openPark();
    await type('Price', '£5 – £9');
    await tap('£9.00');
    expect(byId('price-reading')).toHaveTextContent('Read as £9.00');
    await type('Price', '$4');
    expect(byId('price-reading')).toHaveTextContent('Read as $4.00');
    await type('Price', '49 kr');
    expect(byId('price-error')).toHaveTextContent(/More than one currency/);
    await tap('49.00 NOK');
    expect(byId('price-reading')).toHaveTextContent(/NOK\s49.00/);
  });

  test('the button overrules a typed sign, in Edit too', async () => {
    const device = await openAppWith({
      urges: [anUrge(START, { name: 'Coat', priceMinor: 4000 })],
    });
    await tap(/^Coat/);
    await tap('Edit');
    await type('Price', '4000.00 €');
    await tap('Currency: Euro');
    await tap(/^HUF/, 'radio');
    await tap('Save');
    expect(urgesOn(device)).toMatchObject([{ priceMinor: 4000, currency: 'HUF' }]);
  });
});

describe('an earlier urge', () => {
  const category = aCategory('Clothes', START - 30 * DAY);
  const shirt = kept({ name: FILLED[0], priceMinor: 7900, link: LINK, categoryId: category.id });

  test('is offered while typing, with what happened, and fills the form', async () => {
    const device = await openPark({
      urges: [shirt, kept({ name: 'Clover seeds' })],
      categories: [category],
    });
    await type('Name', 'over');
    expect(screen.getAllByRole('button', { name: /^Fill in/ })).toHaveLength(1);
    await tap(/^Fill in Wool overshirt.* Let go Dec 22, 2026/);
    expect(form()).toEqual(FILLED);
    await tap('Save');
    expect(device.state.urgeIndex.waiting).toMatchObject([{ categoryId: category.id }]);
  });

  test('is found by its shop, and can be parked again', async () => {
    const device = await openAppWith({
      urges: [shirt, kept({ name: 'Other' })],
      categories: [category],
    });
    await tap('History');
    await type('Search', 'shop.exa');
    await pause();
    expect(screen.getAllByTestId('history-row')).toHaveLength(1);
    await tap(/^Wool overshirt/);
    await tap('Park again');
    await tap('Save');
    expect(urgesOn(device).filter(({ link }) => link === LINK)).toMatchObject([
      shirt,
      { status: 'cooling', priceMinor: 7900, categoryId: category.id },
    ]);
  });
});

test('a cooling urge only names its shop, and buying a ready one offers to open it', async () => {
  const device = await openAppWith({
    urges: [anUrge(START - 3 * DAY + 60_000, { name: 'Coat', link: LINK })],
  });
  await tap(/^Coat.*shop\.example/);
  expect(screen.queryByText(/^Open at/)).toBeNull();
  device.now += 60_000;
  await pause();
  await tap(/^Buy it/);
  await tap('Open at shop.example');
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[LINK]]);
});

test('Link takes an address as people copy it, and refuses anything else', async () => {
  const device = await openPark();
  await type('Name', 'Lamp $5');
  await type('Link', 'file:///lamp.html');
  await tap('Save');
  expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
  await type('Link', ' shop.example/lamp?fbclid=1');
  await tap('Save');
  expect(urgesOn(device)).toMatchObject([{ link: 'https://shop.example/lamp' }]);
});

test('a starter category is made on Save, and only the chosen one', async () => {
  const device = await openPark();
  await type('Name', 'Latte $5');
  await tap('Clothes', 'radio');
  await tap('Coffee', 'radio');
  expect(device.state.categories).toEqual([]);
  await tap('Save');
  expect(device.state.categories).toMatchObject([
    { name: 'Coffee', id: urgesOn(device)[0].categoryId },
  ]);
});

describe('the draft', () => {
  const isStored = (device) => [...device.disk.values.values()].join().includes('Secret gift');

  test('is there after the app was closed, and a share asks before replacing it', async () => {
    const device = await openPark();
    await type('Name', 'Secret gift');
    await type('Price', '12,');
    await reopenApp(device);
    await openLink({ text: MESSAGE });
    await tap('Keep mine');
    expect(form()).toEqual(['Secret gift', '12,', '']);
  });

  test.each([
    ['Discard', () => tap('Cancel').then(() => tap('Discard'))],
    ['Start over', () => tap('Start over')],
    ['Save', () => type('Name', 'Lamp $5').then(() => tap('Save'))],
  ])('goes with %s', async (_way, leave) => {
    const device = await openPark();
    await type('Name', 'Secret gift');
    await reopenApp(device);
    await tap('Park an urge');
    expect(isStored(device)).toBe(true);
    await leave();
    expect([isStored(device), device.app.parkDraft.read()]).toEqual([false, null]);
  });

  test('goes with Delete all data', async () => {
    const device = await openPark();
    await type('Name', 'Secret gift');
    await reopenApp(device);
    expect(isStored(device)).toBe(true);
    await act(() => device.app.deleteAllData());
    expect(isStored(device)).toBe(false);
  });
});
