import Handlebars from 'handlebars';

import type { Rect } from '../views/geometry';
import type { Character, Paragraph } from '../views/paragraph';
import type { Color } from '../views/view';

export const escaped = (text: unknown): string => Handlebars.escapeExpression(String(text));

/** `content` is markup. Attributes that are not set are left out. */
export function element(tag: string, attributes: Record<string, unknown>, content = ''): string {
  const set = Object.entries(attributes).filter(([, value]) => value != null);
  const text = set.map(([name, value]) => ` ${name}="${escaped(value)}"`).join('');
  return `<${tag}${text}>${content}</${tag}>`;
}

const BLACK = 0xff000000;

export function cssColor(argb: Color = BLACK): string {
  const hex = (argb >>> 0).toString(16).padStart(8, '0');
  return `#${hex.slice(2)}${hex.slice(0, 2)}`;
}

/** Stretches of one face. */
function runsOf(characters: Character[]): Character[] {
  const runs: Character[] = [];
  for (const character of characters) {
    const last = runs.at(-1);
    if (last?.face !== character.face) runs.push({ ...character });
    else
      Object.assign(last, {
        text: last.text + character.text,
        width: last.width + character.width,
      });
  }
  return runs;
}

/** Each run is drawn exactly as wide as it was measured. */
export function drawParagraph({ lines }: Paragraph, box: Rect, textAlign: unknown): string {
  const share = textAlign === 'center' ? 0.5 : textAlign === 'right' ? 1 : 0;
  let markup = '';
  let top = box.y;
  for (const line of lines) {
    const largest = Math.max(...line.characters.map(({ face }) => face.size));
    const y = top + line.height / 2 + largest * 0.34;
    let x = box.x + (box.width - line.width) * share;
    for (const { text, width, face } of runsOf(line.characters)) {
      const font = { 'font-size': face.size, 'font-weight': face.weight };
      const length = { textLength: width, lengthAdjust: 'spacingAndGlyphs' };
      const attributes = { x, y, fill: cssColor(face.color), ...font, ...length };
      markup += element('text', attributes, escaped(text));
      x += width;
    }
    top += line.height;
  }
  return markup;
}
