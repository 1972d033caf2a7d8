import { EMPTY_TALLY, isSameTally, subtractTally, type Tally } from '../../domain/progress/tally';
import { finishErasure } from './erasure';
import { readJournal } from './journal';
import { byBucketNumber, ERASURE_KEY, isBucketKey, JOURNAL_KEY, RECORDS_LOCK } from './keys';
import type { KeyValueStore } from './keyValueStore';
import type { RecordsInMemory } from './recordsInMemory';
import { damagedCopies } from './setAside';
import { covers, readSummary, tallyOfEntries, type Summary } from './summary';

/** Few enough that a tap during the background read is answered between two steps. */
const BUCKETS_PER_STEP = 8;

/** Brings stored buckets into memory: those that Home needs, and then the old ones. */
export class RecordsReader {
  /** Buckets that the summary stands in for until they are read. */
  unreadKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly memory: RecordsInMemory
  ) {}

  readFirstScreen(): Promise<void> {
    const { storage, memory } = this;
    const { buckets, pending } = memory;
    return storage.exclusive(RECORDS_LOCK, async () => {
      const survey = (): Promise<[readonly string[], Summary]> =>
        Promise.all([storage.keys(), readSummary(storage)]);
      let [keys, summary] = await survey();
      if (keys.includes(ERASURE_KEY)) [keys, summary] = await this.completeErasure().then(survey);
      this.unreadKeys = new Set(keys.filter((key) => covers(summary, key) && !buckets.has(key)));
      await this.rereadAll(keys);
      if (keys.includes(JOURNAL_KEY)) {
        for (const [id, change] of await readJournal(storage)) pending.byId.set(id, change);
      }
      const alreadyRead = buckets.keys().filter((key) => covers(summary, key));
      const unread = subtractTally(summary.tally, this.tallyOfBuckets(alreadyRead));
      memory.publish({ phase: 'open', unread, damage: damagedCopies(keys) });
    });
  }

  /** Resolves to whether the old buckets added up to what the summary had said. */
  async readTheRest(): Promise<boolean> {
    const { storage, memory } = this;
    const keys = [...this.unreadKeys].sort(byBucketNumber);
    for (let first = 0; first < keys.length; first += BUCKETS_PER_STEP) {
      const step = keys.slice(first, first + BUCKETS_PER_STEP);
      await storage.exclusive(RECORDS_LOCK, async () => {
        await memory.buckets.refresh(step);
        for (const key of step) this.unreadKeys.delete(key);
        const { unread } = memory.status();
        memory.publish({ unread: unread && subtractTally(unread, this.tallyOfBuckets(step)) });
      });
    }
    const summaryWasRight = isSameTally(memory.status().unread ?? EMPTY_TALLY, EMPTY_TALLY);
    memory.publish({ unread: null });
    return summaryWasRight;
  }

  /** The caller of this and of the two below holds the lock. */
  reread(keys: readonly string[]): Promise<void> {
    return this.memory.buckets.refresh(
      keys.filter((key) => isBucketKey(key) && !this.unreadKeys.has(key))
    );
  }

  /** Also notices the buckets that are no longer stored. */
  rereadAll(storedKeys: readonly string[]): Promise<void> {
    return this.reread([...storedKeys, ...this.memory.buckets.keys()]);
  }

  async completeErasure(): Promise<void> {
    await finishErasure(this.storage);
    this.unreadKeys.clear();
    const keys = await this.storage.keys();
    await this.rereadAll(keys);
    this.memory.setStatus({ unread: null, unsaved: false, damage: damagedCopies(keys) });
  }

  private tallyOfBuckets(keys: readonly string[]): Tally {
    return tallyOfEntries(keys.flatMap((key) => this.memory.buckets.entriesIn(key)));
  }
}
