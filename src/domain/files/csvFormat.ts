import { unparse } from 'papaparse';

import { isLink } from '../../../shared/links';
import type { Urge } from '../../../shared/records';
import { priceOf, toMajorText } from '../money/amounts';
import { statusAt } from '../urges/urges';

const COLUMNS = [
  'id',
  'name',
  'price',
  'currency',
  'category',
  'note',
  'parkedAt',
  'coolHours',
  'endsAt',
  'status',
  'decidedAt',
] as const;

type Row = Record<(typeof COLUMNS)[number], string | number | null>;

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Papa's own pattern misses a formula that has a line break in it. Text that only looks escaped
// is escaped too, so that reading it back is exact.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Spreadsheets read the file as UTF-8 only if it starts with the mark. */
export const CSV_HEADER = BYTE_ORDER_MARK + unparse([[...COLUMNS]]);

/** The lines for some urges, to be appended to the header or to earlier lines. */
export function csvLines(
  urges: readonly Urge[],
  categoryName: (id: string) => string | undefined,
  now: number
): string {
  if (urges.length === 0) return '';
  const rows = urges.map((urge): Row => ({
    ...urge,
    price: toMajorText(priceOf(urge)),
    category: (urge.categoryId && categoryName(urge.categoryId)) ?? null,
    note: [urge.note, urge.link].filter(Boolean).join(' '),
    status: statusAt(urge, now),
  }));
  return (
    LINE_END +
    unparse(rows, {
      columns: [...COLUMNS],
      header: false,
      newline: LINE_END,
      escapeFormulae: FORMULA_START,
    })
  );
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** Takes the link off the end of a `note` cell. */
export function splitNote(cell: string): { note: string; link: string | null } {
  const lastWord = cell.lastIndexOf(' ') + 1;
  const link = cell.slice(lastWord);
  return isLink(link) ? { note: cell.slice(0, lastWord).trim(), link } : { note: cell, link: null };
}
