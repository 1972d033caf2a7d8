import { Buckets } from './buckets';
import type { Entry } from './entries';
import type { KeyValueStore } from './keyValueStore';
import { PendingChanges } from './pendingChanges';
import type { RecordsStatus } from './records';

type Listener = (changedIds: readonly string[]) => void;

/** What has been read, with unsaved changes laid over it, and who is told when either moves. */
export class RecordsInMemory {
  readonly buckets: Buckets;
  readonly pending: PendingChanges;
  private readonly queued = new Set<string>();
  private readonly listeners = new Set<Listener>();
  private state: RecordsStatus = { phase: 'opening', unread: null, unsaved: false, damage: [] };

  constructor(storage: KeyValueStore) {
    this.buckets = new Buckets(storage);
    this.pending = new PendingChanges(this.buckets);
  }

  status(): RecordsStatus {
    return this.state;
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

  readDocument(name: string): unknown {
    const entry = this.buckets.entry(name);
    return entry?.kind === 'document' ? entry.record.value : undefined;
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Listeners hear of it at the next `publish`. */
  setStatus(changes: Partial<RecordsStatus>): void {
    this.state = { ...this.state, ...changes };
  }

  publish(changes: Partial<RecordsStatus> = {}): void {
    this.setStatus(changes);
    const ids = [...this.buckets.changedIds];
    this.buckets.changedIds.clear();
    for (const id of ids) {
      if (this.get(id)?.queued) this.queued.add(id);
      else this.queued.delete(id);
    }
    for (const listener of this.listeners) listener(ids);
  }
}
