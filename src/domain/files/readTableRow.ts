import BigNumber from 'bignumber.js';
import { millisecondsInDay } from 'date-fns/constants';

import type { Currency } from '../../../shared/currencies';
import { CATEGORY_NAME_LIMIT, isCoolHours, NOTE_LIMIT } from '../../../shared/limits';
import { isLink } from '../../../shared/links';
import { idSchema } from '../../../shared/records/schemas';
import { fitsLimit } from '../../../shared/text';
import { findSigns } from '../money/currencySigns';
import { choicesOf, type PriceFormat } from '../money/readings';
import { readPrice } from '../money/readPrice';
import { cleanLink, extractLinks } from '../shops/cleanLink';
import { cutToFit } from '../shops/itemName';
import { splitShared } from '../shops/splitShared';
import { typedUrgeName } from '../typedNames';
import { splitNote, unescapeFormula } from './csvFormat';
import type { RowCause, UnreadableRow } from './fileProblem';
import type { Item, ItemHistory } from './item';
import { readDate } from './readDate';
import { withoutMarkers } from './readList';
import type { Table, TableRow } from './readTable';
import type { TableFormat } from './tableFormat';
import { isTotalLabel, readStatus, type Field } from './tableWords';

export interface RowContext {
  table: Table;
  format: TableFormat;
  device: PriceFormat;
  now: number;
}

type Cell = (field: Field) => string;

class BadCell extends Error {
  constructor(readonly fault: Omit<UnreadableRow, 'row'>) {
    super(fault.cause);
  }
}

function check(condition: boolean, cause: RowCause, text: string): asserts condition {
  if (!condition) throw new BadCell({ cause, text });
}

function readHistory(cell: Cell, { format, now }: RowContext): ItemHistory | undefined {
  if (cell('status') === '') return undefined;
  const status = readStatus(cell('status'));
  check(status !== undefined, 'status', cell('status'));

  function timeIn(field: Field, moment: 'first' | 'last'): number | undefined {
    if (cell(field) === '') return undefined;
    const time = readDate(cell(field), format, moment);
    check(time !== undefined, 'date', cell(field));
    // A day ahead is today, or another device's clock or zone.
    check(time <= now + millisecondsInDay, 'futureDate', cell(field));
    return Math.min(time, now);
  }
  const coolHours = cell('coolHours') ? Number(cell('coolHours').replace(',', '.')) : undefined;
  check(coolHours === undefined || isCoolHours(coolHours), 'hours', cell('coolHours'));
  return {
    status,
    coolHours,
    parkedAt: timeIn('parkedAt', 'first'),
    decidedAt: timeIn('decidedAt', 'last'),
  };
}

/** Spreadsheets write 1,250,000 as `1.25E+06`. What comes to no whole cents is left as it is. */
function withoutExponent(cell: string): string {
  if (!/^\d+(?:[.,]\d+)?e[+-]?\d\d?$/i.test(cell)) return cell;
  const amount = new BigNumber(cell.replace(',', '.'));
  return amount.shiftedBy(2).isInteger() ? amount.toFixed() : cell;
}

function readRowPrice(
  cell: Cell,
  { format, device }: RowContext
): Pick<Item, 'price' | 'choices' | 'priceText' | 'currency'> {
  const [priceText, written] = [cell('price'), cell('currency')];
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

function readLinkAndNote(cell: Cell, { table }: RowContext): Pick<Item, 'link' | 'note'> {
  if (table.columns.link === undefined) return splitNote(cell('note'));
  const written = cell('link');
  const link = cleanLink(written) ?? extractLinks(written).links[0];
  // People also write where they saw it, such as "in the shop on the corner".
  if (link === undefined) return { link: null, note: [cell('note'), written].join(' ').trim() };
  check(isLink(link), 'link', written);
  return { link, note: cell('note') };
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

function readCells({ row, cells, hasBadQuotes }: TableRow, context: RowContext): Item | null {
  const { columns, width } = context.table;
  const cell: Cell = (field) => unescapeFormula(cells[columns[field] ?? -1] ?? '');
  const firstText = cells.find(Boolean) ?? '';
  check(!hasBadQuotes, 'quotes', firstText);
  check(cells.length <= width, 'tooManyCells', firstText);

  const id = idSchema.safeParse(cell('id')).data;
  const { link, note = '' } = readLinkAndNote(cell, context);
  const isLabelled =
    isTotalLabel(cell('name')) || (cell('name') === '' && cells.some(isTotalLabel));
  if (id === undefined && link === null && isLabelled) return null;

  // A name that this app wrote comes back to the letter.
  const isOurs = id !== undefined && typedUrgeName.safeParse(cell('name')).success;
  const named = isOurs
    ? { name: cell('name'), link }
    : readName(cell('name'), link, context.device);
  check(isOurs || typedUrgeName.safeParse(named.name).success, 'noName', firstText);
  check(fitsLimit(note, NOTE_LIMIT), 'note', note);
  const category = cell('category');
  check(fitsLimit(category, CATEGORY_NAME_LIMIT), 'category', category);
  const history = readHistory(cell, context);
  return { row, id, ...named, note, category, history, ...readRowPrice(cell, context) };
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
