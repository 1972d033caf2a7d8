import fc from 'fast-check';

import { CURRENCIES, minorPerMajor, type Currency } from '../../../shared/currencies';
import { createFormats } from '../formats';
import { toMajorText } from './amounts';
import { choicesOf } from './readings';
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
    ['EUR', '24,90 € *', 2490],
    ['USD', 'Price: $18.50', 1850],
    ['EUR', 'ab 12 € inkl. MwSt.', 1200],
    ['GBP', '£9.00/each', 900],
    ['USD', '$14. 50', 1450],
    ['EUR', '٤٩٫٩٩', 4999],
    ['EUR', '۴۹', 4900],
    ['EUR', '४९.९९', 4999],
    ['EUR', '𝟒𝟗', 4900],
    ['GBP', '99p', 99],
    ['USD', '5¢', 5],
    ['GBP', '£1.99p', 199],
    ['EUR', '19,90 € inkl. 19 % MwSt., zzgl. Versand', 1990],
    ['CHF', 'CHF 89.90 inkl. 8.1% MWST', 8990],
    ['EUR', '-20% 39,99 €', 3999],
    ['EUR', '24,90 €¹', 2490],
    ['EUR', '24,90 € (1)', 2490],
    ['EUR', 'À partir de 1 299,00 € TTC', 129900],
    ['EUR', 'Prezzo: €. 12,50', 1250],
    ['EUR', '14 €99', 1499],
    ['EUR', '14,⁹⁹ €', 1499],
    ['EUR', '14 ,\n   50 €', 1450],
    ['EUR', '9,99 € / 0,75 l', 999],
    ['EUR', 'Preis19,99€inkl.', 1999],
    ['EUR', '19,99 € 19,99 €', 1999],
    ['EUR', 'Hinta: 18,50', 1850],
    ['USD', '$19.99$19.99', 1999],
    ['USD', '$ 1, 299.00', 129900],
    ['USD', '$\n14\n99', 1499],
    ['USD', '$25.00 per 12 pack', 2500],
    ['USD', '$5 per sq. ft.', 500],
    ['USD', '19.99 each', 1999],
    ['GBP', 'Price - £14·99', 1499],
    ['EUR', "PVP 19'95 €", 1995],
    ['USD', '$15ea.', 1500],
    ['USD', '$75 for 2 people', 7500],
    ['BGN', 'Цена 129 00 лв', 12900],
    ['RON', '49 99 Lei', 4999],
    ['CZK', 'Cena za 1 ks: 499 Kč s DPH', 49900],
    ['SEK', 'fr. 499 kr', 49900],
    ['NOK', 'kr 1 299,- inkl. mva', 129900],
    ['HUF', 'Ár: 12 990 Ft/db', 12990],
    ['BGN', 'Цена: 49.90лв. с ДДС', 4990],
  ])('%s %j is %i minor units', (currency, typed, minor) => {
    expect(readPrice(typed, currency, mark)).toEqual({ minor, currency });
  });

  test.each<[Currency, string, string]>([
    ['USD', '  ', 'required'],
    ['USD', '0', 'zero'],
    ['USD', '0,00', 'zero'],
    ['USD', '-5', 'negative'],
    ['USD', '−$5', 'negative'],
    ['USD', '1,2,3', 'grouping'],
    ['USD', '1,23,456.00', 'grouping'],
    ['USD', '1e3', 'exponent'],
    ['USD', 'abc', 'notANumber'],
    ['USD', '5k', 'notANumber'],
    ['USD', '1½', 'notANumber'],
    ['USD', '12²', 'notANumber'],
    ['USD', '10000000.01', 'tooLarge'],
    ['USD', '1234.567', 'tooManyDecimals'],
    ['USD', '0.001', 'tooManyDecimals'],
    ['HUF', '49,9', 'noDecimals'],
    ['HUF', '10000001', 'tooLarge'],
    ['EUR', '€.50', 'grouping'],
    ['USD', '$. 99', 'grouping'],
    ['USD', '$1.5 million', 'notANumber'],
    ['EUR', '1,25 Mio. €', 'notANumber'],
    ['PLN', '12 tys. zł', 'notANumber'],
    ['GBP', '£1.25m', 'notANumber'],
    ['USD', '$1O0', 'notANumber'],
    ['EUR', '-20%', 'notANumber'],
    ['EUR', 'Price: -5 €', 'negative'],
    ...['¥500', 'R$ 50,00', 'AU $50', '$50 AUD', 'A$50.00', '500 руб.', 'Rs. 500', '49,90 TL'].map(
      (typed): [Currency, string, string] => ['USD', typed, 'unknownCurrency']
    ),
    ['USD', '9'.repeat(100_000), 'tooLong'],
  ])('case %#: %s is refused with its own cause', (currency, typed, problem) => {
    expect(readPrice(typed, currency, mark)).toEqual({ problem });
  });

  test.each<[Currency, string, Currency, number]>([
    ['PLN', '150 €', 'EUR', 15000],
    ['USD', 'CA$5', 'CAD', 500],
    ['USD', '$5 (CAD)', 'CAD', 500],
    ['USD', 'Price in EUR: 5', 'EUR', 500],
    ['EUR', '99p', 'GBP', 99],
    ['EUR', '4990 ft', 'HUF', 4990],
    ['SEK', '49 kr DKK', 'DKK', 4900],
  ])('for someone who uses %s, %j is in %s', (own, typed, currency, minor) => {
    expect(readPrice(typed, own, mark)).toEqual({ minor, currency });
  });

  test.each<[Currency, string, string, string]>([
    ['GBP', '£5 – £9', 'whichAmount', '5.00 GBP, 9.00 GBP'],
    ['USD', '10-20 €', 'whichAmount', '10.00 EUR, 20.00 EUR'],
    ['EUR', 'von 5 bis 9,99 €', 'whichAmount', '5.00 EUR, 9.99 EUR'],
    ['EUR', '899,00 649,00 €', 'whichAmount', '899.00 EUR, 649.00 EUR'],
    ['EUR', '1 to 5 €', 'whichAmount', '1.00 EUR, 5.00 EUR'],
    ['EUR', 'm2 499 €', 'whichAmount', '2499.00 EUR, 499.00 EUR'],
    ['EUR', '19 € 24 €', 'whichAmount', '19.00 EUR, 24.00 EUR'],
    ['EUR', '3 x 19,99 €', 'whichAmount', '3.00 EUR, 19.99 EUR'],
    ['EUR', '49,99 лв. / 25,56 €', 'whichAmount', '49.99 BGN, 25.56 EUR'],
    ['EUR', 'Size 42 89 €', 'whichAmount', '42.89 EUR, 89.00 EUR'],
    ['USD', '$14. 50 sold', 'whichAmount', '14.50 USD, 14.00 USD'],
    ['GBP', '£5 100 ml', 'whichAmount', '5100.00 GBP, 5.00 GBP'],
    ['USD', '12 34', 'whichAmount', '12.00 USD, 34.00 USD'],
    ['EUR', '$5', 'whichCurrency', '5.00 USD, 5.00 CAD'],
    ['EUR', '49,90 kr', 'whichCurrency', '49.90 SEK, 49.90 NOK, 49.90 DKK'],
    ['PLN', '99 zł 99 gr', 'notANumber', '99.00 PLN'],
    ['SEK', '50 öre', 'notANumber', '50.00 SEK'],
  ])('for someone who uses %s, %j is a question', (own, typed, problem, choices) => {
    const reading = readPrice(typed, own, mark);
    const offered = choicesOf(reading).map((money) => `${toMajorText(money)} ${money.currency}`);
    expect([reading, offered.join(', ')]).toMatchObject([{ problem }, choices]);
  });
});

