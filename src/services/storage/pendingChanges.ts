import type { Buckets } from './buckets';
import type { Change } from './placement';

/** Changes that are in memory and not in storage yet. */
export class PendingChanges {
  readonly byId = new Map<string, Change>();

  constructor(private readonly buckets: Buckets) {}

  hold(id: string, change: Omit<Change, 'base'>): void {
    const earlier = this.byId.get(id);
    // One made on top of an unsaved change cannot be made again, so it does not yield.
    const held: Change = earlier
      ? { next: change.next, base: earlier.base, linked: change.linked || earlier.linked }
      : { ...change, base: this.buckets.entry(id) };
    this.byId.set(id, held);
  }

  /** Forgets what was saved, keeping any change made to the same record meanwhile. */
  settle(saved: ReadonlyMap<string, Change>): void {
    for (const [id, change] of saved) {
      const latest = this.byId.get(id);
      if (latest === change) this.byId.delete(id);
      else if (latest) latest.base = this.buckets.entry(id);
      this.buckets.changedIds.add(id);
    }
  }

  /** Storage refused them, so they are shown from memory and must be saved as they are. */
  showUnsaved(): void {
    for (const [id, change] of this.byId) {
      change.yields = false;
      this.buckets.changedIds.add(id);
    }
  }
}
