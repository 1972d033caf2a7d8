import type { StoredEntry } from './entries';

const BUCKETS = 'records/';
const SET_ASIDE = 'set-aside/';

export const SUMMARY_KEY = 'summary';
export const JOURNAL_KEY = 'journal';
export const ERASURE_KEY = 'erasure';

export const RECORDS_LOCK = 'records';

/** Urges and categories fill numbered buckets in the order they arrive. */
export type NumberedKind = 'urge' | 'category';

export const isBucketKey = (key: string): boolean => key.startsWith(BUCKETS);
export const isSetAsideKey = (key: string): boolean => key.startsWith(SET_ASIDE);

export function numberedKey(kind: NumberedKind, index: number): string {
  return `${BUCKETS}${kind}/${index}`;
}

export function isKeyOfKind(key: string, kind: NumberedKind): boolean {
  return key.startsWith(`${BUCKETS}${kind}/`);
}

export function indexOfKey(key: string): number {
  return Number(key.slice(key.lastIndexOf('/') + 1));
}

/** The highest bucket number in use, or 0 for none. */
export function lastIndex(keys: Iterable<string>, kind: NumberedKind): number {
  let last = 0;
  for (const key of keys) if (isKeyOfKind(key, kind)) last = Math.max(last, indexOfKey(key));
  return last;
}

export const documentKey = (id: string): string => `${BUCKETS}document/${id}`;

/** The settings and each document have a bucket to themselves. */
export function ownKey(entry: StoredEntry & { kind: 'settings' | 'document' }): string {
  return entry.kind === 'settings' ? `${BUCKETS}settings` : documentKey(entry.record.id);
}

export const setAsideKey = (name: string): string => `${SET_ASIDE}${name}`;

export const byBucketNumber = (left: string, right: string): number =>
  indexOfKey(left) - indexOfKey(right);
