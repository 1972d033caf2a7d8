import { supersedes } from '../../../shared/records/merge';
import type { Buckets } from './buckets';
import { isEntry, isSameEntry, type Changes, type StoredEntry } from './entries';

interface Pending {
  next: StoredEntry | null;
  /** The stored entry that it was made from. */
  base: StoredEntry | undefined;
}

/** Changes that are in memory and not in storage yet, laid over the buckets. */
export class PendingChanges {
  private readonly byId = new Map<string, Pending>();

  constructor(private readonly buckets: Buckets) {}

  entry(id: string): StoredEntry | undefined {
    const change = this.byId.get(id);
    return change ? (change.next ?? undefined) : this.buckets.entries.get(id);
  }

  all(): Changes {
    return new Map([...this.byId].map(([id, { next }]) => [id, next]));
  }

  hold(changes: Changes): void {
    for (const [id, next] of changes) {
      const { base } = this.byId.get(id) ?? { base: this.buckets.entries.get(id) };
      this.byId.set(id, { next, base });
    }
  }

  /** Leaves out those that lose to what another tab has stored since they were made. */
  stillApplying(changes: Changes): Changes {
    const applies = ([id, next]: [string, StoredEntry | null]): boolean => {
      const stored = this.buckets.entries.get(id);
      if (!isEntry(next) || isSameEntry(stored, this.byId.get(id)?.base)) return true;
      return isEntry(stored) && supersedes(next.record, stored.record);
    };
    return new Map([...changes].filter(applies));
  }

  /** Forgets what was saved, keeping any change made to the same record meanwhile. */
  settle(saved: Changes): void {
    for (const [id, next] of saved) {
      const latest = this.byId.get(id);
      if (latest?.next === next) this.byId.delete(id);
      else if (latest) latest.base = this.buckets.entries.get(id);
      this.buckets.changedIds.add(id);
    }
  }
}
