import fc from 'fast-check';

import { CURRENCIES, minorPerMajor, type Currency } from '../../../shared/currencies';
import { MAX_SHARED_LENGTH, URGE_NAME_LIMIT } from '../../../shared/limits';
import { isLink, shopOf } from '../../../shared/links';
import { fitsLimit } from '../../../shared/text';
import { toMajorText, type Money } from '../money/amounts';
import { choicesOf } from '../money/readings';
import { readPrice } from '../money/readPrice';
import { cleanLink } from './cleanLink';
import { splitShared, type SharedText } from './splitShared';

const written = (money: Money) => `${toMajorText(money)} ${money.currency}`;

function split(shared: string | SharedText, currency: Currency = 'USD') {
  const decimalMark = ['USD', 'CAD', 'GBP', 'CHF'].includes(currency) ? '.' : ',';
  const parts = typeof shared === 'string' ? { text: shared } : shared;
  const { price, choices, ...rest } = splitShared(parts, { currency, decimalMark });
  return { ...rest, price: price ? written(price) : choices.map(written) };
}

const NO_PRICE: string[] = [];

test('a pasted message gives a name, a price and a link without its campaign tag', () => {
  expect(
    split(
      'Look at this: Wool overshirt, dark green $79.00 https://shop.example/p/wool-overshirt?size=m&utm_source=app'
    )
  ).toEqual({
    name: 'Wool overshirt, dark green',
    price: '79.00 USD',
    link: 'https://shop.example/p/wool-overshirt?size=m',
  });
});

test.each([
  ['https://www.shop.example/en/oak-side-table-p-48213.html', 'Oak side table'],
  ['https://shop.example/Steel-Water-Bottle/dp/B07XK4M2QZ/ref=sr_1_3', 'Steel Water Bottle'],
  ['https://shop.example/de-de/p/stehlampe-messing-s49417613/', 'Stehlampe messing'],
  ['https://sklep.example/oferta/%C5%BC%C3%B3%C5%82ty-kubek-13579246801', 'Żółty kubek'],
  ['https://shop.example/listing/1234567890/linen-apron?click=1', 'Linen apron'],
  ['https://shop.example/collections/new-in/products/kettle', 'Kettle'],
  ['https://www.shop.example/en-gb/itm/123456789012', 'shop.example'],
  ['https://s.example/d/3xKq9Zp', 's.example'],
  ['https://shop.example/%E0%A4%A', 'shop.example'],
])('%s alone is named %j', (url, name) => {
  expect(split({ url })).toEqual({ name, price: NO_PRICE, link: url });
  expect(split(url)).toEqual({ name, price: NO_PRICE, link: url });
});

