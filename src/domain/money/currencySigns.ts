import { CURRENCIES, type Currency } from '../../../shared/currencies';

/** How each currency is written in shops, besides its code. Forms show the first. */
const SIGNS: Record<Currency, readonly [string, ...string[]]> = {
  EUR: ['€', 'euro', 'euros', 'eurot', 'euroa', 'eura', 'евро', 'ευρώ'],
  GBP: ['£', '₤', 'GB£', '£GB', 'UK£'],
  CHF: ['CHF', 'Fr', 'SFr', 'Franken'],
  SEK: ['kr', 'Skr', 'kronor'],
  NOK: ['kr', 'Nkr', 'kroner'],
  DKK: ['kr', 'Dkr', 'kroner'],
  ISK: ['kr', 'Íkr', 'Ikr', 'krónur'],
  PLN: ['zł', 'zl', 'złotych'],
  CZK: ['Kč', 'Kc', 'korun'],
  HUF: ['Ft', 'forint'],
  RON: ['lei', 'leu'],
  BGN: ['лв', 'лева', 'lv'],
  USD: ['$', 'US$', '$US', 'U$S', 'U$', 'щд', 'dollar', 'dollars'],
  CAD: ['$', 'CA$', 'C$', 'Can$', 'CDN$', '$CA', '$CAN', '$CDN', 'dollar', 'dollars'],
};

/** Currencies that the app does not have, where they are written with letters. */
const OTHER_SIGNS = `AED ARS AUD BAM BRL BYN CLP CNY COP EGP HKD HRK IDR ILS INR JPY KRW MDL MKD MXN
  MYR NZD PHP RMB RSD RUB SAR SGD THB TRY TWD UAH VND ZAR AU$ AUS$ HK$ MX$ NT$ NZ$ SG$ $AU $NZ $MX
  KM RM Rp Rs TL kn din pesos yen yuan руб грн ден дин р 円 元 원`.split(/\s+/);

/** Signs that make the number before them hundredths. */
const CENT_SIGNS: Record<string, readonly Currency[]> = {
  p: ['GBP'],
  pence: ['GBP'],
  '¢': ['USD', 'CAD', 'EUR'],
  cent: ['USD', 'CAD', 'EUR'],
  cents: ['USD', 'CAD', 'EUR'],
};

function signOf(currency: Currency): string {
  return SIGNS[currency][0];
}

/** The code, where the sign could be taken for another currency's: `$` for someone in Sweden. */
export function distinctSignOf(currency: Currency, own: Currency): string {
  const sign = signOf(currency);
  const isShared = CURRENCIES.some((other) => other !== currency && signOf(other) === sign);
  return isShared && currency !== own ? currency : sign;
}

const keyOf = (sign: string): string => sign.replace(/[\s.]/g, '').toLowerCase();

const MEANINGS = new Map<string, Currency[]>(OTHER_SIGNS.map((sign) => [keyOf(sign), []]));
for (const currency of CURRENCIES) {
  const sign = signOf(currency);
  const withCode = sign.length === 1 ? [currency + sign, sign + currency] : [];
  for (const key of [currency, ...withCode, ...SIGNS[currency]].map(keyOf)) {
    MEANINGS.set(key, [...new Set([...(MEANINGS.get(key) ?? []), currency])]);
  }
}

/** A space may part a symbol from its letters: `US $`. */
const patternOf = (key: string): string =>
  key.replace(/(?<=.)(?=[$€£])|(?<=[$€£])(?=.)/g, '[ \u00a0]?').replace(/\$/g, '\\$');

const longestFirst = [...MEANINGS.keys()].sort((left, right) => right.length - left.length);
// The last two find the signs that have no entry, such as `R$` and `¥`.
const SPELLINGS = [...longestFirst.map(patternOf), String.raw`[a-z]{1,2}\$`, String.raw`\p{Sc}`];
// A symbol may touch a word, and letters may not. Said once, as each `\p{L}` is slow to compile.
const SIGN = new RegExp(
  String.raw`(?:(?=\p{Sc})|(?<!\p{L}))(?:${SPELLINGS.join('|')})(?:(?<=\p{Sc})|(?!\p{L}))`,
  'giu'
);

export interface Sign {
  written: string;
  start: number;
  end: number;
  /** What it can mean: "kr" is four currencies, and "¥" is none of ours. */
  currencies: readonly Currency[];
}

export function findSigns(text: string): Sign[] {
  const signs: Sign[] = [];
  // Not `matchAll`, which copies this long pattern on every call.
  for (let match = SIGN.exec(text); match; match = SIGN.exec(text)) {
    const { 0: written, index: start } = match;
    const currencies = MEANINGS.get(keyOf(written)) ?? [];
    signs.push({ written, start, end: start + written.length, currencies });
  }
  return signs;
}

/** The sign for hundredths that `text` starts with, as in `99p`. */
export function readCentSign(text: string): Pick<Sign, 'written' | 'currencies'> | undefined {
  const [written = ''] = /^(?:p| ?(?:¢|pence|cents?))(?!\p{L})/iu.exec(text) ?? [];
  const currencies = CENT_SIGNS[keyOf(written)];
  return currencies && { written, currencies };
}
