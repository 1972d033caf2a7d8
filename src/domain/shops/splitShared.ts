import { MAX_SHARED_LENGTH } from '../../../shared/limits';
import { isLink } from '../../../shared/links';
import type { Money } from '../money/amounts';
import { findPrices, type FoundPrices } from '../money/findPrices';
import type { PriceFormat } from '../money/readings';
import { extractLinks } from './cleanLink';
import { itemName } from './itemName';

/** What a shop's page or app hands over. Any part may hold any of the three things. */
export interface SharedText {
  title?: string;
  text?: string;
  url?: string;
}

export interface SharedItem {
  /** Empty when there is none. */
  name: string;
  price: Money | null;
  /** What the price could be, where it is not certain. */
  choices: Money[];
  link: string | null;
  /** `tooLong`: nothing was read. `linkTooLong`: all but the link was. */
  problem?: 'tooLong' | 'linkTooLong';
}

/** One word between a separator and the amount: "Lamp, price: 20 €", "Sofa, was 899 €". */
const LABEL = /(?<=[,;|(.!]\s?|\s[-–—]\s)\p{L}+\.?(\s?:)?\s*$/u;

/** In words. */
const LONGEST_NAME_BEFORE_COLON = 5;

/** The lines of the text, with a break in place of each amount. */
function linesAround(text: string, spans: FoundPrices['spans']): string[] {
  const pieces = [...spans, { start: text.length }].map(({ start }, index) =>
    text.slice(spans[index - 1]?.end ?? 0, start)
  );
  const isOneWord = (piece = ''): boolean => /^[^\p{L}]*\p{L}+[^\p{L}]*$/u.test(piece.slice(0, 40));
  return pieces.flatMap((piece, index) => {
    const lines = piece.split(/[\r\n]+/);
    if (index === spans.length) return lines;
    const last = lines.pop() ?? '';
    const isBetweenAmounts = index > 0 && lines.length === 0;
    const label = LABEL.exec(last);
    const nextHasLabel = index + 1 < spans.length && isOneWord(pieces[index + 1]);
    if (isOneWord(last) && (isBetweenAmounts || nextHasLabel)) return lines;
    const name = label && (label[1] || nextHasLabel) ? last.slice(0, label.index) : last;
    // "Oak table: $120" names the thing, where a whole sentence before the colon only leads up to it.
    const isSentence = name.trim().split(' ').length > LONGEST_NAME_BEFORE_COLON;
    return [...lines, isSentence ? name : name.replace(/:\s*$/, '')];
  });
}

/** Splits what was shared or pasted into a name, a price and a link. It reads only the text. */
export function splitShared(
  { title = '', text = '', url = '' }: SharedText,
  format: PriceFormat
): SharedItem {
  if (title.length + text.length + url.length > MAX_SHARED_LENGTH) {
    return { name: '', price: null, choices: [], link: null, problem: 'tooLong' };
  }
  const words = extractLinks(`${title}\n${text}`);
  const [link = null] = [...extractLinks(url).links, ...words.links];
  const { price, choices, spans } = findPrices(words.rest, format);
  const item = { name: itemName(linesAround(words.rest, spans), link), price, choices };
  return link === null || isLink(link)
    ? { ...item, link }
    : { ...item, link: null, problem: 'linkTooLong' };
}
