import { t } from './index';

export const GENERAL_EMOJI = '🛍️';

// Old enough that every supported phone and browser can draw them.
const BY_SUBJECT = {
  coffee: '☕',
  clothes: '👕',
  shoes: '👟',
  beauty: '💄',
  jewellery: '💍',
  gadgets: '🎧',
  apps: '📱',
  games: '🎮',
  books: '📚',
  takeaway: '🥡',
  sweets: '🍫',
  drinks: '🍷',
  home: '🛋️',
  plants: '🌱',
  crafts: '🎨',
  sport: '🚲',
  travel: '✈️',
} as const;

export const COMMON_EMOJI: readonly string[] = [GENERAL_EMOJI, ...Object.values(BY_SUBJECT)];

const wordsOf = (text: string): string[] =>
  text
    .normalize()
    .toLowerCase()
    .split(/[\s,.&/+'’-]+/);

/** The emoji for the last word of the name that has one: "Coffee table books" are books. */
export function emojiForName(name: string): string {
  const subjects = Object.keys(BY_SUBJECT) as (keyof typeof BY_SUBJECT)[];
  const byWord = new Map(
    subjects.flatMap((subject) =>
      wordsOf(t(`emojiWords.${subject}`)).map((word) => [word, BY_SUBJECT[subject]] as const)
    )
  );
  return (
    wordsOf(name)
      .flatMap((word) => byWord.get(word) ?? [])
      .at(-1) ?? GENERAL_EMOJI
  );
}
