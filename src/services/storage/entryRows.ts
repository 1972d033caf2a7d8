import { CURRENCIES } from '../../../shared/currencies';
import { THEME_IDS } from '../../../shared/records';
import type { StoredEntry } from './entries';

export { isSameEntry } from './entries';

type Check = (value: unknown) => boolean;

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
    status: oneOf(['cooling', 'ready', 'kept', 'bought']),
    decidedAt: orNull(time),
  }),
  category: Object.entries({
    ...TOMBSTONE,
    name: text,
    emoji: text,
    cleanSince: time,
    bestStreakDays: whole,
    createdAt: time,
  }),
  settings: Object.entries({
    updatedAt: time,
    currency: oneOf(CURRENCIES),
    themeId: oneOf(THEME_IDS),
    defaultCoolHours: whole,
    notificationsOn: flag,
  }),
  document: Object.entries({ id: text, value: () => true }),
};
const TOMBSTONE_COLUMNS = Object.entries(TOMBSTONE);
const LEADING_CELLS = 2;

export function toRow(entry: StoredEntry): unknown {
  return entry;
}

const isKind = oneOf(Object.keys(COLUMNS));

function fromNamedRow(row: unknown): StoredEntry | undefined {
  const { kind, record } = Object(row) as StoredEntry;
  if (!isKind(kind)) return undefined;
  const fields = Object(record) as Record<string, unknown>;
  const columns = fields.deleted ? TOMBSTONE_COLUMNS : COLUMNS[kind];
  return columns.every(([name, check]) => check(fields[name])) ? (row as StoredEntry) : undefined;
}

/** Undefined for a damaged row. */
function fromRow(row: unknown): StoredEntry | undefined {
  if (!Array.isArray(row)) return fromNamedRow(row);
  if (!isKind(row[0])) return undefined;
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
  const isDecided = record.status === 'kept' || record.status === 'bought';
  if (isDecided !== Boolean(record.decidedAt)) return undefined;
  return { kind, queued: row[1] !== 0, record } as unknown as StoredEntry;
}

export function fromRows(rows: readonly unknown[]): StoredEntry[] {
  return rows.map(fromRow).filter((entry) => entry !== undefined);
}
