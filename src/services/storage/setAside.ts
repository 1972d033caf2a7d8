import { setAsideKey } from './keys';
import type { KeyValueStore } from './keyValueStore';

/** Keeps bytes that could not be read. Setting the same bytes aside again adds no second copy. */
export async function setAside(storage: KeyValueStore, name: string, text: string): Promise<void> {
  const prefix = setAsideKey(`${name}/`);
  const copies = (await storage.keys()).filter((key) => key.startsWith(prefix));
  if ((await storage.read(copies)).includes(text)) return;
  await storage.write(`${prefix}${copies.length}`, text);
}

/** The copies of this device's own damaged buckets, as opposed to unreadable downloads. */
export function damagedCopies(keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(setAsideKey('records/')));
}
