import type { Urge } from '../../../shared/records';
import { countBlocks, searchTextOf, searchTextOfBlock, searchWords, urgesInBlock } from './search';
import type { SortedUrges } from './urgeIndex';

const MOST_OFFERED = 3;
const SHORTEST_QUERY = 2;

const isWordCharacter = /[\p{L}\p{N}]/u;

function hasWordStarting(name: string, start: string): boolean {
  for (let at = name.indexOf(start); at !== -1; at = name.indexOf(start, at + 1)) {
    if (!isWordCharacter.test(name.charAt(at - 1))) return true;
  }
  return false;
}

/** Earlier urges with a word that starts like each one typed: the latest of each name, waiting ones first. */
export function findRepeats({ waiting, decided }: SortedUrges, typed: string): Urge[] {
  const words = searchWords(typed);
  if (words.join('').length < SHORTEST_QUERY) return [];
  const longest = words.reduce((left, right) => (right.length > left.length ? right : left));
  const isLike = (name: string): boolean => words.every((word) => hasWordStarting(name, word));
  const byName = new Map<string, Urge>();
  function consider(urge: Urge): void {
    if (byName.size === MOST_OFFERED || !searchTextOf(urge).includes(longest)) return;
    const [name = ''] = searchTextOf(urge).split('\n', 1);
    if (!byName.has(name) && isLike(name)) byName.set(name, urge);
  }
  for (const urges of [waiting, decided]) {
    for (let block = countBlocks(urges) - 1; block >= 0 && byName.size < MOST_OFFERED; block -= 1) {
      if (!searchTextOfBlock(urges, block).includes(longest)) continue;
      urgesInBlock(urges, block).reverse().forEach(consider);
    }
  }
  return [...byName.values()];
}
