import { findSigns } from '../money/currencySigns';
import { readPrice } from '../money/readPrice';
import { cleanLink } from '../shops/cleanLink';
import { FIELDS, headingRanks, mentions, type Field } from './tableWords';

/** Which column, counted from 0, holds each field. */
export type Columns = Partial<Record<Field, number>>;

type Rows = readonly (readonly string[])[];

/** `Item price` mentions two fields, and is the first of them in this order. */
const BY_MENTION: Field[] = ['link', 'price', 'category', 'name', 'note'];

const isTaken = (columns: Columns, column: number): boolean =>
  Object.values(columns).includes(column);

export function columnsWithKnownHeadings(headings: readonly string[]): Columns {
  const columns: Columns = {};
  const ranksByColumn = headings.map(headingRanks);
  for (const field of FIELDS) {
    const ranks = ranksByColumn.map((byField, column) =>
      isTaken(columns, column) ? Infinity : (byField[field] ?? Infinity)
    );
    const best = Math.min(...ranks);
    if (best < Infinity) columns[field] = ranks.indexOf(best);
  }
  return columns;
}

/** An amount with at most a sign beside it. */
export function isAmount(cell: string): boolean {
  if (!/\d/.test(cell) || /\p{L}{4}|\d[./-]\d{1,2}[./-]\d/u.test(cell)) return false;
  const reading = readPrice(cell, 'EUR', '');
  return 'minor' in reading || reading.problem === 'whichCurrency';
}

const isWrittenAsPrice = (cell: string): boolean =>
  isAmount(cell) && (findSigns(cell).length > 0 || /\d[.,]\d\d$/.test(cell));
const isAddress = (cell: string): boolean => /^(?:https?:|www\.)/i.test(cell) && !!cleanLink(cell);
const isWording = (cell: string): boolean => /\p{L}{2}/u.test(cell) && !isAmount(cell);

/** The free columns in which most of what is filled in passes `test`. */
function columnsWhere(rows: Rows, columns: Columns, test: (cell: string) => boolean): number[] {
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  return Array.from({ length: width }, (_, column) => column).filter((column) => {
    const filled = rows.map((cells) => cells[column] ?? '').filter(Boolean);
    return !isTaken(columns, column) && filled.filter(test).length > filled.length / 2;
  });
}

/** Under a heading, plain numbers may be a count. Two columns of prices are left to the user. */
function priceColumn(rows: Rows, columns: Columns, hasHeadings: boolean): number | undefined {
  const written = columnsWhere(rows, columns, isWrittenAsPrice);
  const found = written.length > 0 || hasHeadings ? written : columnsWhere(rows, columns, isAmount);
  return found.length === 1 ? found[0] : undefined;
}

/** Finds the columns by their headings, and failing that by what some of the rows hold. */
export function findColumns(headings: readonly string[], sample: Rows): Columns {
  const columns = columnsWithKnownHeadings(headings);
  for (const field of BY_MENTION) {
    const column = headings.findIndex(
      (heading, index) => !isTaken(columns, index) && mentions(heading, field)
    );
    if (column >= 0) columns[field] ??= column;
  }
  columns.link ??= columnsWhere(sample, columns, isAddress)[0];
  columns.price ??= priceColumn(sample, columns, headings.length > 0);
  columns.name ??= columnsWhere(sample, columns, isWording)[0];
  return columns;
}

/** A column holds one field, so giving it to `field` takes it from any other. */
export function withColumn(columns: Columns, field: Field, column: number | undefined): Columns {
  const others = Object.entries(columns).filter(([, held]) => held !== column);
  return { ...Object.fromEntries(others), [field]: column };
}
