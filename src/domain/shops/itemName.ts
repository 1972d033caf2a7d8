import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { URGE_NAME_LIMIT } from '../../../shared/limits';
import { shopOf } from '../../../shared/links';
import { fitsLimit } from '../../../shared/text';

const SEPARATORS = ' ,;:|·•*~/@=-–—';

/** A loop, as a pattern anchored at the end takes quadratic time on a long run of them. */
function trimSeparators(text: string): string {
  let [start, end] = [0, text.length];
  while (
    start < end &&
    `${SEPARATORS}.!?)]`.includes(text.charAt(start)) &&
    !/^[-.]\d/.test(text.slice(start, start + 2))
  )
    start += 1;
  while (end > start && `${SEPARATORS}([`.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Cuts at a word where there is one, and never inside an emoji. */
export function cutToFit(name: string): string {
  if (fitsLimit(name, URGE_NAME_LIMIT)) return name;
  let kept = '';
  for (const { segment } of graphemeSegments(name)) {
    if (!fitsLimit(kept + segment, URGE_NAME_LIMIT)) break;
    kept += segment;
  }
  const lastSpace = name.lastIndexOf(' ', kept.length);
  return trimSeparators(lastSpace > kept.length / 2 ? name.slice(0, lastSpace) : kept);
}

const lettersOf = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function decoded(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return '';
  }
}

/** An article number has five digits or more, where a model's name has fewer: `s49417613`, `wh1000`. */
const isArticleNumber = (word: string): boolean =>
  word.replace(/\D/g, '').length >= 5 || /^(?=.*\d)[A-Z\d]{9,}$/.test(word);

function wordsOfSegment(segment: string): string[] {
  const words = decoded(segment)
    .replace(/\.[a-z]{2,5}$/, '')
    .split(/[-_+.,\s\p{Cc}]+/u)
    .filter(Boolean);
  const kept = words.filter((word) => !isArticleNumber(word));
  // A lone letter or two before the number says what kind it is: `-p-48213`.
  const endsWithLabel =
    isArticleNumber(words.at(-1) ?? '') && /^[a-z]$|^id$/i.test(kept.at(-1) ?? '');
  return endsWithLabel ? kept.slice(0, -1) : kept;
}

/** The part of a link's path that reads most like a name, or nothing. */
function nameInPath(link: string): string {
  const segments = link
    .replace(/[?#].*/, '')
    .split('/')
    .slice(3)
    .filter((part) => part && !part.includes('='));
  const phrases = segments.map(wordsOfSegment);
  const countWords = (words: string[]): number =>
    words.filter((word) => /^\p{L}{3,}$/u.test(word)).length;
  // A single word is a name only at the end, and only under a section: `/products/lamp`.
  const isName = (words: string[], index: number): boolean =>
    words.length > 1
      ? countWords(words) > 0 && !/^[a-z]{2,3} [a-z]{2}$/i.test(words.join(' '))
      : index > 0 &&
        index === phrases.length - 1 &&
        /^\p{Lu}?\p{Ll}{4,}$/u.test(decoded(segments[index] ?? ''));
  const name = phrases.filter(isName).at(-1)?.join(' ') ?? '';
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function namesShop(text: string, link: string | null): boolean {
  const shop = link ? shopOf(link) : '';
  const letters = lettersOf(text);
  return (
    letters.length > 1 &&
    [shop, ...shop.split('.').slice(0, -1)].some((name) => lettersOf(name) === letters)
  );
}

/** Shops' apps lead in with this and no colon. "Check out these:" still names nothing. */
const CHECK_OUT = /^Check out (?:this |these |the )?(?=.*[^:!]$)/;

/** "Look at this: Lamp" starts with a sentence, where "Zelda: Tears of the Kingdom" does not. */
function withoutLeadIn(line: string, link: string | null): string {
  const [, head = '', rest = ''] = /^([^:!]{1,60})[:!] (.+)$/.exec(line) ?? [];
  const words = head.trim().split(' ');
  const lastWord = words.at(-1) ?? '';
  const isSentence =
    words.length > 1 &&
    !/\d/.test(head) &&
    /^\p{Ll}/u.test(lastWord) &&
    !/^\p{Ll}+$/u.test(rest.split(' ')[0] ?? '');
  const isInPath = link !== null && lettersOf(nameInPath(link)).includes(lettersOf(head));
  return (isSentence && !isInPath) || namesShop(lastWord, link)
    ? rest
    : line.replace(CHECK_OUT, '');
}

/** A page's title ends with the shop: "Lamp | Shop". */
function withoutShop(line: string, link: string | null): string {
  const parts = line.split(/(?= [-–—|·:] )/);
  const shopAt = parts.findIndex((part, index) => index > 0 && namesShop(part, link));
  return shopAt > 0 ? parts.slice(0, shopAt).join('') : line;
}

/** The first line that says something, else the words in the link's path, else the shop. */
export function itemName(lines: readonly string[], link: string | null): string {
  const said = lines
    .map((line) =>
      withoutShop(withoutLeadIn(line.replace(/[\s\p{Cc}]+/gu, ' ').trim(), link), link)
    )
    .filter((line) => /[\p{L}\p{N}\p{So}]/u.test(line) && !namesShop(line, link));
  // "Look at this:" and "Check this out!" give way to anything that names the thing.
  const line =
    said.find((text) => !/[:!]$/.test(text)) ??
    (link
      ? nameInPath(link) || (said.find((text) => text.endsWith('!')) ?? shopOf(link))
      : said[0]);
  return cutToFit(trimSeparators(line ?? ''));
}
