import type { Category, Tombstone } from '../../../shared/records';
import {
  createCategory,
  editCategory,
  findByName,
  firstPurchaseOf,
  type CategoryDetails,
  type CategoryGroup,
} from '../../domain/categories/categories';
import { urgesInCategories } from '../../domain/history/urgeIndex';
import { ensure } from '../../domain/refusal';
import { tombstoneOf } from '../../domain/revisions';
import { liveCategory, type Entry } from '../../services/storage/entries';
import { ensureRoom, type ActionContext } from './actionContext';

export interface CategoryActions {
  canAdd(): boolean;
  add(details: Omit<CategoryDetails, 'cleanSince'> & Partial<CategoryDetails>): Promise<Category>;
  edit(id: string, changes: Partial<CategoryDetails>): Promise<void>;
  /** Its urges are left as they are, and show as uncategorised. */
  remove(id: string): Promise<void>;
}

const entryOf = (record: Category | Tombstone): Entry => ({
  kind: 'category',
  record,
  queued: true,
});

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
    rule: (members: Category[], group: CategoryGroup, now: number) => (Category | Tombstone)[]
  ): Promise<void> {
    // Correcting a start depends on every purchase, however old.
    await records.whenLoaded();
    await act((now) =>
      records.apply(() => {
        const group = recordsStore.getState().categoryByMember.get(id);
        ensure(group !== undefined, 'changed');
        const members = group.memberIds.flatMap(
          (member) => liveCategory(records.get(member)) ?? []
        );
        return rule(members, group, now).map(entryOf);
      })
    );
  }

  return {
    canAdd,
    add: (details) =>
      act(async (now) => {
        ensureNameIsFree(details.name);
        ensure(canAdd(), 'needsPro');
        ensureRoom(context);
        const category = createCategory(newId(), { cleanSince: now, ...details }, now);
        await records.apply(() => [entryOf(category)]);
        return category;
      }),
    edit: (id, changes) =>
      changeMembers(id, (members, group, now) => {
        if (changes.name !== undefined) ensureNameIsFree(changes.name, group);
        const { purchaseTimes } = urgesInCategories(
          recordsStore.getState().urgeIndex,
          group.memberIds
        );
        return editCategory(members, changes, firstPurchaseOf(group, purchaseTimes), now);
      }),
    remove: (id) =>
      changeMembers(id, (members, _group, now) =>
        members.map((member) => tombstoneOf(member, now))
      ),
  };
}
