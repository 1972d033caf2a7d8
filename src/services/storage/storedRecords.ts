import { tombstoneOf } from '../../domain/revisions';
import { BucketReader } from './bucketReader';
import { BucketWriter } from './bucketWriter';
import { changesOf, documentEntry, idOf, isDeletion, isEntry, isSameEntry } from './entries';
import type { Changes, Entry, Removal, StoredEntry, TrackChange } from './entries';
import type { KeyValueStore } from './keyValueStore';
import { isSummarized, NewerFormatError, ROOT_KEY } from './layout';
import { PendingChanges } from './pendingChanges';
import type { EraseRequest, Records, RecordsStatus } from './records';
import { isDamage, unreadableDownload } from './setAside';
import type { Summarize } from './summary';

/** Format 1 took the same lock, so a tab with an older build never writes during a migration. */
const LOCK = 'records';

/** Few enough that a tap during the background read is answered between two steps. */
const BUCKETS_PER_STEP = 16;

const NO_CHANGES: Changes = new Map();

type Listener = (changedIds: readonly string[]) => void;

/** Takes every read and write of the records through one lock, and says how each ended. */
export class StoredRecords implements Records {
  private readonly reader: BucketReader;
  private readonly writer: BucketWriter;
  private readonly pending: PendingChanges;
  private readonly queued = new Set<string>();
  private readonly listeners = new Set<Listener>();
  private state: RecordsStatus = { phase: 'opening', unread: null, unsaved: false, damage: [] };
  private loading: Promise<void> = Promise.resolve();
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly track: TrackChange = (next) => next,
    summarize: Summarize = () => null
  ) {
    this.reader = new BucketReader(storage, summarize);
    this.writer = new BucketWriter(storage, this.reader, summarize);
    this.pending = new PendingChanges(this.reader.buckets);
  }

  async open(): Promise<void> {
    this.stopWatching ??= this.storage.onOutsideChange((keys) => this.followOtherTab(keys));
    const opening = this.readOrStop(() =>
      this.storage.exclusive(LOCK, async () => {
        await this.reader.refresh(undefined, isSummarized);
        this.publish({ phase: 'open' });
      })
    );
    this.loading = opening.then(() => this.readOrStop(() => this.finishOpening()));
    await opening;
  }

  close(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
  }

  status(): RecordsStatus {
    return this.state;
  }

  async whenLoaded(): Promise<void> {
    await this.loading;
    this.ensureOpen();
  }

  get(id: string): Entry | undefined {
    const entry = this.pending.entry(id);
    return isEntry(entry) ? entry : undefined;
  }

  all(): Entry[] {
    const ids = new Set([...this.reader.buckets.entries.keys(), ...this.pending.all().keys()]);
    return [...ids].map((id) => this.get(id)).filter((entry) => entry !== undefined);
  }

  queuedIds(): ReadonlySet<string> {
    return this.queued;
  }

  write(entries: readonly Entry[], removedIds: readonly string[] = []): Promise<boolean> {
    this.pending.hold(changesOf([...entries, ...removedIds.map((removedId) => ({ removedId }))]));
    return this.save();
  }

  apply<Made extends readonly (Entry | Removal)[]>(rule: () => Made): Promise<Made> {
    return this.locked(async () => {
      for (;;) {
        const made = rule();
        const action = changesOf(
          made.map((item) => ('removedId' in item ? item : this.track(item, this.get(idOf(item)))))
        );
        if ((await this.savePending(action)) !== 'overtaken') return made;
        this.publish();
      }
    });
  }

  save(): Promise<boolean> {
    return this.locked(async () => (await this.savePending()) === 'saved').catch(() => false);
  }

  catchUp(): Promise<void> {
    return this.locked(() => this.reader.refresh());
  }

  readDocument(name: string): unknown {
    const entry = this.pending.entry(name);
    return entry?.kind === 'document' ? entry.record.value : undefined;
  }

  updateDocument(name: string, update: (current: unknown) => unknown): Promise<void> {
    return this.locked(async () => {
      await this.reader.refreshFor(changesOf([documentEntry(name, undefined)]));
      const current = this.readDocument(name);
      const next = update(current);
      if (next === current) return;
      const change = changesOf([documentEntry(name, next)]);
      if (this.pending.all().has(name)) await this.savePending(change);
      else await this.writer.write(change);
    });
  }

  keepUnreadable(name: string, text: string): Promise<void> {
    return this.locked(async () => {
      const change = changesOf([unreadableDownload(name, text)]);
      await this.reader.refreshFor(change);
      await this.writer.write(change);
    });
  }

  async erase({ leaves, at, settings, documents }: EraseRequest): Promise<void> {
    await this.whenLoaded();
    await this.locked(async () => {
      await this.reader.refresh();
      const unsaved = this.pending.all();
      const kept = Object.entries(documents).map(([name, value]) => documentEntry(name, value));
      if (leaves === 'content') {
        const removals = this.all()
          .filter(isDeletion)
          .map((entry) => ({ removedId: idOf(entry) }));
        const changes = changesOf([...removals, ...kept]);
        await this.writer.write(new Map([...this.pending.stillApplying(unsaved), ...changes]));
        this.settle(unsaved);
        return;
      }
      const tombstones = (leaves === 'tombstones' ? this.all() : []).flatMap((entry): Entry[] =>
        entry.kind === 'settings'
          ? []
          : [
              {
                kind: entry.kind,
                record: entry.record.deleted ? entry.record : tombstoneOf(entry.record, at),
                queued: true,
              },
            ]
      );
      await this.startAgainWith(
        [...tombstones, { kind: 'settings', record: settings, queued: true }, ...kept],
        unsaved
      );
    });
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async startAgainWith(entries: readonly StoredEntry[], unsaved: Changes): Promise<void> {
    try {
      await this.writer.replaceAll(entries);
      this.settle(unsaved);
    } catch {
      // A full device is a good reason to delete everything, and removing needs no room.
      await this.writer.removeAll();
      this.settle(unsaved);
      await this.savePending(changesOf(entries));
    }
  }

  /** Saves `action` with what is pending, unless one of its records turns out to have changed. */
  private async savePending(action = NO_CHANGES): Promise<'saved' | 'unsaved' | 'overtaken'> {
    const { pending } = this;
    const changes = new Map([...pending.all(), ...action]);
    if (changes.size === 0) return 'saved';
    const madeFrom = [...action.keys()].map((id) => [id, pending.entry(id)] as const);
    const refreshed = this.reader.refreshFor(changes);
    await refreshed.catch(() => undefined);
    if (madeFrom.some(([id, entry]) => !isSameEntry(pending.entry(id), entry))) return 'overtaken';
    pending.hold(action);
    try {
      await refreshed;
      await this.writer.write(pending.stillApplying(changes));
      this.settle(changes);
      return 'saved';
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      for (const id of changes.keys()) this.reader.buckets.changedIds.add(id);
      this.state = { ...this.state, unsaved: true };
      return 'unsaved';
    }
  }

  private settle(saved: Changes): void {
    this.pending.settle(saved);
    this.state = { ...this.state, unsaved: false };
  }

  private async finishOpening(): Promise<void> {
    const { reader, writer } = this;
    if (this.state.phase !== 'open') return;
    while (reader.unread.size > 0) {
      await this.locked(() => reader.refresh([...reader.unread].slice(0, BUCKETS_PER_STEP)));
    }
    // A full device cannot repair or migrate yet, and goes on with what it has read.
    await this.locked(async () => {
      await reader.refreshFor(NO_CHANGES);
      await writer.write(NO_CHANGES);
      await writer.sweep();
    }).catch(() => undefined);
  }

  private followOtherTab(keys: readonly string[]): void {
    // The new copies of a commit mean nothing until its root is written.
    const live = keys.filter((key) => this.reader.isLive(key));
    if (this.state.phase === 'open' && (live.length > 0 || keys.includes(ROOT_KEY))) {
      void this.readOrStop(() => this.locked(() => this.reader.refresh(live)));
    }
  }

  /** Runs `work` alone across tabs, and then tells the listeners. */
  private locked<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.storage.exclusive(LOCK, async () => {
      this.ensureOpen();
      try {
        return await work();
      } catch (error) {
        if (error instanceof NewerFormatError) this.state = { ...this.state, phase: 'newerFormat' };
        throw error;
      } finally {
        this.publish();
      }
    });
  }

  private async readOrStop(read: () => Promise<void>): Promise<void> {
    try {
      await read();
    } catch (error) {
      this.publish({ phase: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
    }
  }

  private ensureOpen(): void {
    const { phase } = this.state;
    if (phase === 'newerFormat') throw new NewerFormatError('The records are too new');
    if (phase !== 'open') throw new Error('The records are not open');
  }

  private publish(changes: Partial<RecordsStatus> = {}): void {
    const { changedIds, setAside } = this.reader.buckets;
    const unread = this.reader.unread.size > 0 ? this.reader.unreadSummary() : null;
    const damage = [...setAside.keys()].filter(isDamage);
    this.state = { ...this.state, unread, damage, ...changes };
    const ids = [...changedIds];
    changedIds.clear();
    for (const id of ids) {
      if (this.get(id)?.queued) this.queued.add(id);
      else this.queued.delete(id);
    }
    for (const listener of this.listeners) listener(ids);
  }
}
