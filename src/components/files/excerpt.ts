import { graphemeSegments } from 'unicode-segmenter/grapheme';

const MOST_SHOWN = 32;

/** The start of a cell, on one line, to quote in a message. */
export function excerpt(text: string): string {
  const characters = [...graphemeSegments(text.slice(0, 500).replace(/\s+/g, ' '))];
  const shown = characters.slice(0, MOST_SHOWN).map(({ segment }) => segment);
  return shown.join('') + (characters.length > MOST_SHOWN ? '…' : '');
}
