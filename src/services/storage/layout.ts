import { fromLine, toLine } from './rows';
import type { Summary } from './summary';

const VERSION = 2;
const BUCKET_KEY = /^buckets\/((.+)\/(\d+))\/(\d+)s?$/;

/** Format 1 kept the settings here, so older builds read it, see the version and stop. */
export const ROOT_KEY = 'records/settings';

export class NewerFormatError extends Error {}

/** Says which stored buckets count. Writing it is what makes a change to several of them happen. */
export interface Root {
  commit: number;
  /** How many buckets each group has, so that a missing one is noticed. */
  counts: Readonly<Record<string, number>>;
  /** Of the summarized buckets. */
  summary: Summary;
  /** It stands in for one that was damaged. */
  isGuess?: boolean;
}

export const EMPTY_ROOT: Root = { commit: 0, counts: {}, summary: {} };

export const bucketName = (group: string, index: number): string => `${group}/${index}`;

/** The key of the copy of a bucket that one commit wrote. */
export const bucketKey = (name: string, commit: number, summarized = false): string =>
  `buckets/${name}/${commit}${summarized ? 's' : ''}`;

export const isBucketKey = (key: string): boolean => key.startsWith('buckets/');
export const isSummarized = (key: string): boolean => key.endsWith('s');

type Copy = { key: string; name: string; group: string; index: number; commit: number };

export function copyAt(key: string): Copy {
  const [, name = '', group = '', index, commit] = BUCKET_KEY.exec(key) ?? [];
  return { key, name, group, index: Number(index), commit: Number(commit) };
}

export function packRoot(root: Root): string {
  const header = { version: VERSION };
  return `${JSON.stringify(header)}\n${toLine(JSON.stringify({ ...header, ...root }))}`;
}

/** Undefined if it is damaged or older. */
export function unpackRoot(text: string): Root | undefined {
  // The version is written twice, and damage does not change both alike.
  const [first, second] = text.match(/"version":\d+/g) ?? [];
  if (first === second && Number(first?.split(':')[1]) > VERSION) throw new NewerFormatError(first);
  const root = fromLine(text.slice(text.indexOf('\n') + 1)) as Root | undefined;
  return root && packRoot(root) === text ? root : undefined;
}

/** Stands in for a damaged root, by counting every bucket that is stored. */
export function guessRoot(keys: readonly string[]): Root {
  const counts: Record<string, number> = {};
  const copies = keys.map(copyAt).filter(({ name }) => name !== '');
  for (const { group, index } of copies) counts[group] = Math.max(counts[group] ?? 0, index + 1);
  const commit = Math.max(0, ...copies.map((copy) => copy.commit));
  return { commit, counts, summary: {}, isGuess: true };
}

/** The copy that counts of each bucket, by name. A missing bucket gets a key that holds nothing. */
export function liveKeys(root: Root, keys: readonly string[]): Map<string, string> {
  const live = new Map<string, string>();
  for (const [group, count] of Object.entries(root.counts)) {
    const names = Array.from({ length: count }, (_, index) => bucketName(group, index));
    for (const name of names) live.set(name, bucketKey(name, root.commit));
  }
  const copies = keys
    .map(copyAt)
    .filter(({ name, commit }) => live.has(name) && commit <= root.commit);
  copies.sort((left, right) => left.commit - right.commit);
  for (const { name, key } of copies) live.set(name, key);
  return live;
}
