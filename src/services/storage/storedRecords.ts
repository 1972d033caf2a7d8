import { EMPTY_TALLY, isSameTally, subtractTally, type Tally } from '../../domain/tally';
import { Buckets } from './buckets';
import { commit } from './commit';
import { documentEntry, idOf, type Entry, type StoredEntry } from './entries';
import { isSameEntry } from './entryRows';
import { beginErasure, finishErasure } from './erasure';
import { readJournal } from './journal';
import {
  byBucketNumber,
  documentKey,
  ERASURE_KEY,
  isBucketKey,
  JOURNAL_KEY,
  SUMMARY_KEY,
} from './keys';
import type { KeyValueStore } from './keyValueStore';
import { PendingChanges } from './pendingChanges';
import type { EraseRequest, Records, RecordsStatus, WriteOptions } from './records';
import { damagedCopies, setAside } from './setAside';
import {
  covers,
  extendSummary,
  isWorthExtending,
  readSummary,
  tallyOfEntries,
  type Summary,
} from './summary';
import { NewerFormatError } from './valueFormat';

const LOCK = 'records';
/** Few enough that a tap during the background read is answered between two steps. */
const BUCKETS_PER_STEP = 8;

export class StoredRecords implements Records {
  private readonly buckets: Buckets;
  private readonly pending: PendingChanges;
  private readonly queued = new Set<string>();
  private readonly listeners = new Set<(changedIds: readonly string[]) => void>();
  private unreadKeys = new Set<string>();
  private state: RecordsStatus = { phase: 'opening', unread: null, unsaved: false, damage: [] };
  private reading: Promise<void> = Promise.resolve();
  private stopWatching: (() => void) | undefined;

  constructor(private readonly storage: KeyValueStore) {
    this.buckets = new Buckets(storage);
    this.pending = new PendingChanges(this.buckets);
  }

  async open(): Promise<void> {
    this.stopWatching ??= this.watchOtherTabs();
    const opening = this.readOrStop(() => this.readFirstScreen());
    this.reading = opening.then(() => this.readOrStop(() => this.readTheRest()));
    await opening;
  }

  close(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
  }

  status(): RecordsStatus {
    return this.state;
  }

  async whole(): Promise<void> {
    await this.reading;
    this.ensureOpen();
  }

  get(id: string): Entry | undefined {
    const change = this.pending.byId.get(id);
    const entry = change ? change.next : this.buckets.entry(id);
    return entry && entry.kind !== 'document' ? entry : undefined;
  }

  all(): Entry[] {
    const ids = new Set([...this.buckets.ids(), ...this.pending.byId.keys()]);
    return [...ids].map((id) => this.get(id)).filter((entry) => entry !== undefined);
  }

  queuedIds(): ReadonlySet<string> {
    return this.queued;
  }

  write(entries: readonly Entry[], { removedIds = [] }: WriteOptions = {}): Promise<boolean> {
    for (const next of entries) this.pending.hold(idOf(next), { next, linked: false });
    for (const id of removedIds) this.pending.hold(id, { next: null, linked: false });
    return this.save();
  }

  async apply<Made extends readonly Entry[]>(rule: () => Made): Promise<Made> {
    const entries = rule();
    for (const next of entries)
      this.pending.hold(idOf(next), { next, linked: entries.length > 1, yields: true });
    await this.save();
    const stands = (entry: Entry): boolean => isSameEntry(this.get(idOf(entry)), entry);
    return entries.every(stands) ? entries : this.apply(rule);
  }

  async save(): Promise<boolean> {
    try {
      await this.locked((keys) => this.savePending(keys));
      return true;
    } catch {
      this.pending.showUnsaved();
      this.publish({ unsaved: this.pending.byId.size > 0 });
      return false;
    }
  }

  catchUp(): Promise<void> {
    return this.locked((keys) => this.reread([...keys, ...this.buckets.keys()]));
  }

  readDocument(name: string): unknown {
    const entry = this.buckets.entry(name);
    return entry?.kind === 'document' ? entry.record.value : undefined;
  }

  updateDocument(name: string, update: (current: unknown) => unknown): Promise<void> {
    return this.locked(async () => {
      await this.buckets.refresh([documentKey(name)]);
      const current = this.readDocument(name);
      const next = update(current);
      if (next !== current)
        await this.buckets.write(documentKey(name), [documentEntry(name, next)]);
    });
  }

  keepUnreadable(name: string, text: string): Promise<void> {
    return this.locked(() => setAside(this.storage, `download/${name}`, text));
  }

  async erase({ settings, documents, ...terms }: EraseRequest): Promise<void> {
    await this.whole();
    await this.locked(async (keys) => {
      const survivors: StoredEntry[] = Object.entries(documents).map(([name, value]) =>
        documentEntry(name, value)
      );
      if (terms.leaves === 'content') await this.savePending(keys);
      else survivors.push({ kind: 'settings', record: settings, queued: true });
      const overtaken = new Map(terms.leaves === 'content' ? [] : this.pending.byId);
      await beginErasure(this.storage, { ...terms, survivors }).catch(async (error: unknown) => {
        // It may have removed urges to make room.
        await this.reread(keys);
        this.publish();
        throw error;
      });
      this.pending.settle(overtaken);
      await this.readOrStop(() => this.completeErasure());
    });
  }

