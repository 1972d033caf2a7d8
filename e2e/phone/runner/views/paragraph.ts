import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Phone } from '../phone';
import { LINE_HEIGHT, weightOf, widthOf, type Weight } from './fonts';
import type { Size } from './geometry';
import type { Color, TextStyle } from './view';

/** Apple's font cannot be had here. It is wider than Roboto, which this allows for. */
const WIDENING = { ios: 1.05, android: 1 };
const DEFAULT_FONT_SIZE = 14;
/** Yoga rounds a frame to the pixel, which must not push a word onto the next line. */
const ROUNDING = 0.5;

export interface Span {
  text: string;
  style: TextStyle;
}

export interface Face {
  size: number;
  weight: Weight;
  lineHeight: number;
  color: Color | undefined;
}

export interface Character {
  text: string;
  width: number;
  face: Face;
}

export interface Line extends Size {
  characters: Character[];
}

export interface Paragraph extends Size {
  lines: Line[];
  /** Words that fitted on no line, and were broken wherever the line ended. */
  splitWords: string[];
}

const textIn = (characters: Character[]): string => characters.map(({ text }) => text).join('');
const widthIn = (characters: Character[]): number =>
  characters.reduce((sum, { width }) => sum + width, 0);
const withoutEndSpaces = (characters: Character[]): Character[] =>
  characters.slice(0, characters.findLastIndex(({ text }) => !/^\s+$/.test(text)) + 1);

function charactersOf({ text, style }: Span, phone: Phone, fit: number): Character[] {
  const most = style.allowFontScaling === false ? 1 : style.maxFontSizeMultiplier || Infinity;
  const scale = Math.min(phone.settings.fontScale, most);
  const size = (style.fontSize ?? DEFAULT_FONT_SIZE) * scale * fit;
  const lineHeight = style.lineHeight ? style.lineHeight * scale : size * LINE_HEIGHT;
  const face = { size, lineHeight, weight: weightOf(style.fontWeight), color: style.color };
  const shown = style.textTransform === 'uppercase' ? text.toUpperCase() : text;
  return [...splitGraphemes(shown)].map((character) => ({
    text: character,
    width: widthOf(character, face.weight) * size * WIDENING[phone.os] + (style.letterSpacing ?? 0),
    face,
  }));
}

/** The runs between the places where Unicode lets a line end. */
function wordsOf(characters: Character[]): Character[][] {
  const breaks = new Set([...new LineBreaker(textIn(characters))].map(({ position }) => position));
  const words: Character[][] = [[]];
  let position = 0;
  for (const character of characters) {
    if (breaks.has(position)) words.push([]);
    words.at(-1)!.push(character);
    position += character.text.length;
  }
  return words;
}

/** Breaks text into lines as the phones do. `fit` scales the type, for text that shrinks to fit. */
export function layOutParagraph(spans: Span[], maxWidth: number, phone: Phone, fit = 1): Paragraph {
  const fits = (characters: Character[]): boolean =>
    widthIn(withoutEndSpaces(characters)) <= maxWidth + ROUNDING;
  const rows: Character[][] = [[]];
  const splitWords: string[] = [];
  let hasWrapped = false;

  function append(piece: Character[]): void {
    const row = rows.at(-1)!;
    const hasEnded = row.at(-1)?.text.endsWith('\n') === true;
    const isFull = !hasEnded && row.length > 0 && !fits([...row, ...piece]);
    hasWrapped ||= isFull;
    if (hasEnded || isFull) rows.push([...piece]);
    else row.push(...piece);
  }

  for (const word of wordsOf(spans.flatMap((span) => charactersOf(span, phone, fit)))) {
    const visible = withoutEndSpaces(word);
    if (fits(word) || visible.length === 1) append(word);
    else {
      splitWords.push(textIn(visible));
      for (const character of word) append([character]);
    }
  }

  const lines = rows.map((row) => ({
    characters: withoutEndSpaces(row),
    width: widthIn(withoutEndSpaces(row)),
    height: Math.max(0, ...row.map(({ face }) => face.lineHeight)),
  }));
  return {
    lines,
    splitWords,
    // Text that wraps takes all the width it was offered.
    width: hasWrapped ? maxWidth : Math.max(...lines.map(({ width }) => width)),
    height: heightOf(lines),
  };
}

export const heightOf = (lines: Line[]): number =>
  lines.reduce((sum, { height }) => sum + height, 0);
