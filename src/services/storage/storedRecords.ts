import { commit } from './commit';
import {
  documentEntry,
  idOf,
  isSameEntry,
  type TrackChange,
  type Entry,
  type Removal,
  type StoredEntry,
} from './entries';
import { beginErasure } from './erasure';
import { documentKey, ERASURE_KEY, RECORDS_LOCK, SUMMARY_KEY } from './keys';
import type { KeyValueStore } from './keyValueStore';
import type { EraseRequest, Records } from './records';
import { RecordsInMemory } from './recordsInMemory';
import { RecordsReader } from './recordsReader';
import { damagedCopies, setAside } from './setAside';
import { extendSummary, isWorthExtending } from './summary';
import { NewerFormatError } from './valueFormat';

/** Takes every read and write of the records through one lock, and says how each ended. */
export class StoredRecords extends RecordsInMemory implements Records {
  private readonly reader: RecordsReader;
  private reading: Promise<void> = Promise.resolve();
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly track: TrackChange = (next) => next
  ) {
    super(storage);
    this.reader = new RecordsReader(storage, this);
  }

  async open(): Promise<void> {
    this.stopWatching ??= this.watchOtherTabs();
    const opening = this.readOrStop(() => this.reader.readFirstScreen());
    this.reading = opening.then(() => this.readOrStop(() => this.finishOpening()));
    await opening;
  }

  close(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
  }

  async whenLoaded(): Promise<void> {
    await this.reading;
    this.ensureOpen();
  }

  write(entries: readonly Entry[], removedIds: readonly string[] = []): Promise<boolean> {
    for (const next of entries) this.pending.hold(idOf(next), { next, linked: false });
    for (const id of removedIds) this.pending.hold(id, { next: null, linked: false });
    return this.save();
  }

  async apply<Made extends readonly (Entry | Removal)[]>(rule: () => Made): Promise<Made> {
    const made = rule();
    const changes = made.map((item): [string, Entry | null] =>
      'removedId' in item
        ? [item.removedId, null]
        : [idOf(item), this.track(item, this.get(idOf(item)))]
    );
    for (const [id, next] of changes)
      this.pending.hold(id, { next, linked: made.length > 1, yields: true });
    await this.save();
    const stands = changes.every(([id, next]) => isSameEntry(this.get(id), next ?? undefined));
    return stands ? made : this.apply(rule);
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
    return this.locked((keys) => this.reader.rereadAll(keys));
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
    await this.whenLoaded();
    await this.locked(async (keys) => {
      const survivors: StoredEntry[] = Object.entries(documents).map(([name, value]) =>
        documentEntry(name, value)
      );
      if (terms.leaves === 'content') await this.savePending(keys);
      else survivors.push({ kind: 'settings', record: settings, queued: true });
      const overtaken = new Map(terms.leaves === 'content' ? [] : this.pending.byId);
      await beginErasure(this.storage, { ...terms, survivors }).catch(async (error: unknown) => {
        // It may have removed urges to make room.
        await this.reader.reread(keys);
        this.publish();
        throw error;
      });
      this.pending.settle(overtaken);
      await this.readOrStop(() => this.reader.completeErasure());
    });
  }

  private async savePending(storedKeys: readonly string[]): Promise<void> {
    const { storage, buckets } = this;
    const { unreadKeys } = this.reader;
    const hadDamage = buckets.damaged.size > 0;
    if (this.pending.byId.size === 0 && !hadDamage) return;
    const changes = new Map(this.pending.byId);
    const summary = await commit({ storage, buckets, storedKeys, unreadKeys, changes });
    this.pending.settle(changes);
    const damage = hadDamage ? damagedCopies(await storage.keys()) : this.status().damage;
    this.setStatus({ unsaved: false, damage });
    if (isWorthExtending(summary, buckets)) {
      void this.updateSummary(() => extendSummary(storage, buckets));
    }
  }

  /** The summary is a cache that every launch checks, so failing to update it loses nothing. */
  private updateSummary(update: () => Promise<void>): Promise<void> {
    return this.locked(update).catch(() => undefined);
  }

  private async finishOpening(): Promise<void> {
    if (this.status().phase !== 'open') return;
    const summaryWasRight = await this.reader.readTheRest();
    if (!summaryWasRight) await this.updateSummary(() => this.storage.remove([SUMMARY_KEY]));
    if (this.pending.byId.size > 0 || this.buckets.damaged.size > 0) await this.save();
  }

  private watchOtherTabs(): () => void {
    return this.storage.onOutsideChange((keys) => {
      if (this.status().phase === 'open' || this.status().phase === 'opening') {
        void this.readOrStop(() => this.locked(() => this.reader.reread(keys)));
      }
    });
  }

  /** Runs `work` alone across tabs, after any erasure that a stopped tab left half done. */
  private async locked(work: (storedKeys: readonly string[]) => Promise<void>): Promise<void> {
    try {
      await this.storage.exclusive(RECORDS_LOCK, async () => {
        this.ensureOpen();
        let keys = await this.storage.keys();
        if (keys.includes(ERASURE_KEY)) {
          await this.reader.completeErasure();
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
    if (this.status().phase === 'newerFormat')
      throw new NewerFormatError('The records are too new');
    if (this.status().phase !== 'open') throw new Error('The records are not open');
  }
}
