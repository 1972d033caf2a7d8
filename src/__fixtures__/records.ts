import { randomUUID } from 'node:crypto';

import type { Category, Settings, Urge } from '../../shared/records';
import { toIso } from '../../shared/time';
import { createCategory } from '../domain/categories/categories';
import { untouchedSettings } from '../domain/settings';
import { park } from '../domain/urges/urges';
import { createLocalBilling } from '../services/billing/localBilling';
import type { Entry } from '../services/storage/entries';
import { StoredRecords } from '../services/storage/storedRecords';
import { summarizeTotals } from '../store/records/totalsSummary';
import { memorySecrets } from './fakeParts';
import { MemoryDisk } from './memoryStorage';
import { seededRandom } from './random';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

export interface Contents {
  urges?: Urge[];
  categories?: Category[];
  settings?: Partial<Settings>;
  isPro?: boolean;
}

export function anUrge(parkedAt: number, changes: Partial<Urge> = {}): Urge {
  const details = { name: 'Sneakers', priceMinor: 8999, categoryId: null, note: null };
  return {
    ...park({ id: randomUUID(), currency: 'USD', coolHours: 72, ...details, ...changes }, parkedAt),
    ...changes,
  };
}

export function aDecidedUrge(
  status: 'kept' | 'bought',
  decidedAt: number,
  changes: Partial<Urge> = {}
): Urge {
  const time = toIso(decidedAt);
  return anUrge(decidedAt - 73 * HOUR, { status, decidedAt: time, updatedAt: time, ...changes });
}

export function aCategory(
  name: string,
  cleanSince: number,
  changes: Partial<Category> = {}
): Category {
  return {
    ...createCategory(randomUUID(), { name, emoji: '☕', cleanSince }, cleanSince),
    ...changes,
  };
}

/** As many as a free user can have. */
export function fiveCategories(since: number): Category[] {
  const emojis = { Coffee: '☕', Clothes: '👕', Takeaway: '🥡', Gadgets: '🎧', Books: '📚' };
  return Object.entries(emojis).map(([name, emoji], index) =>
    aCategory(name, since + index, { emoji })
  );
}

const THINGS = [
  'Sneakers',
  'Oat latte',
  'Wool coat',
  'Desk lamp',
  'Żółta kurtka',
  'Mechanical keyboard',
  'Face serum',
  'Cookbook',
  'Crème brûlée torch',
  'Board game',
  'Linen shirt',
  'Headphones',
];
const QUALITIES = ['', '', '', 'Vintage ', 'Green ', 'Another ', 'Limited edition ', 'Small '];
const NOTES = [
  'Saw it in a shop window on the way home.',
  'I already have two that do the same job.',
  'On sale until Sunday, but it always is.',
];
const KINDS = [
  ['Coffee', '☕'],
  ['Clothes', '👕'],
  ['Gadgets', '🎧'],
  ['Books', '📚'],
  ['Beauty', '💄'],
] as const;

interface HistoryShape {
  urges: number;
  now: number;
  seed?: number;
  /** How many of the urges are undecided. A quarter of those are ready. */
  waiting?: number;
  categories?: number;
}

/** A made-up user's history: about three urges a day, up to twenty years, most of them let go. */
export function aHistory({
  urges,
  now,
  seed = 1,
  waiting = 20,
  categories = 5,
}: HistoryShape): Required<Pick<Contents, 'urges' | 'categories'>> {
  const random = seededRandom(seed);
  const span = Math.min(urges * 8 * HOUR, 7_300 * DAY);
  const start = now - span - 5 * DAY;
  const kinds = Array.from({ length: categories }, (_, index) => {
    const [name, emoji] = KINDS[index % KINDS.length]!;
    return aCategory(index < KINDS.length ? name : `${name} ${index}`, start - DAY + index, {
      id: random.uuid(),
      emoji,
    });
  });
  const details = (): Partial<Urge> => ({
    id: random.uuid(),
    name: random.pick(QUALITIES) + random.pick(THINGS),
    priceMinor: 199 + Math.floor(random.next() ** 3 * 300) * 100,
    currency: random.next() < 0.03 ? 'EUR' : 'USD',
    categoryId: random.next() < 0.85 && categories > 0 ? random.pick(kinds).id : null,
    note: random.next() < 0.3 ? random.pick(NOTES) : null,
  });
  const decided = Array.from({ length: urges - waiting }, (_, index) =>
    aDecidedUrge(
      random.next() < 0.75 ? 'kept' : 'bought',
      start + 73 * HOUR + Math.floor((span * index) / urges),
      details()
    )
  );
  const undecided = Array.from({ length: waiting }, (_, index) =>
    anUrge(now - Math.floor(96 * HOUR * (1 - (index + 0.5) / waiting)), details())
  );
  return { urges: [...decided, ...undecided], categories: kinds };
}

/** A disk as the app's own storage code leaves it after saving these. */
export async function diskWith(
  { urges = [], categories = [], settings, isPro }: Contents,
  disk = new MemoryDisk()
) {
  const storage = disk.connect();
  const records = new StoredRecords(storage, undefined, summarizeTotals);
  await records.open();
  await records.write([
    { kind: 'settings', record: { ...untouchedSettings('USD'), ...settings }, queued: true },
    ...categories.map((record): Entry => ({ kind: 'category', record, queued: true })),
    ...urges.map((record): Entry => ({ kind: 'urge', record, queued: true })),
  ]);
  if (isPro) await createLocalBilling(storage, memorySecrets()).purchasePro();
  disk.cutPower();
  disk.log = [];
  return disk;
}
