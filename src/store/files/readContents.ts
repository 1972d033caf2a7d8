import { cached } from '../../domain/cached';
import { beginCheck } from '../../domain/files/checkCopy';
import type { Columns } from '../../domain/files/columns';
import { looksLikeJson, parseCopy, type Copy } from '../../domain/files/copyFormat';
import { ensureUsable, MAX_FILE_BYTES, type UnreadableRow } from '../../domain/files/fileProblem';
import type { Item } from '../../domain/files/item';
import type { DateOrder } from '../../domain/files/readDate';
import { linesOf, readLine } from '../../domain/files/readList';
import { readTable, type Table } from '../../domain/files/readTable';
import { readTableRow, type RowContext } from '../../domain/files/readTableRow';
import { formatOfTable } from '../../domain/files/tableFormat';
import type { PriceFormat } from '../../domain/money/readings';
import { inSteps } from './inSteps';

/** What a file or a pasted text holds. */
export type Contents = { unreadable: UnreadableRow[] } & (
  | { kind: 'copy'; copy: Copy }
  | { kind: 'list'; items: Item[] }
  | { kind: 'table'; items: Item[]; table: Table; ambiguousDate?: string; dateOrder?: DateOrder }
);

export interface Reader {
  device: PriceFormat;
  now: number;
  onProgress(percent: number): void;
}

const isUnreadable = (read: object): read is UnreadableRow => 'cause' in read;

async function readEach<Row, Read extends object>(
  rows: readonly Row[],
  read: (row: Row) => Read | UnreadableRow | null,
  { onProgress }: Reader
): Promise<{ items: Read[]; unreadable: UnreadableRow[] }> {
  const items: Read[] = [];
  const unreadable: UnreadableRow[] = [];
  function readRow(row: Row): void {
    const result = read(row);
    if (result === null) return;
    if (isUnreadable(result)) unreadable.push(result);
    else items.push(result);
  }
  await inSteps(rows, (slice) => slice.forEach(readRow), onProgress);
  return { items, unreadable };
}

export interface TableAnswers {
  columns?: Columns;
  dateOrder?: DateOrder;
}

export async function readTableContents(
  found: Table,
  { columns = found.columns, dateOrder }: TableAnswers,
  reader: Reader
): Promise<Contents> {
  const table = { ...found, columns };
  const format = formatOfTable(table, reader.device, dateOrder);
  const context: RowContext = { ...reader, table, format, prices: cached() };
  const read = await readEach(table.rows, (row) => readTableRow(row, context), reader);
  return { kind: 'table', ...read, table, ambiguousDate: format.ambiguousDate, dateOrder };
}

async function readCopyContents(text: string, { onProgress }: Reader): Promise<Contents> {
  const unchecked = parseCopy(text);
  const { copy, unreadable, checkUrges } = beginCheck(unchecked);
  await inSteps(unchecked.urges, checkUrges, onProgress);
  return { kind: 'copy', copy, unreadable };
}

/** Throws `UnusableFile` if nothing in the text can be used. */
export async function readContents(written: string, reader: Reader): Promise<Contents> {
  ensureUsable(written.length <= MAX_FILE_BYTES, 'tooLarge');
  if (looksLikeJson(written)) return readCopyContents(written, reader);
  const text = written.replace(/\r\n?/g, '\n');
  const table = readTable(text);
  if (table) return readTableContents(table, {}, reader);
  const lines = linesOf(text);
  ensureUsable(lines.length > 0, 'empty');
  return {
    kind: 'list',
    ...(await readEach(lines, (line) => readLine(line, reader.device), reader)),
  };
}
