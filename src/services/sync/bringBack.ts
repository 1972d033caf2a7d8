import type { Category, Urge } from '../../../shared/records';
import { revise } from '../../domain/revisions';
import { liveCategory, liveUrges, type Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import type { SyncMarks } from '../storage/syncMarks';
import { hasUsedBackup } from './backupStorage';
import { isTombstone } from './marks';

export type Content = ({ kind: 'urge'; record: Urge } | { kind: 'category'; record: Category }) & {
  /** Those of this copy, if known, so that a change made on top of it is known to have seen them. */
  sync?: Pick<SyncMarks, 'edits' | 'own'>;
};

type Lookup = Pick<Records, 'get'>;

const TAIL_DIGITS = 12;
/** Odd, so that a chain of ids never comes round to its start. */
const TAIL_STEP = 0x9e3779b97f4b;

/** Every device derives the same id, so a record that two bring back is still one record. */
function idAfter(id: string): string {
  const tail = (parseInt(id.slice(-TAIL_DIGITS), 16) + TAIL_STEP) % 16 ** TAIL_DIGITS;
  return id.slice(0, -TAIL_DIGITS) + tail.toString(16).padStart(TAIL_DIGITS, '0');
}

/** Of `id` and the ids derived from it, up to the first that is not known to be removed. */
export function tombstonesFrom(records: Lookup, id: string): Entry[] {
  const held = records.get(id);
  return held && isTombstone(held) ? [held, ...tombstonesFrom(records, idAfter(id))] : [];
}

export function usableId(records: Lookup, id: string): string {
  return tombstonesFrom(records, id).reduce(idAfter, id);
}

export function underId<Moved extends Urge | Category>(record: Moved, id: string): Moved {
  return id === record.id ? record : { ...record, id, originalId: record.originalId ?? record.id };
}

/**
 * What to write, inside `records.apply`, so that deleted or imported records stay. A backup never
 * takes a removed id again, so a record may return under a new one, and a category's urges follow.
 * The result starts with one entry for each of `items`. A record that is here already is unchanged.
 */
export function bringBack(records: Records, items: readonly Content[], now: number): Entry[] {
  const mayBeRemoved = hasUsedBackup(records);
  const idFor = (id: string): string => (mayBeRemoved ? usableId(records, id) : id);
  const categoryIds = new Set(
    items.filter(({ kind }) => kind === 'category').map(({ record }) => idFor(record.id))
  );

  function inCategory(urge: Urge): Urge {
    const id = urge.categoryId && idFor(urge.categoryId);
    if (!id || id === urge.categoryId) return urge;
    const isBack = categoryIds.has(id) || liveCategory(records.get(id));
    return isBack ? revise(urge, { categoryId: id }, now) : urge;
  }

  const returned = items.map(({ kind, record, sync }): Entry => {
    const id = idFor(record.id);
    const held = records.get(id);
    if (held && !isTombstone(held)) return held;
    return {
      kind,
      record: underId(kind === 'urge' ? inCategory(record) : record, id),
      queued: true,
      sync: sync
        ? { broughtBack: true, edits: sync.edits, own: sync.own }
        : { broughtBack: true, untracked: { upTo: record.updatedAt } },
    } as Entry;
  });
  if (categoryIds.size === 0) return returned;

  const followers = liveUrges(records.all()).flatMap((urge): Entry[] => {
    const record = inCategory(urge);
    const follows = record !== urge && categoryIds.has(record.categoryId ?? '');
    return follows ? [{ kind: 'urge', record, queued: true }] : [];
  });
  return [...returned, ...followers];
}
