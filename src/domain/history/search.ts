import { shopOf } from '../../../shared/links';
import type { Urge } from '../../../shared/records';
import type { DecidedUrge, Decision } from '../urges/urges';
import { priceMatcher } from './priceSearch';
import { fold } from '../fold';

export interface HistoryQuery {
  only: Decision | null;
  search: string;
  /** The name that an urge's category is shown under, which a search also looks in. */
  categoryName(categoryId: string | null): string;
}

/** Longer than any name, and short enough that a stray paste cannot stall the search. */
const MAX_SEARCH_LENGTH = 300;

const BLOCK_SIZE = 500;

const searchTexts = new WeakMap<Urge, string>();
const blockTexts = new WeakMap<readonly Urge[], string[]>();

export function searchWords(search: string): string[] {
  return fold(search.slice(0, MAX_SEARCH_LENGTH)).split(/\s+/).filter(Boolean);
}

/** The name on the first line, then the note and the shop. Worked out once for each urge. */
export function searchTextOf(urge: Urge): string {
  let text = searchTexts.get(urge);
  if (text === undefined) {
    const { name, note, link } = urge;
    text = fold(note || link ? `${name}\n${note ?? ''}\n${link ? shopOf(link) : ''}` : name);
    searchTexts.set(urge, text);
  }
  return text;
}

export const countBlocks = (urges: readonly Urge[]): number => Math.ceil(urges.length / BLOCK_SIZE);

export function urgesInBlock(urges: readonly Urge[], block: number): Urge[] {
  return urges.slice(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE);
}

/**
 * All the text of one block of a list, so that one look can rule it out. It is kept, so calling this
 * early makes the first search as quick as the rest.
 */
export function searchTextOfBlock(urges: readonly Urge[], block: number): string {
  const texts = blockTexts.get(urges) ?? [];
  blockTexts.set(urges, texts);
  return (texts[block] ??= urgesInBlock(urges, block).map(searchTextOf).join('\n'));
}

function matcherFor({ only, search, categoryName }: HistoryQuery): (urge: DecidedUrge) => boolean {
  const typed = searchWords(search);
  const words = typed.map((text) => ({ text, isPrice: priceMatcher(text) }));
  // Spaces can be part of one amount, as in "1 234,56 €".
  const isWholePrice = priceMatcher(typed.join(' '));
  // For each category, the words that its name does not supply.
  const missing = new Map<string | null, typeof words>();
  return (urge) => {
    if (only !== null && urge.status !== only) return false;
    let wanted = missing.get(urge.categoryId);
    if (!wanted) {
      const name = fold(categoryName(urge.categoryId));
      wanted = words.filter(({ text }) => !name.includes(text));
      missing.set(urge.categoryId, wanted);
    }
    for (let index = 0; index < wanted.length; index += 1) {
      const { text, isPrice } = wanted[index]!;
      if (!searchTextOf(urge).includes(text) && !isPrice?.(urge)) return !!isWholePrice?.(urge);
    }
    return true;
  };
}

/** The newest matches, newest first. It stops at `limit`, so a long history is not walked for nothing. */
export function findDecided(
  decided: readonly DecidedUrge[],
  query: HistoryQuery,
  limit: number
): DecidedUrge[] {
  const matches = matcherFor(query);
  const found: DecidedUrge[] = [];
  for (let index = decided.length - 1; index >= 0 && found.length < limit; index -= 1) {
    const urge = decided[index];
    if (urge && matches(urge)) found.push(urge);
  }
  return found;
}
