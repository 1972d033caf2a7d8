import { createStore, type StoreApi } from 'zustand/vanilla';

import { SETTINGS_ID, type Category, type Settings, type Urge } from '../../../shared/records';
import { groupCategories, type CategoryGroup } from '../../domain/categories/categories';
import {
  EMPTY_URGE_INDEX,
  updateUrgeIndex,
  type UrgeIndex,
  type UrgeChanges,
} from '../../domain/history/urgeIndex';
import { addTally, isSameTally, type Tally } from '../../domain/progress/tally';
import { liveCategory, liveUrge } from '../../services/storage/entries';
import type { Records, RecordsStatus } from '../../services/storage/records';
import { totalsIn } from './totalsSummary';

/** The records, arranged for the screens. */
export interface RecordsState {
  status: RecordsStatus;
  /** False for the moment after launch in which old urges are still being read. */
  isLoaded: boolean;
  urges: ReadonlyMap<string, Urge>;
  urgeIndex: UrgeIndex;
  /** Right from the first frame, whether or not every urge has loaded. */
  totals: Tally;
  categories: readonly CategoryGroup[];
  categoryByMember: ReadonlyMap<string, CategoryGroup>;
  /** As stored. `settingsInEffect` applies the free tier. */
  settings: Settings;
}

export type RecordsStore = StoreApi<RecordsState>;

function replace<Value>(map: Map<string, Value>, id: string, value: Value | undefined): void {
  if (value) map.set(id, value);
  else map.delete(id);
}

function indexCategories(
  records: Iterable<Category>
): Pick<RecordsState, 'categories' | 'categoryByMember'> {
  const categories = groupCategories(records);
  const members = categories.flatMap((group) => group.memberIds.map((id) => [id, group] as const));
  return { categories, categoryByMember: new Map(members) };
}

export function createRecordsStore(records: Records, firstSettings: Settings): RecordsStore {
  // Changed in place: copying them would make every tap cost as much as the whole history.
  const urges = new Map<string, Urge>();
  const categories = new Map<string, Category>();

  const recordsStore = createStore<RecordsState>(() => ({
    status: records.status(),
    isLoaded: false,
    urges,
    urgeIndex: EMPTY_URGE_INDEX,
    totals: EMPTY_URGE_INDEX.tally,
    ...indexCategories([]),
    settings: firstSettings,
  }));

  records.subscribe((changedIds) => {
    const changes: UrgeChanges = { removed: [], added: [] };
    let categoriesChanged = false;
    for (const id of changedIds) {
      const entry = records.get(id);
      const before = urges.get(id);
      const after = liveUrge(entry);
      if (before !== after) {
        if (before) changes.removed.push(before);
        if (after) changes.added.push(after);
        replace(urges, id, after);
      } else if (categories.get(id) !== liveCategory(entry)) {
        replace(categories, id, liveCategory(entry));
        categoriesChanged = true;
      }
    }

    const previous = recordsStore.getState();
    const status = records.status();
    const urgeIndex = updateUrgeIndex(previous.urgeIndex, changes);
    const totals = status.unread
      ? addTally(urgeIndex.tally, totalsIn(status.unread))
      : urgeIndex.tally;
    const settings = records.get(SETTINGS_ID);
    recordsStore.setState({
      status,
      isLoaded: status.phase === 'open' && status.unread === null,
      urgeIndex,
      totals: isSameTally(totals, previous.totals) ? previous.totals : totals,
      ...(categoriesChanged && indexCategories(categories.values())),
      settings: settings?.kind === 'settings' ? settings.record : firstSettings,
    });
  });

  return recordsStore;
}
