import { fold } from './fold';

/** What people type beside a number in the app's language, as words with spaces between. */
export interface TypedWords {
  dayCount: string;
  timeOfDay: string;
}

/** The readers know English by themselves. */
export const NO_TYPED_WORDS: TypedWords = { dayCount: '', timeOfDay: '' };

const WORD = /\s*([a-z][a-z']*)\.?\s*/g;

/** `vor 3 Tagen` is `3`. A word between figures becomes a colon, so `18u30` is `18:30`. */
export function withoutWords(typed: string, words: string): string {
  const known = fold(words).replaceAll('.', '').split(' ');
  return fold(typed)
    .replace(WORD, (found, word: string) => (known.includes(word) ? '\n' : found))
    .trim()
    .replace(/\n+/g, ':');
}
