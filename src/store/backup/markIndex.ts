import type { Records } from '../../services/storage/records';
import type { SyncMarks } from '../../services/storage/syncMarks';

const INDEXED = ['lost', 'awaitsAnswer', 'rechecks'] as const;

/** The ids of the records that have each mark. */
export type MarkIndex = Record<(typeof INDEXED)[number], ReadonlySet<string>>;

function hasIndexedMark(marks: SyncMarks | undefined): boolean {
  return marks !== undefined && INDEXED.some((mark) => mark in marks);
}

/** Follows the records, so that finding the few with a notice costs nothing in a long history. */
export function indexMarks(records: Records): MarkIndex {
  const index = {
    lost: new Set<string>(),
    awaitsAnswer: new Set<string>(),
    rechecks: new Set<string>(),
  };
  records.subscribe((changedIds) => {
    const wasEmpty = INDEXED.every((mark) => index[mark].size === 0);
    for (const id of changedIds) {
      const marks = records.get(id)?.sync;
      if (wasEmpty && !hasIndexedMark(marks)) continue;
      for (const mark of INDEXED) index[mark][marks?.[mark] ? 'add' : 'delete'](id);
    }
  });
  return index;
}