test('the device decides what could be a thousand or a fraction', () => {
  expect(readPrice('1,234', 'USD', '.')).toEqual({ minor: 123400, currency: 'USD' });
  expect(readPrice('1.234', 'EUR', ',')).toEqual({ minor: 123400, currency: 'EUR' });
  expect(readPrice('25.0000', 'EUR', '.')).toEqual({ minor: 2500, currency: 'EUR' });
  expect(readPrice('25.0000', 'EUR', ',')).toEqual({ problem: 'tooManyDecimals' });
  for (const mark of ['.', ',']) {
    expect(readPrice(`1${mark}000`, 'EUR', mark)).toEqual({
      problem: 'tooManyDecimals',
      choices: [{ minor: 100000, currency: 'EUR' }],
    });
  }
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
          amount,
        ]);
      }
    }),
    { seed: 1, numRuns: 3_000 }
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

test('a bare number is read as it is with its currency beside it', () => {
  const numbers = fc.stringMatching(/^[0-9]{1,9}([.,][0-9]{1,3})?$/);
  fc.assert(
    fc.property(
      numbers,
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom('.', ','),
      (number, currency, mark) => {
        expect(readPrice(number, currency, mark)).toEqual(
          readPrice(`${number} ${currency}`, currency, mark)
        );
      }
    ),
    { seed: 1, numRuns: 1_000 }
  );
});