// Made up, each in the manner of a kind of shop in that country.
test.each<[Currency, string | SharedText, string, string]>([
  [
    'USD',
    {
      title: 'Bigstore.example: Cast iron skillet, 12" : Home',
      text: '$34.99',
      url: 'https://www.bigstore.example/dp/B0ABCDEF12',
    },
    'Cast iron skillet, 12" : Home',
    '34.99 USD',
  ],
  [
    'USD',
    'Check out what I found on Crafty! Linen apron for $42 https://crafty.example/l/1',
    'Linen apron',
    '42.00 USD',
  ],
  ['USD', 'Trail runner 90 $89 https://run.example/x', 'Trail runner 90', '89.00 USD'],
  ['USD', 'USB-C cable 6 ft, 2-pack - US $12.49', 'USB-C cable 6 ft, 2-pack', '12.49 USD'],
  [
    'CAD',
    'Tuque en laine – 34,99 $ | Plein Air https://pleinair.example/t',
    'Tuque en laine',
    '34.99 CAD',
  ],
  [
    'GBP',
    {
      title: 'Buy Stoneware mug | Highstreet',
      text: 'Now £12.50 (20% off)',
      url: 'https://highstreet.example/p/1',
    },
    'Buy Stoneware mug',
    '12.50 GBP',
  ],
  [
    'EUR',
    'Schau dir das an:\nStehlampe Messing\n129,00 € inkl. 19 % MwSt.\nhttps://möbel.example/l',
    'Stehlampe Messing',
    '129.00 EUR',
  ],
  [
    'EUR',
    'Casque sans fil, prix : 1\u202f299,99\u00a0€ https://boutique.example/c',
    'Casque sans fil',
    '1299.99 EUR',
  ],
  ['EUR', 'Cafetière italienne 24€99', 'Cafetière italienne', '24.99 EUR'],
  [
    'EUR',
    'Fietstas dubbel 46 l € 59,- bij www.fiets.example/tas.',
    'Fietstas dubbel 46 l',
    '59.00 EUR',
  ],
  [
    'EUR',
    '¡Mira esto! Sandalias de piel - 39,95 EUR https://moda.example/s',
    'Sandalias de piel',
    '39.95 EUR',
  ],
  ['EUR', 'Vino rosso 0,75 l €9,90', 'Vino rosso 0,75 l', '9.90 EUR'],
  [
    'CHF',
    'Wanderschuh Gr. 42, CHF 1’049.– https://berg.example/w',
    'Wanderschuh Gr. 42',
    '1049.00 CHF',
  ],
  ['SEK', 'Golvlampa, svart 499:- https://hem.example/g', 'Golvlampa, svart', '499.00 SEK'],
  ['NOK', 'Ullgenser kr 1 299,- https://tur.example/u', 'Ullgenser', '1299.00 NOK'],
  [
    'DKK',
    'Spisebordsstol i eg | 1.499,00 kr. | Bolig https://bolig.example/s',
    'Spisebordsstol i eg',
    '1499.00 DKK',
  ],
  ['ISK', 'Lopapeysa 24.990 kr.', 'Lopapeysa', '24990 ISK'],
  [
    'PLN',
    'Zobacz tę ofertę: Plecak miejski 20 l 149,99 zł https://aukcje.example/o',
    'Plecak miejski 20 l',
    '149.99 PLN',
  ],
  ['PLN', 'Wool coat 150 €', 'Wool coat', '150.00 EUR'],
  ['CZK', 'Kávovar - 4 990 Kč s DPH https://elektro.example/k', 'Kávovar', '4990.00 CZK'],
  ['HUF', 'Futócipő 24\u00a0990 Ft', 'Futócipő', '24990 HUF'],
  ['RON', 'Rucsac de munte 249,⁹⁹ Lei', 'Rucsac de munte', '249.99 RON'],
  ['BGN', 'Раница за лаптоп 79.90 лв. https://магазин.example/r', 'Раница за лаптоп', '79.90 BGN'],
  ['USD', 'Zelda: Tears of the Kingdom $59.99 $59.99', 'Zelda: Tears of the Kingdom', '59.99 USD'],
  ['USD', 'Oak side table: $120', 'Oak side table', '120.00 USD'],
  [
    'USD',
    'Oak side table: Natural $120 https://a.example/oak-side-table',
    'Oak side table: Natural',
    '120.00 USD',
  ],
  ['EUR', 'Ich habe das hier bei Basar gefunden: 12,34€ | USB-Hub', 'USB-Hub', '12.34 EUR'],
  ['USD', 'Check this out! $12 https://a.example/p/blue-mug', 'Blue mug', '12.00 USD'],
  ['EUR', 'Phone 15 - 799 €', 'Phone 15', '799.00 EUR'],
  ['USD', 'Check out this Merino cardigan - $128', 'Merino cardigan', '128.00 USD'],
  ['USD', 'Only $12.99! Blue mug', 'Blue mug', '12.99 USD'],
  ['PLN', 'Kurtka za 199 zł na Aukcjach', 'Kurtka', '199.00 PLN'],
  ['USD', 'Apocalypse Now $12', 'Apocalypse Now', '12.00 USD'],
  ['USD', 'Special Delivery $9', 'Special Delivery', '9.00 USD'],
  ['USD', 'Spare tyre $80 free shipping', 'Spare tyre', '80.00 USD'],
  ['USD', '$300 Off-White hoodie', 'Off-White hoodie', '300.00 USD'],
  ['USD', 'Lamp $30\nDelivery in two days', 'Lamp', '30.00 USD'],
  ['USD', 'Lamp\nFree delivery\n$30', 'Lamp', '30.00 USD'],
])('%s, text %#', (currency, shared, name, price) => {
  expect(split(shared, currency)).toMatchObject({ name, price });
});

