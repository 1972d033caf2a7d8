import type { Currency } from '../../../shared/currencies';
import type { Money } from './amounts';
import type { Sign } from './currencySigns';
import {
  findFigures,
  hasCents,
  isMarked,
  isUnfinished,
  precedesWord,
  type Figure,
} from './figures';
import { phraseOf } from './offerWords';
import { toPlainText } from './plainText';
import { candidateOf, choicesOf, currenciesOf, readCandidates, type PriceFormat } from './readings';
import { toMinor, type WrittenNumber } from './toMinor';

export interface FoundPrices {
  /** Set when the text holds one amount, and it can be read only one way. */
  price: Money | null;
  /** Otherwise, what the price could be. */
  choices: Money[];
  /** The parts of the text that are surely amounts, with the words that belong to them. */
  spans: { start: number; end: number }[];
}

/** The top of a range is seldom more than this many times its bottom. */
const WIDEST_RANGE = 5;

/** Among other words, `6 ft`, `Fr 12`, `Ron 12` and `Euro 2024` are seldom money. */
function isSignInProse(text: string, sign: Sign, own: Currency): boolean {
  const { written, currencies } = sign;
  if (/[^a-z]/i.test(written) || /^[A-Z]{3}$/.test(written)) return true;
  const preceding = text.slice(Math.max(0, sign.start - 8), sign.start);
  if (/^(?:ft|fr|lv)$/i.test(written)) {
    const context = preceding + text.slice(sign.start, sign.end + 12);
    return currencies.includes(own) || /\d[\s.]\d{3}|\d{3}0\sFt|\d[.,](?:\d\d|-)/.test(context);
  }
  return /kr$|^sfr$/i.test(written) || /[\p{N}-]\s?$/u.test(preceding);
}

/** `iPhone 15 999 €` and `$79 500 ml` may each be one number or two. */
function partsOf(figure: Figure): WrittenNumber[] {
  const startsClause = /(?:^|[:|(\n]\s?|\s-\s)$/.test(figure.before);
  return figure.number.gaps.flatMap(({ isLineBreak, head, tail }) => {
    if (figure.signBefore) return isLineBreak || precedesWord(figure) ? [head] : [];
    return (isLineBreak || !startsClause) && !tail.digits.startsWith('0') ? [tail] : [];
  });
}

function isRange(low: Figure | undefined, high: Figure | undefined): boolean {
  if (!low || !high) return false;
  // A short word on each side: "from 10 to 20 €", "was 90 now 60 €".
  const isWorded = /\s\p{Ll}{2,4}\s$/u.test(low.before) && /^\s\p{Ll}{1,3}\s$/u.test(low.after);
  if (!isWorded && !/^\s?[-~/]\s?$/.test(low.after)) return false;
  const [from = NaN, to = NaN] = [low, high].map(({ number }) =>
    Number(toMinor(number, 'EUR', null))
  );
  return (
    from !== to &&
    Math.max(from, to) <= Math.min(from, to) * WIDEST_RANGE &&
    (isWorded || from < to)
  );
}

/** A figure with no sign that is written as a price is, or stands at one end of a range. */
function couldBePrice(figure: Figure, previous?: Figure, next?: Figure): boolean {
  if (/[\p{L}+]$/u.test(figure.before) || /^\s?(?:\p{L}{1,2}(?!\p{L})|["″'])/u.test(figure.after)) {
    return isRange(figure, next) && next !== undefined && isMarked(next);
  }
  return (
    hasCents(figure) ||
    (next !== undefined && isMarked(next) && isRange(figure, next)) ||
    (previous !== undefined && isMarked(previous) && isRange(previous, figure))
  );
}

/** Finds the price among other words. It asks about an amount with no sign, or one in an offer. */
export function findPrices(original: string, format: PriceFormat): FoundPrices {
  const own = format.currency;
  const { text, origins } = toPlainText(original);
  const all = findFigures(text, (sign) => isSignInProse(text, sign, own));
  const figures = all.filter(
    (figure, index) =>
      !figure.isNegative &&
      !figure.isInCents &&
      !isUnfinished(figure) &&
      (isMarked(figure) || couldBePrice(figure, all[index - 1], all[index + 1]))
  );
  const marked = figures.filter(isMarked);
  const usual = (marked[0] && currenciesOf(marked[0], own)) ?? [own];
  const reading = readCandidates(
    figures.flatMap((figure) => {
      const currencies = currenciesOf(figure, own) ?? usual;
      return [
        candidateOf(figure, currencies),
        ...partsOf(figure).map((number) => ({ number, currencies })),
      ];
    }),
    format
  );
  const isStated = marked.some((figure) => !phraseOf(figure).isOffer);
  const price = 'minor' in reading && isStated ? reading : null;
  return {
    price,
    choices: price ? [] : choicesOf(reading),
    spans: figures
      .filter((figure) => isMarked(figure) || figure.before === '-' || figure.after === '-')
      .filter((figure) => partsOf(figure).length === 0 && currenciesOf(figure, own)?.length !== 0)
      .map(phraseOf)
      .map(({ start, end }) => ({ start: origins[start] ?? 0, end: origins[end] ?? 0 })),
  };
}
