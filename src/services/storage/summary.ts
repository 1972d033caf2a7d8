import {
  addTally,
  EMPTY_TALLY,
  isSameTally,
  subtractTally,
  tallyOf,
  type Tally,
} from '../../domain/progress/tally';
import { isDecided } from '../../domain/urges/urges';
import type { Buckets } from './buckets';
import { liveUrges, type StoredEntry } from './entries';
import { indexOfKey, isKeyOfKind, lastIndex, numberedKey, SUMMARY_KEY } from './keys';
import type { KeyValueStore } from './keyValueStore';
import { pack, unpack } from './valueFormat';

/**
 * What the buckets with nothing waiting in them add up to, so that Home can open without reading
 * them. It is only a cache: without it, every bucket is read first.
 */
export interface Summary {
  /** It covers the urge buckets numbered below this, except those in `except`. */
  below: number;
  except: number[];
  tally: Tally;
}

const NO_SUMMARY: Summary = { below: 0, except: [], tally: EMPTY_TALLY };

/** Waiting for a few keeps most changes to a single write. */
const MAX_UNCOVERED_BUCKETS = 4;

function isSummary(value: unknown): value is Summary {
  const { below, except, tally } = Object(value) as Partial<Summary>;
  const { urges, beaten, xp, kept } = Object(tally) as Partial<Tally>;
  if (!Array.isArray(except) || !kept) return false;
  return [below, urges, beaten, xp, ...except, ...Object.values(kept)].every(Number.isSafeInteger);
}

export async function readSummary(storage: KeyValueStore): Promise<Summary> {
  const [text] = await storage.read([SUMMARY_KEY]);
  const row = text ? unpack(text).rows[0] : undefined;
  return isSummary(row) ? row : NO_SUMMARY;
}

export function covers({ below, except }: Summary, key: string): boolean {
  return isKeyOfKind(key, 'urge') && indexOfKey(key) < below && !except.includes(indexOfKey(key));
}

export const tallyOfEntries = (entries: readonly StoredEntry[]): Tally =>
  tallyOf(liveUrges(entries));

const isSettled = (entries: readonly StoredEntry[]): boolean => liveUrges(entries).every(isDecided);

/** Takes buckets out of the summary before writes that would make it wrong. */
export async function uncover(
  storage: KeyValueStore,
  summary: Summary,
  buckets: Buckets,
  writes: ReadonlyMap<string, readonly StoredEntry[]>
): Promise<Summary> {
  let next = summary;
  for (const [key, entries] of writes) {
    if (!covers(summary, key)) continue;
    const before = tallyOfEntries(buckets.entriesIn(key));
    if (isSettled(entries) && isSameTally(before, tallyOfEntries(entries))) continue;
    const except = [...next.except, indexOfKey(key)];
    next = { ...next, except, tally: subtractTally(next.tally, before) };
  }
  if (next !== summary) await storage.write(SUMMARY_KEY, pack([next]));
  return next;
}

function coverable({ below, except }: Summary, buckets: Buckets): string[] {
  const filling = lastIndex(buckets.keys(), 'urge');
  const newer = Array.from({ length: filling - below }, (_, offset) => below + offset);
  return [...except, ...newer]
    .filter((index) => index !== filling)
    .map((index) => numberedKey('urge', index))
    .filter((key) => buckets.has(key) && isSettled(buckets.entriesIn(key)));
}

export function isWorthExtending(summary: Summary, buckets: Buckets): boolean {
  return coverable(summary, buckets).length > MAX_UNCOVERED_BUCKETS;
}

export async function extendSummary(storage: KeyValueStore, buckets: Buckets): Promise<void> {
  const [summary, stored] = await Promise.all([readSummary(storage), storage.keys()]);
  const uncovered = [...stored, ...buckets.keys()].filter(
    (key) => isKeyOfKind(key, 'urge') && !covers(summary, key)
  );
  await buckets.refresh(uncovered);
  const added = new Set(coverable(summary, buckets));
  const below = Math.max(summary.below, lastIndex(added, 'urge') + 1);
  const except = [...new Set(uncovered)]
    .filter((key) => buckets.has(key) && !added.has(key))
    .map(indexOfKey)
    .filter((index) => index < below);
  const tally = [...added].reduce(
    (sum, key) => addTally(sum, tallyOfEntries(buckets.entriesIn(key))),
    summary.tally
  );
  await storage.write(SUMMARY_KEY, pack([{ below, except, tally } satisfies Summary]));
}
