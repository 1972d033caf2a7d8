import type { ImportPlan } from '../../domain/files/importPlan';
import { ensure } from '../../domain/refusal';
import type { Entry } from '../../services/storage/entries';
import type { Records } from '../../services/storage/records';
import { bringBack, type Content } from '../../services/sync/bringBack';
import type { ActionContext } from '../actions/actionContext';
import { prepareUndo, type ImportUndo } from './undoImport';

function contentsOf(
  { categories, urges }: ImportPlan['added'],
  edits: ImportPlan['edits']
): Content[] {
  function marksOf(id: string): Content['sync'] {
    const made = edits?.get(id);
    return made && { edits: made };
  }
  return [
    ...categories.map((record): Content => ({
      kind: 'category',
      record,
      sync: marksOf(record.id),
    })),
    ...urges.map((record): Content => ({ kind: 'urge', record, sync: marksOf(record.id) })),
  ];
}

function entriesFor(
  records: Records,
  { added, updated, settings, edits }: ImportPlan,
  now: number
): Entry[] {
  return [
    ...bringBack(records, contentsOf(added, edits), now),
    ...contentsOf(updated, edits).map((content): Entry => ({ ...content, queued: true })),
    ...(settings ? [{ kind: 'settings', record: settings, queued: true } as const] : []),
  ];
}

/** Writes all of the plan or none. `planAt` is called under the storage lock. */
export function applyImport(
  context: ActionContext,
  planAt: (now: number) => { plan: ImportPlan; fits: boolean }
): Promise<void> {
  const { records, lastAction, act } = context;
  return act(async (now) => {
    let undo: ImportUndo;
    const entries = await records.apply(() => {
      const { plan, fits } = planAt(now);
      ensure(fits, 'recordLimit');
      const made = entriesFor(records, plan, now);
      undo = prepareUndo(records, made);
      return made;
    });
    lastAction.announce({
      outcome: {
        kind: 'imported',
        urges: entries.filter(({ kind }) => kind === 'urge').length,
      },
      stillHolds: () => undo.isPossible(),
      undo: () =>
        act(async (undoneAt) => {
          await records.apply(() => undo.changesAt(undoneAt));
          lastAction.announce({ outcome: { kind: 'importUndone' }, stillHolds: () => true });
        }),
    });
  });
}
