import { idOf, type StoredEntry } from './entries';
import { fromRows, isSameEntry, toRow } from './entryRows';
import type { KeyValueStore } from './keyValueStore';
import { setAside } from './setAside';
import { pack, stampOf, unpack } from './valueFormat';

interface Bucket {
  stamp: string | undefined;
  entries: readonly StoredEntry[];
}

/** The buckets read so far, exactly as they are stored. Callers hold the storage lock. */
export class Buckets {
  /** Ids whose stored entry changed. The owner empties it. */
  readonly changedIds = new Set<string>();
  /** The bytes of damaged buckets that have not been set aside yet, by key. */
  readonly damaged = new Map<string, string>();

  private readonly byKey = new Map<string, Bucket>();
  private readonly byId = new Map<string, { key: string; entry: StoredEntry }>();

  constructor(private readonly storage: KeyValueStore) {}

  keys(): string[] {
    return [...this.byKey.keys()];
  }

  has(key: string): boolean {
    return this.byKey.has(key);
  }

  ids(): string[] {
    return [...this.byId.keys()];
  }

  entry(id: string): StoredEntry | undefined {
    return this.byId.get(id)?.entry;
  }

  keyOf(id: string): string | undefined {
    return this.byId.get(id)?.key;
  }

  entriesIn(key: string): readonly StoredEntry[] {
    return this.byKey.get(key)?.entries ?? [];
  }

  async refresh(wanted: Iterable<string>): Promise<void> {
    const keys = [...new Set(wanted)];
    const texts = await this.storage.read(keys);
    keys.forEach((key, index) => this.take(key, texts[index] ?? null));
  }

  async write(key: string, entries: readonly StoredEntry[]): Promise<void> {
    const damagedText = this.damaged.get(key);
    if (damagedText !== undefined) await setAside(this.storage, key, damagedText);
    if (entries.length === 0) {
      await this.storage.remove([key]);
      this.adopt(key, undefined);
    } else {
      const text = pack(entries.map(toRow));
      await this.storage.write(key, text);
      this.adopt(key, { stamp: stampOf(text), entries });
    }
  }

  private take(key: string, text: string | null): void {
    if (text === null) return this.adopt(key, undefined);
    const stamp = stampOf(text);
    if (stamp !== undefined && stamp === this.byKey.get(key)?.stamp) return;
    const { rows, complete } = unpack(text);
    const entries = fromRows(rows).map((entry) => {
      const held = this.entry(idOf(entry));
      return held && isSameEntry(held, entry) ? held : entry;
    });
    this.adopt(key, { stamp, entries });
    if (!complete || entries.length < rows.length) this.damaged.set(key, text);
  }

  private adopt(key: string, bucket: Bucket | undefined): void {
    const left = new Set(this.entriesIn(key).map(idOf));
    for (const entry of bucket?.entries ?? []) {
      const id = idOf(entry);
      left.delete(id);
      if (this.entry(id) !== entry) this.changedIds.add(id);
      this.byId.set(id, { key, entry });
    }
    for (const id of left) {
      if (this.keyOf(id) !== key) continue;
      this.byId.delete(id);
      this.changedIds.add(id);
    }
    this.damaged.delete(key);
    if (bucket) this.byKey.set(key, bucket);
    else this.byKey.delete(key);
  }
}
