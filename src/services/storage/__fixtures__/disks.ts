import type { MemoryDisk } from '../../../__fixtures__/memoryStorage';
import type { Records } from '../records';
import inUse from './version-1-in-use.json';

/** What version 1.0 left on devices, and what it showed on opening them. Never edit or remake it. */
export const VERSION_1_SAMPLES = inUse;

/** The key of a bucket such as `urge/2`. */
export function keyOf(disk: MemoryDisk, name: string) {
  const key = [...disk.values.keys()].find((stored) => stored.startsWith(`buckets/${name}/`));
  if (!key) throw new Error(`There is no bucket ${name}`);
  return key;
}

/** Changes a stored value, or removes it if `change` gives null. Returns what it held before. */
export function damage(disk: MemoryDisk, key: string, change: (text: string) => string | null) {
  const before = disk.values.get(key)!;
  const after = change(before);
  if (after === before) throw new Error(`The damage left ${key} as it was`);
  if (after === null) disk.values.delete(key);
  else disk.values.set(key, after);
  return before;
}

export function fill(disk: MemoryDisk, room = 0) {
  disk.limits.totalBytes = disk.usedBytes + room;
}

export const storedText = (disk: MemoryDisk) => [...disk.values.values()].join('\n');

export function contentOf(records: Records) {
  const rows = records.all().map((entry) => JSON.stringify(entry));
  return [...rows.sort(), JSON.stringify(records.readDocument('backup'))].join('\n');
}
