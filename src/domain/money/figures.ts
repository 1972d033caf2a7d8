import { findSigns, readCentSign, type Sign } from './currencySigns';
import { findNumbers, type FoundNumber } from './numbers';

/** A number with the signs that belong to it, and the text on either side. */
export interface Figure {
  number: FoundNumber;
  signBefore?: Sign;
  signAfter?: Sign;
  /** Counted with the signs. */
  start: number;
  end: number;
  /** Back to the figure before, or to the start of the text. */
  before: string;
  /** On to the next figure, or to the end of the text. */
  after: string;
  isNegative: boolean;
  /** As in `99p`. */
  isInCents: boolean;
}

/** What may stand between a sign and its number: `kr. 99`, `EUR: 5`, `$-5`, `5,00* €`. */
const AFTER_SIGN = /^\.?[\s:]{0,2}-?$/;
const BEFORE_SIGN = /^[.,*]?\s?$/;

/** Number words that multiply what comes before them. Such an amount is never read. */
const MULTIPLIER =
  /^\s?(?:k|mm?|mn|bn?|mio|mln|mrd|mld|[mb]il(?:a|l?[eijoóh]\p{L}*|l)?|mii|t[iy]s\p{L}*|tsd|thousand|tausend|tus(?:en|ind)|duizend|ezer|þús\p{L}*|хил\p{L}*|млн|lakh|grand)(?![\p{L}²³])/iu;

function signsBeside(
  text: string,
  signs: readonly Sign[]
): {
  before(position: number): Sign | undefined;
  after(position: number): Sign | undefined;
} {
  const byEnd = new Map(signs.map((sign) => [sign.end, sign]));
  const byStart = new Map(signs.map((sign) => [sign.start, sign]));
  const distances = [0, 1, 2, 3];
  return {
    before: (position) =>
      distances
        .map((distance) => byEnd.get(position - distance))
        .find((sign) => sign && AFTER_SIGN.test(text.slice(sign.end, position))),
    after: (position) =>
      distances
        .map((distance) => byStart.get(position + distance))
        .find((sign) => sign && BEFORE_SIGN.test(text.slice(position, sign.start))),
  };
}

type Signed = Pick<Figure, 'number' | 'signBefore' | 'signAfter'>;

/** A sign between two numbers goes to the one that it touches or that has no other, or to both. */
function settleSharedSign(text: string, left: Signed, right: Signed): void {
  const sign = left.signAfter;
  if (sign === undefined || sign !== right.signBefore) return;
  const claimOf = (gap: string, other?: Sign): number =>
    (/[\n,]/.test(gap) ? -4 : 0) + (gap === '' ? 2 : 0) + (other ? 0 : 1);
  const leftClaim = claimOf(text.slice(left.number.end, sign.start), left.signBefore);
  const rightClaim = claimOf(text.slice(sign.end, right.number.start), right.signAfter);
  if (leftClaim < rightClaim) left.signAfter = undefined;
  if (rightClaim < leftClaim) right.signBefore = undefined;
}

function withCentSign(text: string, figure: Signed): Signed & Pick<Figure, 'isInCents'> {
  const { digits, cents, end } = figure.number;
  const sign = readCentSign(text.slice(end, end + 8));
  return sign && /^\d\d?$/.test(digits) && cents === undefined && !figure.signBefore
    ? {
        ...figure,
        signAfter: { ...sign, start: end, end: end + sign.written.length },
        isInCents: true,
      }
    : { ...figure, isInCents: false };
}

/** The numbers in plain text, leaving out percentages. `isSign` can rule out look-alikes. */
export function findFigures(text: string, isSign: (sign: Sign) => boolean = () => true): Figure[] {
  const signs = signsBeside(text, findSigns(text).filter(isSign));
  const signed = findNumbers(text, {
    endsBefore: (position) => signs.before(position) !== undefined,
    startsAfter: (position) => signs.after(position) !== undefined,
  })
    .filter(({ end }) => !/^\s?%/.test(text.slice(end, end + 2)))
    .map((number) =>
      withCentSign(text, {
        number,
        signBefore: signs.before(number.start),
        signAfter: signs.after(number.end),
      })
    );
  signed.forEach((right, index) => {
    const left = signed[index - 1];
    if (left) settleSharedSign(text, left, right);
  });

  const startOf = ({ signBefore, number }: Signed): number => (signBefore ?? number).start;
  const endOf = ({ signAfter, number }: Signed): number => (signAfter ?? number).end;
  return signed.map((figure, index) => {
    const [previous, next] = [signed[index - 1], signed[index + 1]];
    const [start, end] = [startOf(figure), endOf(figure)];
    const before = text.slice(previous ? endOf(previous) : 0, start);
    const isNegative =
      text.slice(start, figure.number.start).endsWith('-') ||
      (previous ? /\S\s-$|[:(]-$/ : /(?:^|[\s:(])-$/).test(before);
    const after = text.slice(end, next && startOf(next));
    return { ...figure, start, end, before, after, isNegative };
  });
}

/** Has a currency sign, or is written as only a price is. */
export function isMarked({ signBefore, signAfter, number }: Figure): boolean {
  return Boolean(signBefore ?? signAfter) || number.hasWholeMark || number.hasEuroInside;
}

export function hasCents({ number }: Figure): boolean {
  return Boolean(number.cents) || /[.,]\d\d$/.test(number.digits);
}

export function followsWord({ signBefore, before }: Figure): boolean {
  return !signBefore && /\p{L},?[ \u00a0]?$/u.test(before);
}

/** As in `A4`. */
export function touchesWord({ signBefore, before }: Figure): boolean {
  return !signBefore && /\p{L}$/u.test(before);
}

export function precedesWord({ signAfter, after }: Figure): boolean {
  return !signAfter && /^[ \u00a0-]?[\p{L}"″]/u.test(after);
}

/** True for `5k`, `$2 million`, `1½` and `12²`, where the digits are not the whole number. */
export function isUnfinished(figure: Figure): boolean {
  if (figure.signAfter || figure.number.hasWholeMark) return false;
  if (MULTIPLIER.test(figure.after)) return true;
  if (figure.signBefore && /^(?![ol]+\b)[a-z]{2,}(?!\d)\b/.test(figure.after)) return false;
  return !hasCents(figure) && /^(?:\p{L}|\s?\p{No})/u.test(figure.after);
}