test.each<[Currency, string, string, string[]]>([
  ['USD', 'Save $20 on the Compact Air Fryer', 'Compact Air Fryer', ['20.00 USD']],
  ['USD', 'Save up to $20! https://shop.example/p/air-fryer', 'Air fryer', ['20.00 USD']],
  ['USD', 'Get $15 off Wool runners', 'Wool runners', ['15.00 USD']],
  ['USD', '$20 off! Air fryer now $79.99', 'Air fryer', ['20.00 USD', '79.99 USD']],
  ['USD', 'Wool runners - free shipping over $50', 'Wool runners', ['50.00 USD']],
  ['USD', 'Phone 17 from $33.29/mo', 'Phone 17', ['33.29 USD']],
  ['EUR', 'Bis zu 20 € Rabatt auf Kopfhörer', 'Kopfhörer', ['20.00 EUR']],
  ['EUR', 'Casque, livraison offerte dès 49 €', 'Casque', ['49.00 EUR']],
  ['PLN', 'Oszczędź 50 zł na Ekspres do kawy', 'Ekspres do kawy', ['50.00 PLN']],
  ['PLN', 'Kurtka zimowa 50 zł taniej', 'Kurtka zimowa', ['50.00 PLN']],
])('in %s, the offer in %j is neither the price nor the name', (currency, text, name, price) => {
  expect(split(text, currency)).toMatchObject({ name, price });
});

test.each([
  'Monitor 27" 4K 144 Hz, 2-pack',
  'Euro 2024 shirt',
  'Garden hose 100 ft',
  'Camera 4K 60p',
  'Reading glasses +2.50',
  'Figure ¥5,000',
  '-50% coat',
  'Café™ m² ½ 👨‍👩‍👧',
])('all of %j is the name', (text) => {
  expect(split(text, 'GBP')).toEqual({ name: text, price: NO_PRICE, link: null });
});

test.each<[string, string, string[]]>([
  ['Sofa, was 899,00 € now 649,00 €', 'Sofa', ['899.00 EUR', '649.00 EUR']],
  ['Rug 80-120 €', 'Rug', ['80.00 EUR', '120.00 EUR']],
  ['Console 5 499,99 €', 'Console 5 499,99 €', ['5499.99 EUR', '499.99 EUR']],
  ['Flask €29 500 ml', 'Flask €29 500 ml', ['29500.00 EUR', '29.00 EUR']],
  ['Shoe Gr. 42 120 €', 'Shoe Gr. 42 120 €', ['42120.00 EUR', '120.00 EUR']],
  ['Book #3 15 €', 'Book #3 15 €', ['3.15 EUR', '15.00 EUR']],
  ['Lamp\n2\n29 €', 'Lamp', ['2.29 EUR', '29.00 EUR']],
  ['Lamp\n€199\n120', 'Lamp', ['199120.00 EUR', '199.00 EUR']],
  ['Lamp $40', 'Lamp', ['40.00 USD', '40.00 CAD']],
  ['Lamp 49,99', 'Lamp 49,99', ['49.99 EUR']],
])('%j offers its amounts and takes none', (text, name, price) => {
  expect(split(text, 'EUR')).toEqual({ name, price, link: null });
});

