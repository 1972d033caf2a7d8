import BigNumber from 'bignumber.js';

import { decimalPlaces, type Currency } from '../../../shared/currencies';
import { MAX_PRICE_MAJOR } from '../../../shared/limits';
import { currenciesWrittenAs } from './currencySigns';

export type PriceProblem =
  | 'required'
  | 'notANumber'
  | 'exponent'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'tooLong'
  | 'grouping'
  | 'tooManyDecimals'
  | 'noDecimals'
  | 'otherCurrency';

export type PriceReading = { minor: number } | { problem: PriceProblem };

const MAX_TEXT_LENGTH = 64;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** A sign, the figures, then another sign. A leading mark belongs to the figures: `.99`. */
const AROUND_FIGURES = /^(\D*?)((?:[.,](?=\d))?\d(?:.*\d)?)(\D*)$/;
/** Shop windows write a whole amount as `49,-`, `49.–`, `49:-` or `49,=`. */
const WHOLE_AMOUNT_MARK = /[.,:] ?[-=]{1,2}/;
/** `14€99`, and the Swedish `49:90`. */
const MARK_AS_DECIMAL = /^(.*\d) ?([€:]) ?(\d\d)$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

function tidy(text: string): string {
  return (
    text
      .replace(/[’‘ʼ´`]/g, "'")
      // Normalising would turn `12²` into 122.
      .replace(/[²³¹\u2070-\u2089]/g, '?')
      .normalize('NFKC')
      .replace(INVISIBLE, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function problemWithSigns(signs: readonly string[], currency: Currency): PriceProblem | undefined {
  for (const sign of signs) {
    const written = sign.replace(/[-+.,\s]/g, '');
    if (written === '') continue;
    const meanings = currenciesWrittenAs(written);
    if (!meanings.includes(currency)) return meanings.length > 0 ? 'otherCurrency' : 'notANumber';
  }
  return signs.some((sign) => sign.includes('-')) ? 'negative' : undefined;
}

/** Splits at the decimal mark. `canBeDecimal` settles `1,234`, which could go either way. */
function splitFigures(figures: string, canBeDecimal: (mark: string) => boolean): [string, string] {
  const [, whole = figures, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(figures) ?? [];
  if (mark === undefined || whole.includes(mark)) return [figures, ''];
  return GROUPED.test(figures) && !canBeDecimal(mark) ? [figures, ''] : [whole, fraction];
}

function toMinor(whole: string, fraction: string, places: number): PriceReading {
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return { problem: 'grouping' };
  // `4990,00` is a fine way to write forints. Three zeros could be a mistyped thousand.
  if (fraction.length > places && !/^00?$/.test(fraction)) {
    return { problem: places === 0 ? 'noDecimals' : 'tooManyDecimals' };
  }
  const major = new BigNumber(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (major.isZero()) return { problem: 'zero' };
  if (major.isGreaterThan(MAX_PRICE_MAJOR)) return { problem: 'tooLarge' };
  return { minor: major.shiftedBy(places).toNumber() };
}

/** Reads a price as people type or paste it, or names what is wrong with it. */
export function readPrice(
  typed: string,
  currency: Currency,
  deviceDecimalMark: string
): PriceReading {
  if (typed.trim().length > MAX_TEXT_LENGTH) return { problem: 'tooLong' };
  const text = tidy(typed)
    // The dot of `kr.99` ends the abbreviation; it is no decimal mark.
    .replace(/^(kr|s?fr|лв)\./i, '$1 ');
  if (text === '') return { problem: 'required' };

  const [, before = '', inner, after = ''] = AROUND_FIGURES.exec(text) ?? [];
  if (inner === undefined) return { problem: 'notANumber' };
  if (/\de[-+]?\d/i.test(inner)) return { problem: 'exponent' };

  const [, units, mark, cents] = MARK_AS_DECIMAL.exec(inner) ?? [];
  const isWhole = WHOLE_AMOUNT_MARK.test(after);
  const signs = [before, after.replace(WHOLE_AMOUNT_MARK, ''), mark === '€' ? mark : ''];
  const problem = problemWithSigns(signs, currency);
  if (problem) return { problem };
  if (/[^\d.,' ]/.test(units ?? inner)) return { problem: 'notANumber' };

  const places = decimalPlaces(currency);
  if (units !== undefined || isWhole) return toMinor(units ?? inner, cents ?? '', places);
  const [whole, fraction] = splitFigures(
    inner,
    (found) => places > 0 && found === deviceDecimalMark
  );
  return toMinor(whole, fraction, places);
}
