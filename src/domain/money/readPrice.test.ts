import fc from 'fast-check';

import { CURRENCIES, minorPerMajor, type Currency } from '../../../shared/currencies';
import { createFormats } from '../formats';
import { readPrice } from './readPrice';
import { currencyOfRegion } from './regionCurrency';

const LOCALES = [
  'en-US',
  'en-CA',
  'fr-CA',
  'en-GB',
  'de-DE',
  'de-AT',
  'de-CH',
  'fr-CH',
  'fr-FR',
  'it-IT',
  'es-ES',
  'pt-PT',
  'nl-NL',
  'sv-SE',
  'nb-NO',
  'da-DK',
  'fi-FI',
  'is-IS',
  'pl-PL',
  'cs-CZ',
  'hu-HU',
  'ro-RO',
  'bg-BG',
];

const formatsOf = (languageTag: string) =>
  createFormats({
    languageTag,
    decimalMark: (1.5).toLocaleString(languageTag)[1],
    weekStartsOn: 1,
  });

describe.each(['.', ','])('on a device whose decimal mark is "%s"', (mark) => {
  test.each<[Currency, string, number]>([
    ['EUR', '14,99', 1499],
    ['EUR', '14.99', 1499],
    ['USD', '19.99', 1999],
    ['USD', '89.9', 8990],
    ['USD', '.99', 99],
    ['USD', '$.99', 99],
    ['USD', '12.', 1200],
    ['USD', '007', 700],
    ['USD', '10000000', 1_000_000_000],
    ['USD', '1,234,567', 123_456_700],
    ['CHF', "1'234.56", 123456],
    ['CHF', 'CHF 1’234.56', 123456],
    ['CHF', 'Fr. 49.–', 4900],
    ['CHF', 'Fr.49.--', 4900],
    ['EUR', '1.234,56', 123456],
    ['EUR', '1 234,56', 123456],
    ['EUR', '1\u202f234,56\u00a0€', 123456],
    ['EUR', '1,234.56', 123456],
    ['EUR', '€ 49,-', 4900],
    ['EUR', '1.234,- €', 123400],
    ['EUR', '49,=', 4900],
    ['EUR', '14€99', 1499],
    ['EUR', '20 euros', 2000],
    ['USD', ' US $89.99\n', 8999],
    ['USD', '\u200e89.99 usd', 8999],
    ['USD', '８９．９９', 8999],
    ['CAD', '89,99 $ CA', 8999],
    ['CAD', 'C$89.99', 8999],
    ['GBP', '£5', 500],
    ['SEK', '499:-', 49900],
    ['SEK', '49:90 kr', 4990],
    ['DKK', 'kr.99', 9900],
    ['DKK', '1.299,00 kr.', 129900],
    ['PLN', '49,99 zł', 4999],
    ['CZK', '1 290,- Kč', 129000],
    ['RON', '49,99 Lei', 4999],
    ['BGN', '49,99 лв.', 4999],
    ['HUF', '4 990', 4990],
    ['HUF', '4.990 Ft', 4990],
    ['HUF', '4990,00', 4990],
    ['ISK', '4,990 kr.', 4990],
  ])('%s %j is %i minor units', (currency, typed, minor) => {
    expect(readPrice(typed, currency, mark)).toEqual({ minor });
  });

  test.each<[Currency, string, string]>([
    ['USD', '  ', 'required'],
    ['USD', '0', 'zero'],
    ['USD', '0,00', 'zero'],
    ['USD', '-5', 'negative'],
    ['USD', '−$5', 'negative'],
    ['USD', '1,2,3', 'grouping'],
    ['USD', '12 34', 'grouping'],
    ['USD', '1,23,456.00', 'grouping'],
    ['USD', '1e3', 'exponent'],
    ['USD', 'abc', 'notANumber'],
    ['USD', '5k', 'notANumber'],
    ['USD', '10-20', 'notANumber'],
    ['USD', '1½', 'notANumber'],
    ['USD', '12²', 'notANumber'],
    ['USD', '10000000.01', 'tooLarge'],
    ['USD', '1234.567', 'tooManyDecimals'],
    ['USD', '0.001', 'tooManyDecimals'],
    ['USD', '€5', 'otherCurrency'],
    ['USD', 'CA$5', 'otherCurrency'],
    ['HUF', '49,9', 'noDecimals'],
    ['HUF', '10000001', 'tooLarge'],
    ['USD', '9'.repeat(100_000), 'tooLong'],
  ])('case %#: %s is refused with its own cause', (currency, typed, problem) => {
    expect(readPrice(typed, currency, mark)).toEqual({ problem });
  });
});

test('the device decides what could be a thousand or a fraction', () => {
  expect(readPrice('1,234', 'USD', '.')).toEqual({ minor: 123400 });
  expect(readPrice('89.999', 'USD', '.')).toEqual({ problem: 'tooManyDecimals' });
  expect(readPrice('1.000', 'USD', '.')).toEqual({ problem: 'tooManyDecimals' });
  expect(readPrice('1.234', 'EUR', ',')).toEqual({ minor: 123400 });
  expect(readPrice('1,234', 'EUR', ',')).toEqual({ problem: 'tooManyDecimals' });
});

test('any amount, as the app shows it or offers it for editing, reads back unchanged', () => {
  const allFormats = LOCALES.map(formatsOf);
  const money = fc.constantFrom(...CURRENCIES).chain((currency) =>
    fc.record({
      currency: fc.constant(currency),
      minor: fc.integer({ min: 1, max: 1e7 * minorPerMajor(currency) }),
    })
  );
  fc.assert(
    fc.property(money, fc.constantFrom(...allFormats), (amount, formats) => {
      for (const text of [formats.priceText(amount), formats.money(amount)]) {
        expect([text, readPrice(text, amount.currency, formats.decimalMark)]).toEqual([
          text,
          { minor: amount.minor },
        ]);
      }
    }),
    { seed: 1, numRuns: 3_000 }
  );
});

test('any text gives a whole amount in range, or a cause', () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789.,' -:$€ekr"), maxLength: 12 });
  fc.assert(
    fc.property(text, (typed) => {
      const reading = readPrice(typed, 'EUR', ',');
      return (
        'problem' in reading ||
        (Number.isInteger(reading.minor) && reading.minor > 0 && reading.minor <= 1e9)
      );
    }),
    { seed: 2, numRuns: 5_000 }
  );
});

test('forints are shown without decimals, and the largest total to the cent', () => {
  expect(formatsOf('en-US').money({ minor: 4990, currency: 'HUF' })).toBe('HUF\u00a04,990');
  expect(formatsOf('en-US').money({ minor: 49_999_999_999_999, currency: 'USD' })).toBe(
    '$499,999,999,999.99'
  );
});

test.each([
  ['DE', 'EUR'],
  ['BG', 'EUR'],
  ['GB', 'GBP'],
  ['LI', 'CHF'],
  ['CA', 'CAD'],
  ['HU', 'HUF'],
  ['US', 'USD'],
  ['JP', 'USD'],
  [null, 'USD'],
])('region %s starts with %s', (region, currency) => {
  expect(currencyOfRegion(region)).toBe(currency);
});
