import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

export const WEIGHTS = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' } as const;
export type Weight = keyof typeof WEIGHTS;

/** Roboto's own line height, in ems. */
export const LINE_HEIGHT = 1.172;
const EMOJI_WIDTH = 1.25;
/** For scripts that Roboto lacks. Chinese and Japanese characters are square. */
const WIDE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\u3000-\u30ff\uff00-\uff60]/u;
const OTHER_WIDTH = 0.55;

export function fontFile(weight: Weight): string {
  const name = `${weight}${WEIGHTS[weight]}`;
  return require.resolve(`@expo-google-fonts/roboto/${name}/Roboto_${name}.ttf`);
}

export function weightOf(fontWeight: string | number = 400): Weight {
  const number = fontWeight === 'bold' ? 700 : Number(fontWeight) || 400;
  return Math.min(700, Math.max(400, number)) as Weight;
}

const fonts: Partial<Record<Weight, Font>> = {};
const widths = new Map<string, number>();

function measure(character: string, weight: Weight): number {
  if (/\p{Emoji_Presentation}|\ufe0f/u.test(character)) return EMOJI_WIDTH;
  if (/^[\p{Cc}\p{Cf}]+$/u.test(character)) return 0;
  const font = (fonts[weight] ??= create(readFileSync(fontFile(weight))) as Font);
  const glyph = font.glyphForCodePoint(character.codePointAt(0)!);
  if (glyph.id !== 0) return glyph.advanceWidth / font.unitsPerEm;
  return WIDE.test(character) ? 1 : /\s/.test(character) ? 0.2 : OTHER_WIDTH;
}

/** The width of one visible character, in ems. */
export function widthOf(character: string, weight: Weight): number {
  const key = weight + character;
  if (!widths.has(key)) widths.set(key, measure(character, weight));
  return widths.get(key)!;
}
