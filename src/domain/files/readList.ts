import type { PriceFormat } from '../money/readings';
import { splitShared } from '../shops/splitShared';
import { ensureWithinRecordLimit, type UnreadableRow } from './fileProblem';
import type { Item } from './item';
import { headingRanks, isTotalLabel } from './tableWords';

export interface ListLine {
  row: number;
  text: string;
}

/** A bullet, a number or a tick box before a line, as notes apps copy them. */
const MARKERS =
  /^[^\S\n]*(?:(?:[-*+–—]|\d{1,3}[.)]|\[[ xX]?\])[^\S\n]+|[•◦▪‣·☐☑✓✔][^\S\n]*){1,2}/gm;

export function withoutMarkers(text: string): string {
  return text.replace(MARKERS, '');
}

/** The lines that say something. Line ends must be `\n`. */
export function linesOf(text: string): ListLine[] {
  const lines: ListLine[] = [];
  // Not `split`, which would walk the whole of a file that is far past the limit.
  for (let start = 0, row = 1; start < text.length; row += 1) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    const line = text.slice(start, end).trim();
    if (/[\p{L}\p{N}\p{So}]/u.test(line)) ensureWithinRecordLimit(lines.push({ row, text: line }));
    start = end;
  }
  return lines;
}

/** Null for a line that names no thing: a heading or a total. */
export function readLine(
  { row, text }: ListLine,
  format: PriceFormat
): Item | UnreadableRow | null {
  const { problem, ...item } = splitShared({ text: withoutMarkers(text) }, format);
  if (problem) return { row, cause: problem === 'tooLong' ? 'lineTooLong' : 'link', text };
  const isBare = item.link === null && item.price === null && item.choices.length === 0;
  const isHeading = /^#+ |^```|:$/.test(text) || 'name' in headingRanks(text);
  if ((isBare && isHeading) || (item.link === null && isTotalLabel(item.name))) return null;
  return item.name === '' ? { row, cause: 'noName', text } : { row, ...item };
}
