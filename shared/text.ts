import { countGraphemes } from 'unicode-segmenter/grapheme';

import { utf8Length } from './bytes';
import type { TextLimit } from './limits';

export function visibleLength(text: string): number {
  return countGraphemes(text);
}

export function fitsLimit(text: string, limit: TextLimit): boolean {
  // The two length checks settle ordinary and enormous text without reading it.
  if (text.length <= limit.characters) return true;
  if (text.length > limit.bytes) return false;
  return utf8Length(text) <= limit.bytes && visibleLength(text) <= limit.characters;
}
