import { CURRENCIES } from '../../../shared/currencies';
import { THEME_IDS } from '../../../shared/records';
import { supersedes } from '../../../shared/records/merge';
import { documentEntry, idOf, isDeletion, isEntry, type StoredEntry } from './entries';
import type { KeyValueStore } from './keyValueStore';
import { ROOT_KEY } from './layout';
import { DAMAGE_SEEN, damageEntry, isDamage, setAsideEntry } from './setAside';

// Format 1 is only read. A value is a header line, then rows of `[kind, queued, ...columns]`.

const TOMBSTONE = 'id updatedAt';
const COLUMNS = new Map([
  [
    'urge',
    `${TOMBSTONE} name priceMinor currency categoryId note parkedAt coolHours endsAt status decidedAt`,
  ],
  ['category', `${TOMBSTONE} name emoji cleanSince bestStreakDays createdAt`],
  ['settings', 'updatedAt currency themeId defaultCoolHours notificationsOn'],
  ['document', 'id value'],
]);
const CHOICES: Record<string, readonly unknown[]> = {
  currency: CURRENCIES,
  status: ['cooling', 'ready', 'kept', 'bought'],
  themeId: THEME_IDS,
  notificationsOn: [true, false],
};

function isValid(column: string, value: unknown): boolean {
  if (CHOICES[column]) return CHOICES[column].includes(value);
  if (/(Minor|Hours|Days)$/.test(column)) return Number.isSafeInteger(value);
  if (value === null) return ['categoryId', 'note', 'decidedAt'].includes(column);
  return typeof value === 'string' && !(/(At|Since)$/.test(column) && isNaN(Date.parse(value)));
}

export const isFormat1Key = (key: string): boolean =>
  key !== ROOT_KEY && /^(records\/|set-aside\/|(summary|journal|erasure)$)/.test(key);

export const isFormat1 = (rootText: string | null, keys: readonly string[]): boolean =>
  keys.some(isFormat1Key) || rootText?.includes('["settings",') === true;

function parse(line = ''): Record<string, unknown> {
  try {
    return Object(JSON.parse(line));
  } catch {
    return {};
  }
}

function entryIn(line: string): StoredEntry | undefined {
  const row = parse(line);
  const [kind, queued, ...cells] = Array.isArray(row) ? row : [];
  const canBeDeleted = kind === 'urge' || kind === 'category';
  const deleted = canBeDeleted && cells.length === 2;
  const columns = (deleted ? TOMBSTONE : COLUMNS.get(kind))?.split(' ');
  if (!columns?.every((name, index) => name === 'value' || isValid(name, cells[index]))) return;
  const record = Object.fromEntries(columns.map((name, index) => [name, cells[index]]));
  if (canBeDeleted) record.deleted = deleted;
  const { status, decidedAt, updatedAt } = record;
  if ((status === 'kept' || status === 'bought') !== Boolean(decidedAt)) return undefined;
  // Nothing edited a purchase, so its last change is when it was entered.
  if (status === 'bought' && updatedAt !== decidedAt) record.decisionEnteredAt = updatedAt;
  return { kind, queued: queued !== 0, record } as StoredEntry;
}

/** The entries of a value, followed by the record of its damage if it has any. */
function entriesIn(name: string, value: string): StoredEntry[] {
  const [header = '', ...lines] = value.split('\n');
  const { version, rows } = parse(header);
  const read = lines.map(entryIn);
  const entries = read.filter((entry) => entry !== undefined);
  if (version === 1 && rows === lines.length && rows === entries.length) return entries;
  const damagedLines = lines.filter((_, index) => !read[index]);
  return [...entries, damageEntry(`${name}/format-1`, [header, ...damagedLines])];
}

/** Android could write a journal that is too big to read. What it held is then lost. */
function asDamageIfTooBig(error: unknown): string[] {
  if (!/CursorWindow/.test(String(error))) throw error;
  return [''];
}

/** Everything that format 1 holds, with a stopped action or erasure carried to its end. */
export async function readFormat1(
  storage: KeyValueStore,
  storedKeys: readonly string[]
): Promise<StoredEntry[]> {
  const byId = new Map<string, StoredEntry>();
  const add = (entry: StoredEntry): unknown => byId.set(idOf(entry), entry);
  const numberOf = (key: string): number => Number(key.split('/')[2]) || 0;
  const keys = [ROOT_KEY, ...storedKeys.filter((key) => isFormat1Key(key) && key.includes('/'))];
  keys.sort((left, right) => numberOf(left) - numberOf(right));
  const [erasure, ...values] = await storage.read(['erasure', ...keys]);
  const [journal] = await storage.read(['journal']).catch(asDamageIfTooBig);

  keys.forEach((key, index) => {
    const value = values[index] ?? '';
    if (key.startsWith('records/')) entriesIn(key.slice('records/'.length), value).forEach(add);
    // A copy was of a whole bucket, whose good rows live on or have been deleted since.
    else
      add(
        setAsideEntry(
          key,
          value.split('\n').filter((line) => !isDamage(key) || !entryIn(line))
        )
      );
  });
  const seen = byId.get(DAMAGE_SEEN);
  if (seen?.kind === 'document') {
    add(documentEntry(DAMAGE_SEEN, keys.filter(isDamage).slice(0, Number(seen.record.value))));
  }
  for (const entry of typeof journal === 'string' ? entriesIn('journal', journal) : []) {
    const held = byId.get(idOf(entry));
    if (!isEntry(entry) || !isEntry(held) || supersedes(entry.record, held.record)) add(entry);
  }
  if (typeof erasure === 'string') {
    const [, terms, ...survivors] = erasure.split('\n');
    // A mark too damaged to say what was asked for must not cost the user their records.
    const erasesAll = ['nothing', 'tombstones'].includes(String(parse(terms).leaves));
    for (const [id, entry] of byId) if (erasesAll || isDeletion(entry)) byId.delete(id);
    survivors.flatMap((line) => entryIn(line) ?? []).forEach(add);
  }
  return [...byId.values()];
}
