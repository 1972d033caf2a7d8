import { URGE_NAME_LIMIT } from '../../../shared/limits';
import { fitsLimit } from '../../../shared/text';
import type { PriceFormat } from '../money/readings';
import { splitShared, type SharedItem } from './splitShared';

/** No key, emoji aside, adds this many characters at once. */
const SHORTEST_PASTE = 4;

function insertedText(before: string, after: string): string {
  const shortest = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < shortest && before[start] === after[start]) start += 1;
  while (end < shortest - start && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  return after.slice(start, after.length - end);
}

/**
 * Splits a name that has just had a shop's text pasted into it, and is null for any other change.
 * Phones report no paste, so it is told by how much arrived at once.
 */
export function splitPasted(before: string, after: string, format: PriceFormat): SharedItem | null {
  const inserted = insertedText(before, after);
  if (inserted.length < SHORTEST_PASTE) return null;
  const { price, choices, link, problem } = splitShared({ text: inserted }, format);
  const isLongTitle = /\s/.test(inserted.trim()) && !fitsLimit(inserted, URGE_NAME_LIMIT);
  return price || choices.length > 0 || link || problem || isLongTitle
    ? splitShared({ text: after }, format)
    : null;
}
