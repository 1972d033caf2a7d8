import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { TextLimit } from './limits';

export function utf8Length(text: string): number {
  return /[^\0-\x7f]/.test(text) ? new TextEncoder().encode(text).length : text.length;
}

export function visibleLength(text: string): number {
  return countGraphemes(text);
}

export function fitsLimit(text: string, limit: TextLimit): boolean {
  // The two length checks settle ordinary and enormous text without reading it.
  if (text.length <= limit.characters) return true;
  if (text.length > limit.bytes) return false;
  return utf8Length(text) <= limit.bytes && visibleLength(text) <= limit.characters;
}
