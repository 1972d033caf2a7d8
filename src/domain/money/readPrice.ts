import type { Currency } from '../../../shared/currencies';
import { findSigns } from './currencySigns';
import {
  findFigures,
  followsWord,
  hasCents,
  isMarked,
  isUnfinished,
  precedesWord,
  touchesWord,
  type Figure,
} from './figures';
import { toPlainText } from './plainText';
import {
  candidateOf,
  choicesOf,
  currenciesOf,
  readCandidates,
  type Candidate,
  type PriceReading,
} from './readings';
import { toMinor, type WrittenNumber } from './toMinor';

export const MAX_PRICE_TEXT_LENGTH = 200;

const BARE_NUMBER = /^\d{1,8}(?:[.,]\d\d?)?$/;
const ONE_WORD = /^\s?\p{L}+\.?\s?$/u;

/** Tells a count, a size or a footnote beside an amount from what could be another amount. */
function isBesideTheAmount(figure: Figure, amount: Figure): boolean {
  if (isMarked(figure)) return false;
  const isAfter = figure.start > amount.start;
  const towardsAmount = isAfter ? figure.before : figure.after;
  // The other end of a range, or a multiple: `£5 - 9`, `3 x 19,99 €`.
  if (/^\s?[-~x×+]\s?$/i.test(towardsAmount)) return false;
  // What the price is for: `/ 100 g`, `/ 0,75 l`.
  if (isAfter && /\/\s?$/.test(figure.before) && precedesWord(figure)) return true;
  if (!/^\d+$/.test(figure.number.digits) || hasCents(figure)) return false;
  if (touchesWord(figure)) return true;
  // `1 ks 499 Kč` is a count, where `1 to 5 €` is a range.
  const mayStartRange = !isAfter && ONE_WORD.test(figure.after) && amount.number.digits.length < 3;
  if (figure.number.digits === '1' && (isAfter || precedesWord(figure))) return !mayStartRange;
  if (
    isAfter &&
    figure.number.digits.length === 1 &&
    precedesWord(figure) &&
    amount.number.digits.length > 1
  )
    return true;
  // Two prices are written alike, so a whole number is no rival to one with cents.
  if (!hasCents(amount)) return false;
  if (!isAfter) return precedesWord(figure) && !ONE_WORD.test(figure.after);
  return precedesWord(figure) || /^\s?[([*]?\d[)\]]?$/.test(figure.before + figure.number.digits);
}

/** `Size 42 99 €` and `$14. 50 sold` may each be one number or two. */
function partsOf(figure: Figure): WrittenNumber[] {
  const startsWithSymbol = /[$£€]/.test(figure.signBefore?.written ?? '');
  return figure.number.gaps.flatMap(({ kind, head, tail }) => [
    ...((kind === 'bareCents' ? followsWord(figure) : touchesWord(figure)) && tail.digits[0] !== '0'
      ? [tail]
      : []),
    ...(precedesWord(figure) && (kind !== 'thousands' || (startsWithSymbol && !hasCents(figure)))
      ? [head]
      : []),
  ]);
}

/** A currency named anywhere also holds for a figure with no sign, and narrows a shared one. */
function currenciesIn(text: string, figure: Figure, own: Currency): readonly Currency[] {
  const named = findSigns(text).map(({ currencies }) => currencies);
  const ofFigure = currenciesOf(figure, own);
  if (!ofFigure && named.some((currencies) => currencies.length === 0)) return [];
  return named.reduce(
    (possible, currencies) => {
      const common = possible.filter((currency) => currencies.includes(currency));
      return common.length > 0 ? common : possible;
    },
    ofFigure ?? named[0] ?? [own]
  );
}

/**
 * Reads text that is meant as one price, or names what is wrong with it. Words around the amount
 * are skipped by where they stand, so their language does not matter.
 */
export function readPrice(typed: string, currency: Currency, decimalMark: string): PriceReading {
  const trimmed = typed.trim();
  // Most cells of a long table are this, with no signs or words to weigh.
  if (BARE_NUMBER.test(trimmed)) {
    const minor = toMinor({ digits: trimmed }, currency, decimalMark);
    if (typeof minor === 'number') return { minor, currency };
  }
  // A page's indentation comes along when its price is copied.
  if (trimmed.length > MAX_PRICE_TEXT_LENGTH * 10) return { problem: 'tooLong' };
  const text = toPlainText(trimmed).text.trim();
  if (text === '') return { problem: 'required' };
  if (text.length > MAX_PRICE_TEXT_LENGTH) return { problem: 'tooLong' };
  if (/\de[-+]?\d/i.test(text)) return { problem: 'exponent' };
  // Fifty euros in Italy, and fifty cents in Ireland.
  if (/(?:€[.,]|(?:^|[$£])\s?[.,]\s)\d\d(?![.,]?\d)/.test(text)) return { problem: 'grouping' };

  const all = findFigures(text);
  const amount = all.find(isMarked) ?? all.find(hasCents);
  const figures = all.filter(
    (figure) => !amount || figure === amount || !isBesideTheAmount(figure, amount)
  );
  if (figures.some(isUnfinished)) return { problem: 'notANumber' };

  const candidates = figures.flatMap((figure): Candidate[] => {
    const currencies = currenciesIn(text, figure, currency);
    return [
      candidateOf(figure, currencies),
      ...partsOf(figure).map((number) => ({ number, currencies })),
    ];
  });
  const reading = readCandidates(candidates, { currency, decimalMark });
  const [first, second] = figures;
  if (!first) return reading;
  if (!second && (first.isNegative || /^-\s?$/.test(first.before))) return { problem: 'negative' };
  // The word may be a unit or a currency that we do not know: `5 kg`, `50 öre`, `A4`.
  const mayBeOtherThing = !amount && (precedesWord(first) || touchesWord(first));
  // `99 zł 99` is not one amount said twice.
  const mayBeCents = second && !hasCents(second) && (!isMarked(second) || second.start < first.end);
  return (mayBeOtherThing || mayBeCents) && 'minor' in reading
    ? { problem: 'notANumber', choices: choicesOf(reading) }
    : reading;
}
