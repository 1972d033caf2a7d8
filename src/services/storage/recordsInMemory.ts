import { supersedes } from '../../../shared/records/merge';
import type { BucketReader } from './bucketReader';
import { isEntry, isSameEntry, type Changes, type Entry, type StoredEntry } from './entries';
import type { RecordsStatus } from './records';
import { isDamage } from './setAside';

type Listener = (changedIds: readonly string[]) => void;

/** What has been read, with unsaved changes laid over it, and who is told when either moves. */
export class RecordsInMemory {
  protected state: RecordsStatus = { phase: 'opening', unread: null, unsaved: false, damage: [] };
  protected readonly pending = new Map<string, StoredEntry | null>();
  /** The stored entry that each pending change was made from. A new record has none. */
  private readonly bases = new Map<string, StoredEntry>();
  private readonly queued = new Set<string>();
  private readonly listeners = new Set<Listener>();

  constructor(protected readonly reader: BucketReader) {}

  status(): RecordsStatus {
    return this.state;
  }

  get(id: string): Entry | undefined {
    const entry = this.entry(id);
    return isEntry(entry) ? entry : undefined;
  }

  all(): Entry[] {
    return [...new Map([...this.reader.buckets.entries, ...this.pending]).values()].filter(isEntry);
  }

  queuedIds(): ReadonlySet<string> {
    return this.queued;
  }

  readDocument(name: string): unknown {
    const entry = this.entry(name);
    return entry?.kind === 'document' ? entry.record.value : undefined;
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected entry(id: string): StoredEntry | undefined {
    const unsaved = this.pending.get(id);
    return unsaved === undefined ? this.reader.buckets.entries.get(id) : (unsaved ?? undefined);
  }

  protected hold(changes: Changes): void {
    changes.forEach((next, id) => {
      const stored = this.reader.buckets.entries.get(id);
      if (stored && !this.pending.has(id)) this.bases.set(id, stored);
      this.pending.set(id, next);
    });
  }

  /** Leaves out the changes that lose to what another tab has stored since they were made. */
  protected stillApplying(changes: Changes): Changes {
    const lost = new Set<string>();
    changes.forEach((next, id) => {
      const stored = this.reader.buckets.entries.get(id);
      if (!isEntry(next) || isSameEntry(stored, this.bases.get(id))) return;
      if (!isEntry(stored) || !supersedes(next.record, stored.record)) lost.add(id);
    });
    return lost.size === 0 ? changes : new Map([...changes].filter(([id]) => !lost.has(id)));
  }

  /** Storage has answered. A change made to the same record meanwhile stays pending. */
  protected settle(changes: Changes, { unsaved }: Pick<RecordsStatus, 'unsaved'>): void {
    const { entries, changedIds } = this.reader.buckets;
    this.state = { ...this.state, unsaved };
    changes.forEach((next, id) => {
      changedIds.add(id);
      if (unsaved) return;
      if (this.pending.get(id) === next) this.pending.delete(id);
      const base = this.pending.has(id) && entries.get(id);
      if (base) this.bases.set(id, base);
      else this.bases.delete(id);
    });
  }

  protected publish(phase = this.state.phase): void {
    const { changedIds, setAside } = this.reader.buckets;
    const unread = this.reader.unread.size > 0 ? this.reader.unreadSummary() : null;
    this.state = { ...this.state, phase, unread, damage: [...setAside.keys()].filter(isDamage) };
    const ids = [...changedIds];
    changedIds.clear();
    for (const id of ids) {
      if (this.get(id)?.queued) this.queued.add(id);
      else this.queued.delete(id);
    }
    for (const listener of this.listeners) listener(ids);
  }
}
