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
  entries: readonly Entry[];
  /** What each entry took the place of. One that the import added has nothing here. */
  replaced: ReadonlyMap<Entry, Entry>;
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

function replacedBy(records: Records, entries: readonly Entry[]): Written['replaced'] {
  const replaced = new Map<Entry, Entry>();
  entries.forEach((entry) => {
    const before = records.get(idOf(entry));
    if (before && !isTombstone(before)) replaced.set(entry, before);
  });
  return replaced;
}

/** The record as it is now, unless it has changed since the import wrote it. */
function stillAsWritten(records: Records, entry: Entry): Entry | undefined {
  const current = records.get(idOf(entry));
  const isSame =
    current?.record === entry.record || (current && isSameContent(current.record, entry.record));
  return isSame ? current : undefined;
}

function reversalOf(
  context: ImportContext,
  { entries, replaced }: Written,
  now: number
): (Entry | Removal)[] {
  const { records } = context;
  const spared = entries.filter((entry) => !stillAsWritten(records, entry));
  const categoriesInUse = new Set(
    spared.map((entry) => liveUrge(records.get(idOf(entry)))?.categoryId)
  );
  return entries.flatMap((entry): (Entry | Removal)[] => {
    const current = stillAsWritten(records, entry);
    if (!current) return [];
    const { kind, record } = current;
    const before = replaced.get(entry);
    if (before)
      return [{ kind, record: revertTo(before.record, record, now), queued: true } as Entry];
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
    let replaced: Written['replaced'] = new Map();
    const entries = await records.apply(() => {
      const { plan, fits } = planAt(now);
      ensure(fits, 'recordLimit');
      const made = entriesFor(records, plan, now);
      replaced = replacedBy(records, made);
      return made;
    });
    lastAction.announce({
      outcome: {
        kind: 'imported',
        urges: entries.filter(({ kind }) => kind === 'urge').length,
      },
      stillHolds: () => entries.some((entry) => stillAsWritten(records, entry)),
      undo: () =>
        act(async (undoneAt) => {
          await records.apply(() => reversalOf(context, { entries, replaced }, undoneAt));
          lastAction.announce({ outcome: { kind: 'importUndone' }, stillHolds: () => true });
        }),
    });
  });
}
