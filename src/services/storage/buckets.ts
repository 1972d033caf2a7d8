import { idOf, isSameEntry, type SetAsideEntry, type StoredEntry } from './entries';
import { sumOf, type Summary } from './summary';

/** Stands for the key of entries that no bucket holds yet, such as those of format 1. */
export const UNPLACED = '';

export interface Bucket {
  key: string;
  entries: readonly StoredEntry[];
  stamp?: string;
  /** Its share of the root's summary. */
  summary?: Summary | null;
  /** What is stored is damaged or older, so the next commit writes these entries anew. */
  needsRewrite?: boolean;
}

export const summariesOf = (buckets: readonly Bucket[]): Summary[] =>
  buckets.map(({ summary }) => summary ?? {});

/** The buckets that have been read, and the entries in them. */
export class Buckets {
  readonly byKey = new Map<string, Bucket>();
  readonly needingRewrite = new Set<Bucket>();
  readonly entries = new Map<string, StoredEntry>();
  readonly keyOf = new Map<string, string>();
  readonly setAside = new Map<string, SetAsideEntry>();
  /** Ids whose entry changed. The owner empties it. */
  readonly changedIds = new Set<string>();
  summary: Summary = {};

  at(keys: Iterable<string>): Bucket[] {
    return [...new Set(keys)].flatMap((key) => this.byKey.get(key) ?? []);
  }

  /** An entry that is the same as before keeps its identity, wherever it has moved. */
  replace(goneKeys: readonly string[], added: readonly Bucket[]): void {
    const gone = this.at([...goneKeys, ...added.map(({ key }) => key)]);
    this.summary = sumOf([this.summary, ...summariesOf(added)], summariesOf(gone));
    const left = new Set<string>();
    for (const bucket of gone) {
      this.byKey.delete(bucket.key);
      this.needingRewrite.delete(bucket);
      for (const id of bucket.entries.map(idOf))
        if (this.keyOf.get(id) === bucket.key) left.add(id);
    }
    for (const bucket of added) {
      bucket.entries = bucket.entries.map((entry) => this.index(entry, bucket.key));
      if (left.size > 0) for (const entry of bucket.entries) left.delete(idOf(entry));
      this.byKey.set(bucket.key, bucket);
      if (bucket.needsRewrite) this.needingRewrite.add(bucket);
    }
    for (const id of left) {
      for (const byId of [this.entries, this.keyOf, this.setAside]) byId.delete(id);
      this.changedIds.add(id);
    }
  }

  private index(entry: StoredEntry, key: string): StoredEntry {
    const id = idOf(entry);
    const held = this.entries.get(id);
    this.keyOf.set(id, key);
    if (held && isSameEntry(held, entry)) return held;
    this.entries.set(id, entry);
    if (entry.kind === 'setAside') this.setAside.set(id, entry);
    this.changedIds.add(id);
    return entry;
  }
}