  subscribe(listener: (changedIds: readonly string[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async savePending(storedKeys: readonly string[]): Promise<void> {
    const { storage, buckets, unreadKeys } = this;
    const hadDamage = buckets.damaged.size > 0;
    if (this.pending.byId.size === 0 && !hadDamage) return;
    const changes = new Map(this.pending.byId);
    const summary = await commit({ storage, buckets, storedKeys, unreadKeys, changes });
    this.pending.settle(changes);
    const damage = hadDamage ? damagedCopies(await storage.keys()) : this.state.damage;
    this.state = { ...this.state, unsaved: false, damage };
    if (isWorthExtending(summary, buckets)) {
      void this.updateSummary(() => extendSummary(storage, buckets));
    }
  }

  /** The summary is a cache that every launch checks, so failing to update it loses nothing. */
  private updateSummary(update: () => Promise<void>): Promise<void> {
    return this.locked(update).catch(() => undefined);
  }

  private readFirstScreen(): Promise<void> {
    return this.storage.exclusive(LOCK, async () => {
      const survey = (): Promise<[readonly string[], Summary]> =>
        Promise.all([this.storage.keys(), readSummary(this.storage)]);
      let [keys, summary] = await survey();
      if (keys.includes(ERASURE_KEY)) [keys, summary] = await this.completeErasure().then(survey);
      this.unreadKeys = new Set(
        keys.filter((key) => covers(summary, key) && !this.buckets.has(key))
      );
      await this.reread([...keys, ...this.buckets.keys()]);
      if (keys.includes(JOURNAL_KEY)) {
        for (const [id, change] of await readJournal(this.storage))
          this.pending.byId.set(id, change);
      }
      const alreadyRead = this.buckets.keys().filter((key) => covers(summary, key));
      const unread = subtractTally(summary.tally, this.tallyOfBuckets(alreadyRead));
      this.publish({ phase: 'open', unread, damage: damagedCopies(keys) });
    });
  }

  private async readTheRest(): Promise<void> {
    if (this.state.phase !== 'open') return;
    const keys = [...this.unreadKeys].sort(byBucketNumber);
    for (let first = 0; first < keys.length; first += BUCKETS_PER_STEP) {
      const step = keys.slice(first, first + BUCKETS_PER_STEP);
      await this.storage.exclusive(LOCK, async () => {
        await this.buckets.refresh(step);
        for (const key of step) this.unreadKeys.delete(key);
        const { unread } = this.state;
        this.publish({ unread: unread && subtractTally(unread, this.tallyOfBuckets(step)) });
      });
    }
    const summaryWasWrong = !isSameTally(this.state.unread ?? EMPTY_TALLY, EMPTY_TALLY);
    this.publish({ unread: null });
    if (summaryWasWrong) await this.updateSummary(() => this.storage.remove([SUMMARY_KEY]));
    if (this.pending.byId.size > 0 || this.buckets.damaged.size > 0) await this.save();
  }

  private tallyOfBuckets(keys: readonly string[]): Tally {
    return tallyOfEntries(keys.flatMap((key) => this.buckets.entriesIn(key)));
  }

  private async completeErasure(): Promise<void> {
    await finishErasure(this.storage);
    this.unreadKeys.clear();
    const keys = await this.storage.keys();
    await this.reread([...keys, ...this.buckets.keys()]);
    this.state = { ...this.state, unread: null, unsaved: false, damage: damagedCopies(keys) };
  }

  private reread(keys: readonly string[]): Promise<void> {
    return this.buckets.refresh(
      keys.filter((key) => isBucketKey(key) && !this.unreadKeys.has(key))
    );
  }

  private watchOtherTabs(): () => void {
    return this.storage.onOutsideChange((keys) => {
      if (this.state.phase === 'open' || this.state.phase === 'opening') {
        void this.readOrStop(() => this.locked(() => this.reread(keys)));
      }
    });
  }

  /** Runs `work` alone across tabs, after any erasure that a stopped tab left half done. */
  private async locked(work: (storedKeys: readonly string[]) => Promise<void>): Promise<void> {
    try {
      await this.storage.exclusive(LOCK, async () => {
        this.ensureOpen();
        let keys = await this.storage.keys();
        if (keys.includes(ERASURE_KEY)) {
          await this.completeErasure();
          keys = await this.storage.keys();
        }
        await work(keys);
        this.publish();
      });
    } catch (error) {
      if (error instanceof NewerFormatError) this.publish({ phase: 'newerFormat' });
      throw error;
    }
  }

  private async readOrStop(read: () => Promise<void>): Promise<void> {
    try {
      await read();
    } catch (error) {
      this.publish({ phase: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
    }
  }

  private ensureOpen(): void {
    if (this.state.phase === 'newerFormat') throw new NewerFormatError('The records are too new');
    if (this.state.phase !== 'open') throw new Error('The records are not open');
  }

  private publish(changes: Partial<RecordsStatus> = {}): void {
    this.state = { ...this.state, ...changes };
    const ids = [...this.buckets.changedIds];
    this.buckets.changedIds.clear();
    for (const id of ids) {
      if (this.get(id)?.queued) this.queued.add(id);
      else this.queued.delete(id);
    }
    for (const listener of this.listeners) listener(ids);
  }
}
