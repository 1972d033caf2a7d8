import type { StoredEntry } from './entries';

/** Named numbers that stand in for buckets which have not been read yet. Zeros are left out. */
export type Summary = Readonly<Record<string, number>>;

/** What a bucket's entries add up to, or null if the first screen needs the entries themselves. */
export type Summarize = (entries: readonly StoredEntry[]) => Summary | null;

export function sumOf(added: readonly Summary[], subtracted: readonly Summary[]): Summary {
  const sum: Record<string, number> = {};
  for (const part of added) for (const name in part) sum[name] = (sum[name] ?? 0) + part[name]!;
  for (const part of subtracted)
    for (const name in part) sum[name] = (sum[name] ?? 0) - part[name]!;
  return Object.fromEntries(Object.entries(sum).filter(([, amount]) => amount !== 0));
}
