import { Buckets, UNPLACED, type Bucket } from './buckets';
import type { Changes, StoredEntry } from './entries';
import { isFormat1, readFormat1 } from './format1';
import type { KeyValueStore } from './keyValueStore';
import {
  bucketName,
  copyAt,
  EMPTY_ROOT,
  guessRoot,
  isSummarized,
  liveKeys,
  ROOT_KEY,
  unpackRoot,
  type Root,
} from './layout';
import { groupOf } from './placement';
import { shareRepeatedText } from './repeatedText';
import { stampOf, unpackBucket } from './rows';
import { damageEntry } from './setAside';
import { sumOf, type Summarize, type Summary } from './summary';

/** Brings what is stored into memory, and never writes. Callers hold the storage lock. */
export class BucketReader {
  readonly buckets = new Buckets();
  root = EMPTY_ROOT;
  /** Undefined unless a valid root is stored. */
  rootText: string | undefined;
  /** The key that counts of each bucket, by name. */
  live = new Map<string, string>();
  /** The keys of the buckets that the summary stands in for until they are read. */
  unread = new Set<string>();

  private readonly categoryIds = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly summarize: Summarize
  ) {}

  /** What the root says that the unread buckets add up to. */
  unreadSummary(): Summary {
    return sumOf([this.root.summary], [this.buckets.summary]);
  }

  isLive(key: string): boolean {
    return this.live.get(copyAt(key).name) === key;
  }

  /** Rereads the buckets that the changes may land in, or that another tab may have put them in. */
  refreshFor(changes: Changes): Promise<void> {
    const { keyOf, needingRewrite } = this.buckets;
    const keys = [...needingRewrite].map(({ key }) => key);
    const groups = new Set<string>();
    changes.forEach((entry, id) => {
      const key = keyOf.get(id);
      if (key) keys.push(key);
      if (entry) groups.add(groupOf(entry));
    });
    for (const group of groups) {
      keys.push(this.live.get(bucketName(group, (this.root.counts[group] ?? 0) - 1)) ?? UNPLACED);
    }
    return this.refresh(this.buckets.at(keys).map(({ key }) => key));
  }

  /** Reads these buckets, by default all that are in memory, and whatever has been committed. */
  async refresh(
    wanted: readonly string[] = [...this.buckets.byKey.keys()],
    canWait = (key: string): boolean => this.unread.has(key)
  ): Promise<void> {
    const texts = await this.read([ROOT_KEY, ...wanted.filter((key) => key !== UNPLACED)]);
    const rootText = texts.get(ROOT_KEY) ?? null;
    const added: Bucket[] = [];
    let gone: string[] = [];

    if (rootText !== this.rootText) {
      const keys = await this.storage.keys();
      const [root, unplaced] = await this.readRoot(rootText, keys);
      const live = liveKeys(root, keys);
      const fresh = [...live.values()].filter(
        (key) => !texts.has(key) && !this.buckets.byKey.has(key)
      );
      const unread = new Set(unplaced ? [] : fresh.filter(canWait));
      for (const read of await this.read(fresh.filter((key) => !unread.has(key))))
        texts.set(...read);
      Object.assign(this, { root, live, unread, rootText: unplaced ? undefined : rootText });
      gone = [...this.buckets.byKey.keys()].filter((key) => !this.isLive(key));
      if (unplaced?.length) added.push({ key: UNPLACED, entries: unplaced, needsRewrite: true });
    }
    for (const [key, text] of texts) {
      const isKnown = this.buckets.byKey.get(key)?.stamp === stampOf(text ?? '');
      if (this.isLive(key) && !isKnown) added.push(this.bucketIn(key, text ?? ''));
      this.unread.delete(key);
    }
    this.buckets.replace(gone, added);
  }

  /** Without a valid root, it also gives the entries that no bucket holds. */
  private async readRoot(
    text: string | null,
    keys: readonly string[]
  ): Promise<[Root, unplaced?: StoredEntry[]]> {
    const root = unpackRoot(text ?? '') ?? guessRoot(keys);
    if (!root.isGuess) return [root];
    // Copies from a first commit alone are a migration that stopped.
    if (root.commit <= 1 && isFormat1(text, keys))
      return [EMPTY_ROOT, await readFormat1(this.storage, keys)];
    if (root.commit === 0 && text === null) return [EMPTY_ROOT, []];
    return [root, [damageEntry(`root/at-${root.commit}`, [])]];
  }

  private bucketIn(key: string, text: string): Bucket {
    const { entries, damagedLines } = unpackBucket(text);
    shareRepeatedText(entries, this.categoryIds);
    const { name, commit } = copyAt(key);
    const summary = isSummarized(key) ? this.summarize(entries) : null;
    if (damagedLines) entries.push(damageEntry(`${name}/at-${commit}`, damagedLines));
    return { key, entries, summary, stamp: stampOf(text), needsRewrite: Boolean(damagedLines) };
  }

  private async read(keys: readonly string[]): Promise<Map<string, string | null>> {
    const texts = await this.storage.read(keys);
    return new Map(keys.map((key, index) => [key, texts[index] ?? null]));
  }
}
