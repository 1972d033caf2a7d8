export interface PlainText {
  /** Has ASCII digits, one apostrophe, one dash, and one space or line break for each run. */
  text: string;
  /** Where each position, and the end, was in the original. */
  origins: number[];
}

/** Shops put this between the groups of one number, and never between two numbers. */
export const FIXED_SPACE = '\u00a0';

const DIGIT = /\p{Nd}/u;

const REPLACEMENTS: readonly [RegExp, string][] = [
  [/[\n\r\u2028\u2029]/, '\n'],
  [/[\u00a0\u2007\u2009\u202f]/, FIXED_SPACE],
  [/\p{Cf}/u, ''],
  [/\s/, ' '],
  [/[’‘ʼ´`٬]/, "'"],
  [/[\u2010-\u2015\u2212]/, '-'],
  [/٫/, '.'],
];

/** Every script has its digits in a run of ten, from zero up. */
function digitValue(codePoint: number): number {
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (codePoint - zero) % 10;
}

function plainForm(character: string): string {
  if (character >= ' ' && character < '`') return character;
  if (DIGIT.test(character)) return String(digitValue(character.codePointAt(0) ?? 0));
  const replacement = REPLACEMENTS.find(([pattern]) => pattern.test(character));
  if (replacement) return replacement[1];
  // Normalising would turn `12²` into 122.
  const normal = character.normalize('NFKC');
  return /\d/.test(normal) ? character : normal;
}

export function toPlainText(original: string): PlainText {
  const units: string[] = [];
  const origins: number[] = [];
  let position = 0;
  for (const character of original) {
    for (const unit of plainForm(character).split('')) {
      const last = units.length - 1;
      if (unit.trim() === '' && units[last]?.trim() === '') {
        units[last] = unit === '\n' || units[last] === '\n' ? '\n' : ' ';
      } else {
        units.push(unit);
        origins.push(position);
      }
    }
    position += character.length;
  }
  return { text: units.join(''), origins: [...origins, position] };
}
