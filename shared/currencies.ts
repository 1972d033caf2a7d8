export const CURRENCIES = [
  'EUR',
  'GBP',
  'CHF',
  'SEK',
  'NOK',
  'DKK',
  'ISK',
  'PLN',
  'CZK',
  'HUF',
  'RON',
  'BGN',
  'USD',
  'CAD',
] as const;

export type Currency = (typeof CURRENCIES)[number];

/** Not taken from `Intl`: engines disagree about HUF, and stored prices must mean one thing. */
export function decimalPlaces(currency: Currency): number {
  return currency === 'HUF' || currency === 'ISK' ? 0 : 2;
}

export function minorPerMajor(currency: Currency): number {
  return 10 ** decimalPlaces(currency);
}
