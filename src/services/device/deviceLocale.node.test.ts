import { createFormats } from '../../domain/formats';
import { currencyOfRegion } from '../../domain/money/regionCurrency';
import { readDeviceLocale } from './deviceLocale.web';

test.each([
  ['de', 'EUR', ','],
  ['pl', 'PLN', ','],
  ['sv', 'SEK', ','],
  ['nb', 'NOK', ','],
  ['de-CH', 'CHF', '.'],
  ['en', 'USD', '.'],
  ['C', 'USD', '.'],
  ['C.UTF-8', 'USD', '.'],
  ['', 'USD', '.'],
  ['en-US@posix', 'USD', '.'],
  ['de_DE.UTF-8@euro', 'EUR', ','],
])('a browser that reports "%s" starts in %s, and can show it', (language, currency, mark) => {
  Object.defineProperty(globalThis, 'navigator', { value: { language }, configurable: true });
  const locale = readDeviceLocale();
  expect(currencyOfRegion(locale.region)).toBe(currency);
  const formats = createFormats(locale);
  expect(formats.decimalMark).toBe(mark);
  expect(formats.money({ minor: 1250, currency: 'EUR' })).toContain(`12${mark}50`);
  expect(formats.time('2027-08-10T12:00:00Z', 'date')).toContain('2027');
});
