import type { Currency } from '../../../shared/currencies';

const REGIONS: Partial<Record<Currency, string>> = {
  // The euro area, then the states and territories that also use the euro.
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK AD AX BL EA GF GP IC MC ME MF MQ PM RE SM VA XK YT',
  GBP: 'GB GG IM JE',
  CHF: 'CH LI',
  SEK: 'SE',
  NOK: 'NO SJ',
  DKK: 'DK FO GL',
  ISK: 'IS',
  PLN: 'PL',
  CZK: 'CZ',
  HUF: 'HU',
  RON: 'RO',
  CAD: 'CA',
};

export function currencyOfRegion(region: string | null | undefined): Currency {
  const code = region?.toUpperCase() ?? '';
  const found = Object.entries(REGIONS).find(([, regions]) => regions.split(' ').includes(code));
  return found ? (found[0] as Currency) : 'USD';
}
