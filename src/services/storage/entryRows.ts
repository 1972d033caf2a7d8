import { CURRENCIES } from '../../../shared/currencies';
import {
  THEME_IDS,
  URGE_STATUSES,
  type Category,
  type Settings,
  type Urge,
} from '../../../shared/records';
import type { DocumentEntry, StoredEntry } from './entries';

type Check = (value: unknown) => boolean;
type Columns<Row> = Record<Exclude<keyof Row, 'deleted'>, Check>;

// Input meets the full schemas before it is saved. These checks only have to notice damage, and
// they run on every record at every launch.
const text: Check = (value) => typeof value === 'string';
const time: Check = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));
const whole: Check = Number.isSafeInteger;
const flag: Check = (value) => typeof value === 'boolean';
const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const oneOf =
  (values: readonly unknown[]): Check =>
  (value) =>
    values.includes(value);

const TOMBSTONE = { id: text, updatedAt: time };

/** A row is `[kind, queued, ...columns]`. The order is the stored format: a change needs a migration. */
const COLUMNS = {
  urge: Object.entries({
    ...TOMBSTONE,
    name: text,
    priceMinor: whole,
    currency: oneOf(CURRENCIES),
    categoryId: orNull(text),
    note: orNull(text),
    parkedAt: time,
    coolHours: whole,
    endsAt: time,
    status: oneOf(URGE_STATUSES),
    decidedAt: orNull(time),
  } satisfies Columns<Urge>),
  category: Object.entries({
    ...TOMBSTONE,
    name: text,
    emoji: text,
    cleanSince: time,
    bestStreakDays: whole,
    createdAt: time,
  } satisfies Columns<Category>),
  settings: Object.entries({
    updatedAt: time,
    currency: oneOf(CURRENCIES),
    themeId: oneOf(THEME_IDS),
    defaultCoolHours: whole,
    notificationsOn: flag,
  } satisfies Columns<Settings>),
  document: Object.entries({ id: text, value: () => true } satisfies Columns<
    DocumentEntry['record']
  >),
};
const TOMBSTONE_COLUMNS = Object.entries(TOMBSTONE);
const LEADING_CELLS = 2;

export function toRow({ kind, queued, record }: StoredEntry): unknown[] {
  const columns = 'deleted' in record && record.deleted ? TOMBSTONE_COLUMNS : COLUMNS[kind];
  return [kind, queued ? 1 : 0, ...columns.map(([name]) => record[name as keyof typeof record])];
}

const isKind = oneOf(Object.keys(COLUMNS));

const categoryIds = new Map<unknown, unknown>();

/** Parsing gives every urge its own copy of these two, which adds up over a long history. */
function shareRepeatedText(urge: Record<string, unknown>): void {
  if (urge.updatedAt === urge.decidedAt) urge.updatedAt = urge.decidedAt;
  if (!urge.categoryId) return;
  urge.categoryId = categoryIds.get(urge.categoryId) ?? urge.categoryId;
  categoryIds.set(urge.categoryId, urge.categoryId);
}

/** Undefined for a damaged row. */
function fromRow(row: unknown): StoredEntry | undefined {
  if (!Array.isArray(row) || !isKind(row[0])) return undefined;
  const kind = row[0] as StoredEntry['kind'];
  const deletable = kind === 'urge' || kind === 'category';
  const deleted = deletable && row.length === LEADING_CELLS + TOMBSTONE_COLUMNS.length;
  const record: Record<string, unknown> = deletable ? { deleted } : {};
  let cell = LEADING_CELLS;
  for (const column of deleted ? TOMBSTONE_COLUMNS : COLUMNS[kind]) {
    const value: unknown = row[cell++];
    if (!column[1](value)) return undefined;
    record[column[0]] = value;
  }
  if (kind === 'urge') shareRepeatedText(record);
  const isDecided = record.status === 'kept' || record.status === 'bought';
  if (isDecided !== Boolean(record.decidedAt)) return undefined;
  return { kind, queued: row[1] !== 0, record } as unknown as StoredEntry;
}

export function isSameEntry(
  left: StoredEntry | undefined,
  right: StoredEntry | undefined
): boolean {
  if (left === right) return true;
  if (!left || !right) return false;
  return JSON.stringify(toRow(left)) === JSON.stringify(toRow(right));
}

export function fromRows(rows: readonly unknown[]): StoredEntry[] {
  return rows.map(fromRow).filter((entry) => entry !== undefined);
}
