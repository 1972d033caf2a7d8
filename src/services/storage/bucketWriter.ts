import type { BucketReader } from './bucketReader';
import { Buckets, summariesOf, type Bucket } from './buckets';
import { changesOf, isDeletion, isEntry, joinChanges, type Changes } from './entries';
import { isFormat1Key } from './format1';
import type { KeyValueStore } from './keyValueStore';
import {
  bucketKey,
  copyAt,
  EMPTY_ROOT,
  isBucketKey,
  isSummarized,
  liveKeys,
  packRoot,
  ROOT_KEY,
} from './layout';
import { placeChanges, type Draft, type Placement } from './placement';
import { packBucket, stampOf } from './rows';
import { withoutDeleted } from './setAside';
import { sumOf, type Summarize, type Summary } from './summary';

/** About a megabyte, so that a large commit is never all in memory as text. */
const BUCKETS_PER_WRITE = 100;

function packDraft(
  key: string,
  draft: Draft,
  summary: Summary | null
): { bucket: Bucket; text: string } {
  const rows = [...draft.rows.values()];
  const text = packBucket(rows.map(({ line }) => line));
  const entries = rows.map(({ entry }) => entry);
  return { bucket: { key, entries, summary, stamp: stampOf(text) }, text };
}

/**
 * Stores changes wholly or not at all. One bucket is overwritten where it is. Several are written
 * as new copies, which count only once the root says so. Callers hold the storage lock, and have
 * just read the buckets that they change.
 */
export class BucketWriter {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly reader: BucketReader,
    private readonly summarize: Summarize
  ) {}

  /** Also rewrites whatever is damaged or in an older format, and a summary that proved wrong. */
  async write(changes: Changes): Promise<void> {
    const { buckets, live, unread } = this.reader;
    const broken = [...buckets.needingRewrite];
    const isDeleted = (id: string): boolean => changes.has(id) && isDeletion(changes.get(id));
    const upkeep = changesOf([
      ...broken.flatMap(({ entries }) => entries),
      ...withoutDeleted([...buckets.setAside.values()], isDeleted),
    ]);
    const placement = placeChanges(joinChanges(upkeep, changes), this.reader);
    const replaced = [...placement.drafts.keys()].flatMap((name) => live.get(name) ?? []);

    const [key] = replaced;
    const [draft, another] = placement.drafts.values();
    const isSummaryWrong = unread.size === 0 && Object.keys(this.reader.unreadSummary()).length > 0;
    if (!another && broken.length === 0 && !isSummaryWrong) {
      if (!draft) return;
      if (key && !isSummarized(key) && !this.summaryOf(key, draft, placement)) {
        const { bucket, text } = packDraft(key, draft, null);
        await this.storage.write(key, text);
        return buckets.replace([], [bucket]);
      }
    }
    await this.commit(placement, [...replaced, ...broken.map((bucket) => bucket.key)]);
  }

  /** With no room to do both in one step, it only erases. A stop midway then shows as damage. */
  async eraseAndWrite(changes: Changes): Promise<boolean> {
    const { storage, reader } = this;
    const nothing = { buckets: new Buckets(), live: new Map(), root: EMPTY_ROOT };
    try {
      await this.commit(placeChanges(changes, nothing), [...reader.buckets.byKey.keys()]);
      return true;
    } catch {
      const keys = (await storage.keys()).filter((key) => isBucketKey(key) || isFormat1Key(key));
      // The documents go last, as they say who is signed in.
      const turnOf = (key: string): number => Number(key.includes('/document/'));
      keys.sort((left, right) => turnOf(left) - turnOf(right));
      await storage.remove([...keys, ROOT_KEY]).finally(() => reader.refresh());
      return false;
    }
  }

  /** Removes copies that no longer count, or never did because the app stopped. */
  async sweep(): Promise<void> {
    const live = new Set(this.reader.live.values());
    const isMigrated = this.reader.rootText !== undefined;
    const strays = (await this.storage.keys()).filter((key) =>
      isBucketKey(key) ? !live.has(key) : isMigrated && isFormat1Key(key)
    );
    if (strays.length > 0) await this.storage.remove(strays);
  }

  private async commit(placement: Placement, goneKeys: readonly string[]): Promise<void> {
    const { storage, reader } = this;
    const { buckets } = reader;
    const root = { commit: reader.root.commit + 1, counts: placement.counts, summary: {} };
    const added: Bucket[] = [];
    // Leftovers of a stopped commit bear this number too.
    await this.sweep();
    try {
      // With no root to say that they do not count, a stop would leave the new copies in force.
      const isNewDevice = !reader.rootText && buckets.byKey.size === 0;
      if (isNewDevice || reader.root.isGuess) await storage.write(ROOT_KEY, packRoot(reader.root));
      const drafts = [...placement.drafts];
      while (drafts.length > 0) {
        const packed = drafts.splice(0, BUCKETS_PER_WRITE).map(([name, draft]) => {
          const summary = this.summaryOf(bucketKey(name, root.commit), draft, placement);
          return packDraft(bucketKey(name, root.commit, summary !== null), draft, summary);
        });
        await storage.writeMany(packed.map(({ bucket, text }) => [bucket.key, text]));
        added.push(...packed.map(({ bucket }) => bucket));
      }
      const before = reader.unread.size > 0 ? reader.root.summary : buckets.summary;
      root.summary = sumOf([before, ...summariesOf(added)], summariesOf(buckets.at(goneKeys)));
      await storage.write(ROOT_KEY, packRoot(root));
    } catch (error) {
      // Gives back the room. The root is read first, as a write that fails may still have landed.
      await reader.refresh([]);
      await this.sweep();
      throw error;
    }
    const live = liveKeys(root, [...reader.live.values(), ...added.map(({ key }) => key)]);
    Object.assign(reader, { root, live, rootText: packRoot(root) });
    buckets.replace(goneKeys, added);
    // The change is safe by now, and the next commit or launch sweeps again.
    await this.sweep().catch(() => undefined);
  }

  /** A bucket that is still filling stays out of the summary, to keep its changes to one write. */
  private summaryOf(key: string, draft: Draft, { counts }: Placement): Summary | null {
    const { group, index } = copyAt(key);
    const entries = [...draft.rows.values()].map(({ entry }) => entry);
    const isFilling = !draft.isFull && index + 1 === counts[group];
    return !isFilling && entries.every(isEntry) ? this.summarize(entries) : null;
  }
}
