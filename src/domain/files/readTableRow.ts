import BigNumber from 'bignumber.js';
import { millisecondsInDay } from 'date-fns/constants';

import type { Currency } from '../../../shared/currencies';
import { CATEGORY_NAME_LIMIT, isCoolHours, NOTE_LIMIT } from '../../../shared/limits';
import { isLink } from '../../../shared/links';
import { idSchema } from '../../../shared/records/schemas';
import { fitsLimit } from '../../../shared/text';
import type { Cache } from '../cached';
import { findSigns } from '../money/currencySigns';
import { choicesOf, type PriceFormat } from '../money/readings';
import { readPrice } from '../money/readPrice';
import { cleanLink, extractLinks } from '../shops/cleanLink';
import { cutToFit } from '../shops/itemName';
import { splitShared } from '../shops/splitShared';
import { typedUrgeName } from '../typedNames';
import type { Columns } from './columns';
import { splitNote, unescapeFormula } from './csvFormat';
import type { RowCause, UnreadableRow } from './fileProblem';
import type { Item, ItemHistory } from './item';
import { quickParser } from './quickParser';
import { readDate } from './readDate';
import { withoutMarkers } from './readList';
import type { Table, TableRow } from './readTable';
import type { TableFormat } from './tableFormat';
import { FIELDS, isTotalLabel, readStatus, type Field } from './tableWords';

type RowPrice = Pick<Item, 'price' | 'choices' | 'priceText' | 'currency'>;

export interface RowContext {
  table: Table;
  format: TableFormat;
  device: PriceFormat;
  now: number;
  /** The prices read so far, by their text. A long table repeats most of them. */
  prices: Cache<RowPrice>;
}

/** A row's text for each field, which is empty where the table has no such column. */
type Fields = Record<Field, string>;

const idParser = quickParser(idSchema);
const nameParser = quickParser(typedUrgeName);

class BadCell extends Error {
  constructor(readonly fault: Omit<UnreadableRow, 'row'>) {
    super(fault.cause);
  }
}

function check(condition: boolean, cause: RowCause, text: string): asserts condition {
  if (!condition) throw new BadCell({ cause, text });
}

function timeIn(
  cell: string,
  moment: 'first' | 'last',
  { format, now }: RowContext
): number | undefined {
  if (cell === '') return undefined;
  const time = readDate(cell, format, moment);
  check(time !== undefined, 'date', cell);
  // A day ahead is today, or another device's clock or zone.
  check(time <= now + millisecondsInDay, 'futureDate', cell);
  return Math.min(time, now);
}

function readHistory(fields: Fields, context: RowContext): ItemHistory | undefined {
  if (fields.status === '') return undefined;
  const status = readStatus(fields.status);
  check(status !== undefined, 'status', fields.status);
  const coolHours = fields.coolHours ? Number(fields.coolHours.replace(',', '.')) : undefined;
  check(coolHours === undefined || isCoolHours(coolHours), 'hours', fields.coolHours);
  return {
    status,
    coolHours,
    parkedAt: timeIn(fields.parkedAt, 'first', context),
    decidedAt: timeIn(fields.decidedAt, 'last', context),
  };
}

/** Spreadsheets write 1,250,000 as `1.25E+06`. What comes to no whole cents is left as it is. */
function withoutExponent(cell: string): string {
  if (!/^\d+(?:[.,]\d+)?e[+-]?\d\d?$/i.test(cell)) return cell;
  const amount = new BigNumber(cell.replace(',', '.'));
  return amount.shiftedBy(2).isInteger() ? amount.toFixed() : cell;
}

