import type { Urge } from '../../../shared/records';
import { searchTextOf, searchWords } from './search';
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
  const byName = new Map<string, Urge>();
  for (const urges of [waiting, decided]) {
    for (let index = urges.length - 1; index >= 0 && byName.size < MOST_OFFERED; index -= 1) {
      const urge = urges[index];
      if (!urge || !searchTextOf(urge).includes(longest)) continue;
      const [name = ''] = searchTextOf(urge).split('\n', 1);
      if (!byName.has(name) && words.every((word) => hasWordStarting(name, word))) {
        byName.set(name, urge);
      }
    }
  }
  return [...byName.values()];
}
