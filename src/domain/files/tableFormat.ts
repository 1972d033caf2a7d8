import type { Currency } from '../../../shared/currencies';
import { findSigns } from '../money/currencySigns';
import type { PriceFormat } from '../money/readings';
import { findDateOrder, type DateFormat, type DateOrder } from './readDate';
import type { Table } from './readTable';
import type { Field } from './tableWords';

/** How one table writes its values, as far as the table itself shows it. */
export interface TableFormat extends DateFormat {
  decimalMark: string;
  /** What a price with no sign could be in. */
  currencies: readonly Currency[];
  /** A date that could be read two ways, for the user to settle. */
  ambiguousDate: string | undefined;
}

function cellsIn({ rows, columns }: Table, field: Field): string[] {
  const column = columns[field];
  return column === undefined ? [] : rows.map(({ cells }) => cells[column] ?? '');
}

/** One `12,50` settles what the file means by `1.299`. */
function decimalMarkIn(prices: readonly string[]): string | undefined {
  const marks = new Set(
    [...new Set(prices)].flatMap((cell) => /\d([.,])\d\d?(?![\d.,])/.exec(cell)?.[1] ?? [])
  );
  return marks.size === 1 ? [...marks][0] : undefined;
}

export function formatOfTable(table: Table, device: PriceFormat, chosen?: DateOrder): TableFormat {
  const { headings, columns } = table;
  // The dates of a row with no status are not used.
  const statuses = cellsIn(table, 'status');
  const datesIn = (field: Field): string[] =>
    cellsIn(table, field).filter((_, index) => statuses[index]);
  const found = findDateOrder(datesIn('parkedAt').concat(datesIn('decidedAt')));
  const isOurExport = headings[columns.parkedAt ?? -1]?.toLowerCase() === 'parkedat';
  return {
    order: typeof found === 'string' ? found : (chosen ?? 'dayFirst'),
    ambiguousDate: typeof found === 'string' ? undefined : found.ambiguous,
    // A spreadsheet that drops the `Z` from our export's times keeps their digits.
    zone: isOurExport ? 'utc' : 'local',
    decimalMark: decimalMarkIn(cellsIn(table, 'price')) ?? device.decimalMark,
    currencies: findSigns(headings[columns.price ?? -1] ?? '')[0]?.currencies ?? [device.currency],
  };
}