test.each([
  'javascript:alert(1)',
  "javascript:open('https://shop.example/x')",
  'JavaScript://shop.example/%0aalert(1)',
  'file:///home/me/www.shop.example/list.html',
  'data:text/html,https://shop.example',
  'https://shop.example@other.example/x',
  'https://shop.example\\@other.example/x',
  'https://',
])('%s is never a link', (address) => {
  expect([cleanLink(address), split(address).link, split({ url: address }).link]).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([
  ['HTTPS://Shop.Example/A?fbclid=1&gclid=2&UTM_Medium=x', 'https://shop.example/A'],
  [
    'https://shop.example/a?q=a+b%20c&msclkid=1&ref=7#tab',
    'https://shop.example/a?q=a+b%20c&ref=7#tab',
  ],
  [' shop.example/lamp\n', 'https://shop.example/lamp'],
])('the link %j is kept as %s', (typed, link) => {
  expect([cleanLink(typed), shopOf(link)]).toEqual([link, 'shop.example']);
});

test('a long name is cut at a word, and never inside an emoji', () => {
  expect(split(`${'Extra wide '.repeat(7)}bookshelf, oak`).name).toBe(
    'Extra wide '.repeat(7).trim()
  );
  expect(split('👨‍👩‍👧'.repeat(90)).name).toBe('👨‍👩‍👧'.repeat(80));
});

test('text and links past their limits are refused, and say so', () => {
  expect(split('x'.repeat(MAX_SHARED_LENGTH + 1))).toMatchObject({ name: '', problem: 'tooLong' });
  const link = (length: number) => 'https://shop.example/?q='.padEnd(length, 'x');
  expect(split(`Lamp $5 ${link(2_000)}&utm_source=a`).link).toBe(link(2_000));
  expect(split(`Lamp $5 ${link(2_001)}`)).toEqual({
    name: 'Lamp',
    price: '5.00 USD',
    link: null,
    problem: 'linkTooLong',
  });
});

describe('any text', () => {
  const piece = fc.oneof(
    fc.nat(1500).map(String),
    fc.constantFrom(
      ...".,' -:/%*()\n\u00a0$€£¥²👕\ud83d",
      '00',
      ',-',
      'kr',
      'zł',
      'Ft',
      'p',
      'x',
      'Lamp'
    ),
    fc.constantFrom(' ', 'https://shop.example/', 'javascript:', '?utm_a=', '%E0')
  );
  const format = fc.record({
    currency: fc.constantFrom(...CURRENCIES),
    decimalMark: fc.constantFrom('.', ','),
  });

  /** Its digits stand together in the text, from the start of a number to the end of one. */
  function isInText({ minor, currency }: Money, text: string) {
    const runs = text.match(/\d+/g) ?? [];
    return runs.some((_, from) =>
      runs.slice(from, from + 6).some((last, count) => {
        const all = Number(runs.slice(from, from + count + 1).join(''));
        const asWhole = all * minorPerMajor(currency);
        return [asWhole, asWhole / 10 ** last.length, all].includes(minor);
      })
    );
  }

  test('gives only amounts that it holds, a name that fits and a real link', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: piece, maxLength: 12 }),
        format,
        (text, { currency, decimalMark }) => {
          const { name, price, choices, link } = splitShared({ text }, { currency, decimalMark });
          const amounts = [
            ...choicesOf(readPrice(text, currency, decimalMark)),
            ...choices,
            ...(price ? [price] : []),
          ];
          expect(amounts.filter((amount) => !(amount.minor > 0 && isInText(amount, text)))).toEqual(
            []
          );
          expect(fitsLimit(name, URGE_NAME_LIMIT) && (link === null || isLink(link))).toBe(true);
        }
      ),
      { seed: 15, numRuns: 3_000 }
    );
  });

  // A pattern that backtracks would run into the test's time limit.
  test('is read to its end when one piece fills the size limit', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: piece, minLength: 1, maxLength: 3 }),
        format,
        (unit, priceFormat) => {
          const text = `Lamp ${unit.repeat(MAX_SHARED_LENGTH)}`.slice(0, MAX_SHARED_LENGTH);
          expect(splitShared({ text }, priceFormat).problem).not.toBe('tooLong');
        }
      ),
      { seed: 15, numRuns: 25 }
    );
  });
});
