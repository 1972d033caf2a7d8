import type { Category, Tombstone } from '../../../shared/records';
import {
  createCategory,
  editCategory,
  findByName,
  type CategoryDetails,
  type CategoryGroup,
} from '../../domain/categories/categories';
import { urgesInCategories } from '../../domain/history/urgeIndex';
import { ensure } from '../../domain/refusal';
import { tombstoneOf } from '../../domain/revisions';
import { liveCategory } from '../../services/storage/entries';
import { ensureRoom, type ActionContext } from './actionContext';
import { announceUndoable, entryOf, type Change } from './undoable';

export interface CategoryActions {
  add(details: Omit<CategoryDetails, 'cleanSince'> & Partial<CategoryDetails>): Promise<Category>;
  edit(id: string, changes: Partial<CategoryDetails>): Promise<void>;
  /** Its urges are left as they are, and show as uncategorised. */
  remove(id: string): Promise<void>;
}

export function createCategoryActions(context: ActionContext): CategoryActions {
  const { records, recordsStore, pro, newId, act } = context;

  const canAdd = (): boolean =>
    pro.allows({ to: 'addCategory', categoryCount: recordsStore.getState().categories.length });

  function ensureNameIsFree(name: string, owner?: CategoryGroup): void {
    const holder = findByName(recordsStore.getState().categories, name);
    ensure(holder === undefined || holder === owner, 'duplicateName');
  }

  async function changeMembers(
    id: string,
    kind: 'edited' | 'deleted',
    ruleFor: (group: CategoryGroup, now: number) => (member: Category) => Category | Tombstone
  ): Promise<void> {
    // Correcting a start depends on every purchase, however old.
    await records.whenLoaded();
    const groupOf = (): CategoryGroup | undefined =>
      recordsStore.getState().categoryByMember.get(id);
    await act(async (now) => {
      const group = groupOf();
      ensure(group !== undefined, 'changed');
      let changes: Change<Category>[] = [];
      await records.apply(() => {
        const rule = ruleFor(group, now);
        changes = group.memberIds
          .flatMap((member) => liveCategory(records.get(member)) ?? [])
          .map((before) => ({ kind: 'category', before, after: rule(before) }));
        return changes.map(entryOf);
      });
      const { name } = group;
      announceUndoable(context, { kind, id, name: groupOf()?.name ?? name }, changes, {
        kind: 'putBack',
        id,
        name,
      });
    });
  }

  return {
    add: (details) =>
      act(async (now) => {
        ensureNameIsFree(details.name);
        ensure(canAdd(), 'needsPro');
        ensureRoom(context);
        const category = createCategory(newId(), { cleanSince: now, ...details }, now);
        const change: Change = { kind: 'category', before: undefined, after: category };
        await records.apply(() => [entryOf(change)]);
        const { id, name } = category;
        const startsNow = details.cleanSince === undefined;
        announceUndoable(context, { kind: 'categoryAdded', id, name, startsNow }, [change], {
          kind: 'removed',
          id,
          name,
        });
        return category;
      }),
    edit: (id, changes) =>
      changeMembers(id, 'edited', (group, now) => {
        if (changes.name !== undefined) ensureNameIsFree(changes.name, group);
        const { purchaseTimes } = urgesInCategories(
          recordsStore.getState().urgeIndex,
          group.memberIds
        );
        return (member) => editCategory(member, changes, { start: group, purchaseTimes }, now);
      }),
    remove: (id) =>
      changeMembers(id, 'deleted', (_group, now) => (member) => tombstoneOf(member, now)),
  };
}
