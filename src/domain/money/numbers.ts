import { FIXED_SPACE } from './plainText';
import { GROUPED, type WrittenNumber } from './toMinor';

/** A place inside a number where it could also be two numbers side by side. */
export interface Gap {
  kind: 'thousands' | 'markAndSpace' | 'bareCents';
  isLineBreak: boolean;
  head: WrittenNumber;
  tail: WrittenNumber;
}

export interface FoundNumber extends WrittenNumber {
  start: number;
  end: number;
  gaps: Gap[];
  /** Written as only a price is: `49,-`. */
  hasWholeMark: boolean;
  /** Where a euro sign stands for the decimal mark: `14€99`. */
  hasEuroInside: boolean;
}

/** What the caller knows about the signs in the text. */
export interface SignsAround {
  endsBefore(position: number): boolean;
  startsAfter(position: number): boolean;
}

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** A mark in front counts only where it cannot end a word or a sentence: `$.99`, not `kr.99`. */
const DIGITS = /(?:(?<=^|[\s$£(-])[.,](?=\d+(?![.,']?\d)))?\d+(?:[.,']\d+)*/g;
const MORE_THOUSANDS = /^(\s?([.,']?)\s?)(\d{3}(?!\d|\s?%)(?:[.,']\d+)*)/;
const CENTS = /^(\s?[.,]\s?|[:·]|[.,]?\s?€\s?|\s)(\d\d)(?![.,']?\d|\s?%)/;
const RAISED_CENTS = /^[.,]?\s?([⁰¹²³⁴-⁹]{2})(?![⁰¹²³⁴-⁹])/;
/** Shop windows write a whole amount as `49,-`, `49.–`, `49:-` or `49,=`. */
const WHOLE_MARK = /^\s?[.,:]\s?[-=]{1,2}(?!\d)/;

/** Long enough for any pattern that reads on from a number. */
const LOOKAHEAD = 24;

function withThousands(number: FoundNumber, text: string): FoundNumber {
  const { digits, end } = number;
  if (!/^[1-9]\d{0,2}$/.test(digits) && !GROUPED.test(digits)) return number;
  const [match, gap = '', mark, more = ''] =
    MORE_THOUSANDS.exec(text.slice(end, end + LOOKAHEAD)) ?? [];
  if (match === undefined) return number;
  const separator = mark || ' ';
  // One number keeps to one separator, so `1.299 999` is two.
  if (/\D/.test(digits) && !digits.includes(separator)) return number;
  const gaps = number.gaps.map((earlier) => ({
    ...earlier,
    tail: { digits: earlier.tail.digits + separator + more },
  }));
  if (gap !== FIXED_SPACE)
    gaps.push({
      kind: 'thousands',
      isLineBreak: gap.includes('\n'),
      head: { digits },
      tail: { digits: more },
    });
  const longer = { ...number, digits: digits + separator + more, end: end + match.length, gaps };
  return withThousands(longer, text);
}

function withCents(number: FoundNumber, cents: string, length: number): FoundNumber {
  const gaps = number.gaps.map((gap) => ({ ...gap, tail: { ...gap.tail, cents } }));
  return { ...number, cents, gaps, end: number.end + length };
}

function withEnding(number: FoundNumber, text: string, signs: SignsAround): FoundNumber {
  const { digits, start, end } = number;
  if (!/^\d+$/.test(digits) && !GROUPED.test(digits)) return number;
  const rest = text.slice(end, end + LOOKAHEAD);

  const [wholeMark] = WHOLE_MARK.exec(rest) ?? [];
  if (wholeMark) return { ...withCents(number, '', wholeMark.length), hasWholeMark: true };

  const [raised, raisedCents = ''] = RAISED_CENTS.exec(rest) ?? [];
  if (raised) {
    const cents = [...raisedCents].map((digit) => SUPERSCRIPTS.indexOf(digit)).join('');
    return withCents(number, cents, raised.length);
  }

  const [match, mark = '', cents = ''] = CENTS.exec(rest) ?? [];
  if (match === undefined) return number;
  const hasEuroInside = mark.includes('€');
  const isBare = mark.trim() === '';
  // A space alone makes cents only in `$14 99` and `14 99 €`, where a page has raised them.
  const signCount = Number(signs.endsBefore(start)) + Number(signs.startsAfter(end + match.length));
  if ((hasEuroInside && signCount !== 0) || (isBare && signCount !== 1)) return number;

  const joined = { ...withCents(number, cents, match.length), hasEuroInside };
  if (/^(\s?[.,]|[:·€])$|^\s[.,]\s$/.test(mark)) return joined;
  const kind = isBare || hasEuroInside ? 'bareCents' : 'markAndSpace';
  return {
    ...joined,
    gaps: [
      ...joined.gaps,
      { kind, isLineBreak: mark === '\n', head: { digits }, tail: { digits: cents } },
    ],
  };
}

/** Each number in plain text, with the pieces that a page's markup has pulled apart. */
export function findNumbers(text: string, signs: SignsAround): FoundNumber[] {
  const numbers: FoundNumber[] = [];
  const pattern = new RegExp(DIGITS);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const first = {
      digits: match[0],
      start: match.index,
      end: pattern.lastIndex,
      gaps: [],
      hasWholeMark: false,
      hasEuroInside: false,
    };
    const number = withEnding(withThousands(first, text), text, signs);
    numbers.push(number);
    pattern.lastIndex = number.end;
  }
  return numbers;
}
