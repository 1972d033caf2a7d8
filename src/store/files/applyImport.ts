import type { ImportPlan } from '../../domain/files/importPlan';
import { ensure } from '../../domain/refusal';
import { isSameContent, revertTo, tombstoneOf } from '../../domain/revisions';
import { idOf, liveUrge, type Entry, type Removal } from '../../services/storage/entries';
import type { Records } from '../../services/storage/records';
import { bringBack, type Content } from '../../services/sync/bringBack';
import { isTombstone } from '../../services/sync/marks';
import type { ActionContext } from '../actions/actionContext';

export interface ImportContext extends ActionContext {
  isSignedIn(): boolean;
}

interface Written {
  entry: Entry;
  /** Undefined for a record that the import added. */
  replaced: Entry | undefined;
}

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

/** The record as it is now, unless it has changed since the import wrote it. */
function stillAsWritten(records: Records, { entry }: Written): Entry | undefined {
  const current = records.get(idOf(entry));
  const isSame =
    current?.record === entry.record || (current && isSameContent(current.record, entry.record));
  return isSame ? current : undefined;
}

function reversalOf(
  context: ImportContext,
  written: readonly Written[],
  now: number
): (Entry | Removal)[] {
  const { records } = context;
  const spared = written.filter((one) => !stillAsWritten(records, one));
  const categoriesInUse = new Set(
    spared.map(({ entry }) => liveUrge(records.get(idOf(entry)))?.categoryId)
  );
  return written.flatMap((one): (Entry | Removal)[] => {
    const current = stillAsWritten(records, one);
    if (!current) return [];
    const { kind, record } = current;
    if (one.replaced)
      return [{ kind, record: revertTo(one.replaced.record, record, now), queued: true } as Entry];
    if (kind === 'settings' || categoriesInUse.has(record.id)) return [];
    // A copy's ids may be in a backup too, where a later sign-in must not delete them.
    if (current.queued && !context.isSignedIn()) return [{ removedId: record.id }];
    return [{ kind, record: tombstoneOf(record, now), queued: true }];
  });
}

/** Writes all of the plan or none. `planAt` is called under the storage lock. */
export function applyImport(
  context: ImportContext,
  planAt: (now: number) => { plan: ImportPlan; fits: boolean }
): Promise<void> {
  const { records, lastAction, act } = context;
  return act(async (now) => {
    let written: Written[] = [];
    await records.apply(() => {
      const { plan, fits } = planAt(now);
      ensure(fits, 'recordLimit');
      const entries = entriesFor(records, plan, now);
      written = entries.map((entry) => {
        const before = records.get(idOf(entry));
        return { entry, replaced: isTombstone(before) ? undefined : before };
      });
      return entries;
    });
    lastAction.announce({
      outcome: {
        kind: 'imported',
        urges: written.filter(({ entry }) => entry.kind === 'urge').length,
      },
      stillHolds: () => written.some((one) => stillAsWritten(records, one)),
      undo: () =>
        act(async (undoneAt) => {
          await records.apply(() => reversalOf(context, written, undoneAt));
          lastAction.announce({ outcome: { kind: 'importUndone' }, stillHolds: () => true });
        }),
    });
  });
}
