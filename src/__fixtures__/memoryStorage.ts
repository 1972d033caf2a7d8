import type { KeyValueStore } from '../services/storage/keyValueStore';
import { createLocalLocks } from '../services/device/localLocks';

/** AsyncStorage on Android: a cursor window per entry, and the cap that the app config sets. */
const ANDROID_LIMITS = { entryBytes: 2 * 1024 * 1024, totalBytes: 200 * 1024 * 1024 };

type Fault = (operation: 'read' | 'write' | 'remove', key: string) => void;

/** What outlives the app on one device. Each `connect` is one launch, or one browser tab. */
export class MemoryDisk {
  values = new Map<string, string>();
  limits = { ...ANDROID_LIMITS };
  /** Runs before each operation on each key. Throw from it to fail that operation. */
  fault: Fault = () => undefined;
  /** Every write and removal so far. */
  log: { key: string; bytes: number }[] = [];

  private sizes = new Map<string, number>();
  private largest = 0;
  private exclusive = createLocalLocks();
  private tabs = new Map<object, Set<(keys: readonly string[]) => void>>();

  get usedBytes() {
    let bytes = 0;
    for (const [key, text] of this.values) bytes += this.sizes.get(key) ?? Buffer.byteLength(text);
    return bytes;
  }

  copy() {
    const copy = new MemoryDisk();
    copy.values = new Map(this.values);
    copy.sizes = new Map(this.sizes);
    copy.largest = this.largest;
    return copy;
  }

  /** Ends every connection as a killed process would: their calls never return. */
  cutPower() {
    this.tabs.clear();
    this.exclusive = createLocalLocks();
  }

  connect(): KeyValueStore {
    const listeners = new Set<(keys: readonly string[]) => void>();
    const { exclusive } = this;
    const tab = {};
    this.tabs.set(tab, listeners);

    const step = async <Result>(
      operation: Parameters<Fault>[0],
      key: string,
      work: () => Result
    ) => {
      await Promise.resolve();
      if (this.tabs.has(tab)) this.fault(operation, key);
      return this.tabs.has(tab) ? work() : new Promise<never>(() => undefined);
    };
    const changed = (key: string, bytes: number) => {
      this.log.push({ key, bytes });
      for (const [other, otherListeners] of this.tabs) {
        if (other !== tab) for (const listener of otherListeners) listener([key]);
      }
    };
    const write = (key: string, value: string) =>
      step('write', key, () => changed(key, this.write(key, value)));

    return {
      exclusive,
      keys: () => step('read', '*', () => [...this.values.keys()]),
      read: (keys) => Promise.all(keys.map((key) => step('read', key, () => this.read(key)))),
      write,
      // One key at a time, as on iOS.
      writeMany: async (pairs) => {
        for (const [key, value] of pairs) await write(key, value);
      },
      remove: async (keys) => {
        for (const key of keys)
          await step('remove', key, () => this.values.delete(key) && changed(key, 0));
      },
      onOutsideChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }

  private read(key: string) {
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > this.limits.entryBytes) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  private write(key: string, value: string) {
    const bytes = Buffer.byteLength(value);
    const growth = bytes - Buffer.byteLength(this.values.get(key) ?? '');
    // Counting walks every value, which would make a large write quadratic.
    this.largest = Math.max(this.largest, bytes);
    const mayFill =
      this.limits.totalBytes < ANDROID_LIMITS.totalBytes ||
      (this.values.size + 1) * this.largest > this.limits.totalBytes;
    if (growth > 0 && mayFill && this.usedBytes + growth > this.limits.totalBytes) {
      throw new Error('database or disk is full');
    }
    this.values.set(key, value);
    this.sizes.set(key, bytes);
    return bytes;
  }
}
