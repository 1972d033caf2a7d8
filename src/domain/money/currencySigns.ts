import { CURRENCIES, type Currency } from '../../../shared/currencies';

/** How each currency is written in shops, besides its code. Forms show the first. */
const SIGNS: Record<Currency, readonly [string, ...string[]]> = {
  EUR: ['€', 'euro', 'euros'],
  GBP: ['£', 'GB£', '£GB'],
  CHF: ['CHF', 'Fr', 'SFr'],
  SEK: ['kr', 'Skr', 'kronor'],
  NOK: ['kr', 'Nkr', 'kroner'],
  DKK: ['kr', 'Dkr', 'kroner'],
  ISK: ['kr', 'Íkr', 'Ikr', 'krónur'],
  PLN: ['zł', 'zl'],
  CZK: ['Kč', 'Kc'],
  HUF: ['Ft', 'forint'],
  RON: ['lei', 'leu'],
  BGN: ['лв', 'лева', 'lv'],
  USD: ['$', 'US$', '$US', 'щд', 'dollar', 'dollars'],
  CAD: ['$', 'CA$', 'C$', 'Can$', 'CDN$', '$CA', 'dollar', 'dollars'],
};

export function signOf(currency: Currency): string {
  return SIGNS[currency][0];
}

/** The currencies that a sign or code can mean: "kr" is four of them. */
export function currenciesWrittenAs(text: string): Currency[] {
  const written = text.replace(/[\s.]/g, '').toLowerCase();
  return CURRENCIES.filter((currency) => {
    const signs = SIGNS[currency];
    const spellings = [currency, currency + signs[0], signs[0] + currency, ...signs];
    return spellings.some((spelling) => spelling.toLowerCase() === written);
  });
}
