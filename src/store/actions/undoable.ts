import type { Category, Tombstone, Urge } from '../../../shared/records';
import { ensure } from '../../domain/refusal';
import { isSameContent, revertTo, revise, tombstoneOf } from '../../domain/revisions';
import { liveCategory, liveUrge, type Entry } from '../../services/storage/entries';
import type { Outcome } from '../feedback/outcome';
import type { ActionContext } from './actionContext';

type Live = Urge | Category;

/** One record on both sides of an action. Nothing comes `before` a record that the action made. */
export interface Change<Record extends Live = Live> {
  kind: 'urge' | 'category';
  before: Record | undefined;
  after: Record | Tombstone;
}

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

function reverse(context: ActionContext, { kind, before, after }: Change, now: number): Entry {
  const current = liveRecord(context, after.id);
  if (!before) return entryOf({ kind, after: tombstoneOf(current ?? after, now) });
  if (current) return entryOf({ kind, after: revertTo(before, current, now) });
  return entryOf({ kind, after: revise({ ...before, updatedAt: after.updatedAt }, {}, now) });
}

/** Tells the user of an action whose Undo puts its records back as they were. */
export function announceUndoable(
  context: ActionContext,
  outcome: Outcome,
  changes: readonly Change[],
  undone: Outcome
): void {
  const { records, lastAction, act } = context;
  lastAction.announce({
    outcome,
    stillHolds: () => stillHold(context, changes),
    undo: () =>
      act(async (now) => {
        await records.apply(() => {
          ensure(stillHold(context, changes), 'changed');
          return changes.map((change) => reverse(context, change, now));
        });
        lastAction.announce({ outcome: undone, stillHolds: () => true });
      }),
  });
}