function readRowPrice(
  { price: priceText, currency: written }: Fields,
  { format, device }: RowContext
): RowPrice {
  const stated = written ? (findSigns(written)[0]?.currencies ?? []) : format.currencies;
  check(stated.length > 0, 'currency', written || priceText);
  const possible: readonly Currency[] = stated.includes(device.currency)
    ? [device.currency]
    : stated;
  const amount = withoutExponent(priceText);
  const readings = possible.map((currency) => readPrice(amount, currency, format.decimalMark));
  const choices = [
    ...new Map(
      readings.flatMap(choicesOf).map((one) => [`${one.minor} ${one.currency}`, one])
    ).values(),
  ];
  const [first] = choices;
  // A sign beside the price may differ from the heading's, but not from its own row's currency.
  const isCertain =
    first !== undefined &&
    choices.length === 1 &&
    readings.every((reading) => 'minor' in reading) &&
    (!written || stated.includes(first.currency));
  return isCertain
    ? { price: first, choices: [] }
    : { price: null, choices, priceText, currency: possible[0] };
}

function priceIn(fields: Fields, context: RowContext): RowPrice {
  // The length tells where the currency ends, whatever the two cells hold.
  const key = `${fields.currency.length} ${fields.currency}${fields.price}`;
  return context.prices(key, () => readRowPrice(fields, context));
}

function readLinkAndNote(fields: Fields, { table }: RowContext): Pick<Item, 'link' | 'note'> {
  if (table.columns.link === undefined) return splitNote(fields.note);
  const written = fields.link;
  const link = cleanLink(written) ?? extractLinks(written).links[0];
  // People also write where they saw it, such as "in the shop on the corner".
  if (link === undefined) return { link: null, note: [fields.note, written].join(' ').trim() };
  check(isLink(link), 'link', written);
  return { link, note: fields.note };
}

/** As Park would have it: on one line, and cut at a word. */
function readName(
  written: string,
  link: string | null,
  device: PriceFormat
): Pick<Item, 'name' | 'link'> {
  const { links, rest } = extractLinks(withoutMarkers(written.normalize()));
  const found = link ?? links.find(isLink) ?? null;
  const name = cutToFit(rest.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  return { name: name || splitShared({ url: found ?? '' }, device).name, link: found };
}

function fieldsIn(cells: readonly string[], columns: Columns): Fields {
  const fields = {} as Fields;
  for (const field of FIELDS) {
    const column = columns[field];
    fields[field] = column === undefined ? '' : unescapeFormula(cells[column] ?? '');
  }
  return fields;
}

function isLabelledAsTotal(name: string, cells: readonly string[]): boolean {
  return name === '' ? cells.some(isTotalLabel) : isTotalLabel(name);
}

function readCells({ row, cells, hasBadQuotes }: TableRow, context: RowContext): Item | null {
  const { columns, width } = context.table;
  const firstText = cells.find(Boolean) ?? '';
  check(!hasBadQuotes, 'quotes', firstText);
  check(cells.length <= width, 'tooManyCells', firstText);

  const fields = fieldsIn(cells, columns);
  const id = fields.id ? idParser.safeParse(fields.id).data : undefined;
  const { link, note = '' } = readLinkAndNote(fields, context);
  if (id === undefined && link === null && isLabelledAsTotal(fields.name, cells)) return null;

  // A name that this app wrote comes back to the letter.
  const isOurs = id !== undefined && nameParser.safeParse(fields.name).success;
  const named = isOurs ? { name: fields.name, link } : readName(fields.name, link, context.device);
  check(isOurs || nameParser.safeParse(named.name).success, 'noName', firstText);
  check(fitsLimit(note, NOTE_LIMIT), 'note', note);
  const { category } = fields;
  check(fitsLimit(category, CATEGORY_NAME_LIMIT), 'category', category);
  const history = readHistory(fields, context);
  return { row, id, ...named, note, category, history, ...priceIn(fields, context) };
}

/** Null for a row of totals. */
export function readTableRow(row: TableRow, context: RowContext): Item | UnreadableRow | null {
  try {
    return readCells(row, context);
  } catch (error) {
    if (error instanceof BadCell) return { row: row.row, ...error.fault };
    throw error;
  }
}
