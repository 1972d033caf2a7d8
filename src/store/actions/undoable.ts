import type { Category, Tombstone, Urge } from '../../../shared/records';
import { ensure } from '../../domain/refusal';
import { isSameContent, revertTo, tombstoneOf } from '../../domain/revisions';
import { idOf, liveCategory, liveUrge, type Entry } from '../../services/storage/entries';
import { bringBack, type Content } from '../../services/sync/bringBack';
import type { Outcome } from '../feedback/outcome';
import type { ActionContext } from './actionContext';

type Live = Urge | Category;

/** One record on both sides of an action. Nothing comes `before` a record that the action made. */
export interface Change<Record extends Live = Live> {
  kind: 'urge' | 'category';
  before: Record | undefined;
  after: Record | Tombstone;
}

type MarkedChange = Change & Pick<Entry, 'sync'>;

export const entryOf = ({ kind, after }: Pick<Change, 'kind' | 'after'>): Entry =>
  ({ kind, record: after, queued: true }) as Entry;

function liveRecord({ records }: ActionContext, id: string): Live | undefined {
  const entry = records.get(id);
  return liveUrge(entry) ?? liveCategory(entry);
}

export function stillHold(context: ActionContext, changes: readonly Change[]): boolean {
  return changes.every(({ after }) => {
    const current = liveRecord(context, after.id);
    return current ? isSameContent(current, after) : after.deleted;
  });
}

/** What to write to take the changes back. Deleted records come first, perhaps under new ids. */
function reverse(context: ActionContext, changes: readonly MarkedChange[], now: number): Entry[] {
  const deleted: Content[] = [];
  const entries: Entry[] = [];
  for (const { kind, before, after, sync } of changes) {
    const current = liveRecord(context, after.id);
    if (current) {
      const reverted = before ? revertTo(before, current, now) : tombstoneOf(current, now);
      entries.push(entryOf({ kind, after: reverted }));
    } else if (before) {
      deleted.push({ kind, record: before, sync } as Content);
    }
  }
  return [...bringBack(context.records, deleted, now), ...entries];
}

/** Tells the user of an action whose Undo puts its records back as they were. */
export function announceUndoable(
  context: ActionContext,
  outcome: Outcome,
  changes: readonly Change[],
  undone: Outcome
): void {
  const { records, lastAction, act } = context;
  // Read now, since a sign-in drops the tombstones that have them.
  const marked = changes.map((each) => ({ ...each, sync: records.get(each.after.id)?.sync }));
  lastAction.announce({
    outcome,
    stillHolds: () => stillHold(context, changes),
    undo: () =>
      act(async (now) => {
        const [first] = await records.apply(() => {
          ensure(stillHold(context, changes), 'changed');
          return reverse(context, marked, now);
        });
        const moved = first && 'id' in undone && { id: idOf(first) };
        lastAction.announce({ outcome: { ...undone, ...moved }, stillHolds: () => true });
      }),
  });
}
