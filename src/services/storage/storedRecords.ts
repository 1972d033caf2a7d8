import { BucketReader } from './bucketReader';
import { BucketWriter } from './bucketWriter';
import { changesOf, documentEntry, idOf, isDeletion, isSameEntry, joinChanges } from './entries';
import type { Changes, Entry, Removal, TrackChange } from './entries';
import type { KeyValueStore } from './keyValueStore';
import { isSummarized, NewerFormatError, ROOT_KEY } from './layout';
import type { EraseRequest, Records } from './records';
import { RecordsInMemory } from './recordsInMemory';
import { unreadableDownload } from './setAside';
import type { Summarize } from './summary';

/** Format 1 took the same lock, so a tab with an older build never writes during a migration. */
const LOCK = 'records';

/** Few enough that a tap during the background read is answered between two steps. */
const BUCKETS_PER_STEP = 16;

const NO_CHANGES: Changes = new Map();

/** Takes every read and write of the records through one lock, and says how each ended. */
export class StoredRecords extends RecordsInMemory implements Records {
  private readonly writer: BucketWriter;
  private loading: Promise<void> = Promise.resolve();
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    /** Asked once for each action, however many records that changes. */
    private readonly tracker: () => TrackChange = () => (next) => next,
    summarize: Summarize = () => null
  ) {
    super(new BucketReader(storage, summarize));
    this.writer = new BucketWriter(storage, this.reader, summarize);
  }

  async open(): Promise<void> {
    this.stopWatching ??= this.storage.onOutsideChange((keys) => this.followOtherTab(keys));
    const opening = this.readOrStop(() =>
      this.storage.exclusive(LOCK, async () => {
        await this.reader.refresh(undefined, isSummarized);
        this.publish('open');
      })
    );
    this.loading = opening.then(() => this.readOrStop(() => this.finishOpening()));
    await opening;
  }

  close(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
  }

  async whenLoaded(): Promise<void> {
    await this.loading;
    this.ensureOpen();
  }

  write(entries: readonly Entry[], removedIds: readonly string[] = []): Promise<boolean> {
    this.hold(changesOf([...entries, ...removedIds.map((removedId) => ({ removedId }))]));
    return this.save();
  }

  apply<Made extends readonly (Entry | Removal)[]>(rule: () => Made): Promise<Made> {
    return this.locked(async () => {
      for (;;) {
        const made = rule();
        const track = this.tracker();
        const action = changesOf(
          made.map((item) => ('removedId' in item ? item : track(item, this.get(idOf(item)))))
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

  updateDocument(name: string, update: (current: unknown) => unknown): Promise<void> {
    return this.locked(async () => {
      await this.reader.refreshFor(changesOf([documentEntry(name, undefined)]));
      const current = this.readDocument(name);
      const next = update(current);
      if (next === current) return;
      const change = changesOf([documentEntry(name, next)]);
      if (this.pending.has(name)) await this.savePending(change);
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

  async erase({ leaves, settings, documents }: EraseRequest): Promise<void> {
    await this.whenLoaded();
    await this.locked(async () => {
      await this.reader.refresh();
      const unsaved = new Map(this.pending);
      const kept = Object.entries(documents).map(([name, value]) => documentEntry(name, value));
      if (leaves === 'content') {
        const removals = this.all()
          .filter(isDeletion)
          .map((entry) => [idOf(entry), null] as const);
        await this.writer.write(
          new Map([...this.stillApplying(unsaved), ...removals, ...changesOf(kept)])
        );
        return this.settle(unsaved, { unsaved: false });
      }
      const start = changesOf([{ kind: 'settings', record: settings, queued: true }, ...kept]);
      const isWritten = await this.writer.eraseAndWrite(start);
      this.settle(unsaved, { unsaved: false });
      if (!isWritten) await this.savePending(start);
    });
  }

  /** Saves `action` with what is pending, unless one of its records turns out to have changed. */
  private async savePending(action = NO_CHANGES): Promise<'saved' | 'unsaved' | 'overtaken'> {
    const changes = joinChanges(this.pending, action);
    if (changes.size === 0) return 'saved';
    const ids = [...action.keys()];
    const madeFrom = ids.map((id) => this.entry(id));
    const refreshed = this.reader.refreshFor(changes);
    await refreshed.catch(() => undefined);
    if (ids.some((id, index) => !isSameEntry(this.entry(id), madeFrom[index]))) return 'overtaken';
    this.hold(action);
    try {
      await refreshed;
      await this.writer.write(this.stillApplying(changes));
      this.settle(changes, { unsaved: false });
      return 'saved';
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      this.settle(changes, { unsaved: true });
      return 'unsaved';
    }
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
        if (error instanceof NewerFormatError) this.publish('newerFormat');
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
      this.publish(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable');
    }
  }

  private ensureOpen(): void {
    const { phase } = this.state;
    if (phase === 'newerFormat') throw new NewerFormatError('The records are too new');
    if (phase !== 'open') throw new Error('The records are not open');
  }
}
