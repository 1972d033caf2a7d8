import { parse } from 'papaparse';

import { columnsWithKnownHeadings, findColumns, isAmount, type Columns } from './columns';
import { ensureWithinRecordLimit } from './fileProblem';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  hasBadQuotes: boolean;
}

export interface Table {
  /** Empty when there are none. */
  headings: string[];
  /** How many cells a row should have. */
  width: number;
  rows: TableRow[];
  columns: Columns;
}

// Papa's own guess is thrown by a title above the headings, and by decimal commas.
const SEPARATORS = ['\t', ';', ',', '; ', ', ', '|'];
/** Found inside names too, so without headings they count only if each line ends in an amount. */
const WEAK_SEPARATORS = [', ', ',', ' - ', ' – ', ' — ', ': '];

const SAMPLE_ROWS = 40;
const SAMPLE_LENGTH = 100_000;

/** Not a blank line, bare separators, a rule or a code fence. */
const saysSomething = (cell: string): boolean => /[\p{L}\p{N}\p{So}]/u.test(cell);

function readRows(
  text: string,
  delimiter: string,
  isEnough: (count: number) => boolean
): TableRow[] {
  const rows: TableRow[] = [];
  let row = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Its fast mode splits the whole text before the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      row += 1;
      if (!data.some(saysSomething)) return;
      rows.push({ row, cells: data.map((cell) => cell.trim()), hasBadQuotes: errors.length > 0 });
      if (isEnough(rows.length)) parser.abort();
    },
  });
  return rows;
}

function commonest(values: readonly number[]): number {
  const countOf = (value: number): number => values.filter((other) => other === value).length;
  return values.reduce(
    (best, value) => (countOf(value) > countOf(best) ? value : best),
    values[0] ?? 0
  );
}

interface Layout {
  separator: string;
  sample: TableRow[];
  /** The index of the row of headings, or -1. */
  headingsAt: number;
}

const cellsOf = (rows: readonly TableRow[]): string[][] => rows.map(({ cells }) => cells);
const widthOf = (rows: readonly TableRow[]): number =>
  commonest(rows.map(({ cells }) => cells.length));

function countKnown({ cells }: TableRow): number {
  return Object.keys(columnsWithKnownHeadings(cells.slice(0, 100))).length;
}

/** The separator and row that give the most known headings, and then the most rows that fit them. */
function layoutByHeadings(sampleWith: (separator: string) => TableRow[]): Layout | undefined {
  const layouts = SEPARATORS.flatMap((separator) => {
    const sample = sampleWith(separator);
    return sample.map((headings, headingsAt) => {
      const fitting = sample.filter(({ cells }) => cells.length === headings.cells.length).length;
      return { separator, sample, headingsAt, known: countKnown(headings), fitting };
    });
  });
  return layouts
    .filter(({ known }) => known >= 2)
    .sort((left, right) => right.known - left.known || right.fitting - left.fitting)[0];
}

/** Headings that we do not know: a full row without a number, above the first amount. */
function unknownHeadingsAt(sample: readonly TableRow[]): number {
  const firstAmount = sample.findIndex(({ cells }) => cells.some(isAmount));
  const column = sample[firstAmount]?.cells.findIndex(isAmount) ?? 0;
  return sample
    .slice(0, Math.max(0, firstAmount))
    .findIndex(
      ({ cells }) =>
        cells.every((cell) => !/\d/.test(cell)) && !!cells[0] && !!cells[column] && cells.length > 1
    );
}

function layoutByCells(sampleWith: (separator: string) => TableRow[]): Layout | undefined {
  for (const separator of ['\t', ';', ...WEAK_SEPARATORS]) {
    const sample = sampleWith(separator);
    const headingsAt = unknownHeadingsAt(sample);
    const rows = sample.slice(headingsAt + 1);
    const width = widthOf(rows);
    const isRegular = ({ cells }: TableRow): boolean =>
      cells.length === width &&
      (headingsAt >= 0 ? cells.some(isAmount) : isAmount(cells.at(-1) ?? '')) &&
      // The comma of `Sofa 1,299` separates nothing.
      !(
        separator === ',' &&
        cells.some((cell, at) => /\d$/.test(cell) && /^\d/.test(cells[at + 1] ?? ''))
      );
    const isTable = WEAK_SEPARATORS.includes(separator)
      ? rows.length > 1 && rows.every(isRegular)
      : separator === '\t' || rows.some(isRegular);
    if (width > 1 && isTable) return { separator, sample, headingsAt };
  }
  return undefined;
}

/** A row of units, such as `EUR` under `Price`, belongs to the headings. */
function isUnits(row: TableRow | undefined, { name, link }: Columns): row is TableRow {
  const cellAt = (column = -1): string => row?.cells[column] ?? '';
  const isUnnamed = /^(?:[([].*[)\]]|-)?$/.test(cellAt(name)) && !cellAt(link).includes('.');
  return row !== undefined && isUnnamed && row.cells.every((cell) => !/\d/.test(cell));
}

/** Undefined for text that has no columns. Line ends must be `\n`. */
export function readTable(text: string): Table | undefined {
  const start = text.slice(0, SAMPLE_LENGTH);
  const sampleWith = (separator: string): TableRow[] =>
    readRows(start, separator, (count) => count >= SAMPLE_ROWS);
  const layout = layoutByHeadings(sampleWith) ?? layoutByCells(sampleWith);
  if (!layout) return undefined;

  const { separator, sample, headingsAt } = layout;
  const named = sample[headingsAt]?.cells ?? [];
  const below = sample.slice(headingsAt + 1);
  const columns = findColumns(named, cellsOf(below));
  const units = named.length > 0 && isUnits(below[0], columns) ? below[0].cells : undefined;
  const skipped = headingsAt + (units ? 2 : 1);

  const rows = readRows(text, separator, (count) => {
    ensureWithinRecordLimit(count - skipped);
    return false;
  }).slice(skipped);
  const lastFilled = Math.max(...cellsOf(below).map((cells) => cells.findLastIndex(Boolean)));
  return {
    headings: named.map((heading, column) => [heading, units?.[column]].filter(Boolean).join(' ')),
    // Every row may end with a separator that the headings lack.
    width:
      named.length > lastFilled
        ? Math.max(named.length, widthOf(below))
        : named.length || widthOf(below),
    rows,
    columns,
  };
}
