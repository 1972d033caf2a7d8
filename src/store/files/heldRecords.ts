import type { Held } from '../../domain/files/importPlan';
import { liveCategory } from '../../services/storage/entries';
import type { ActionContext } from '../actions/actionContext';

/** Call it once the records have loaded. */
export function heldRecords({ records, recordsStore, pro }: ActionContext): Held {
  const { urgeIndex, categoryByMember, settings } = recordsStore.getState();
  return {
    urges: [...urgeIndex.decided, ...urgeIndex.waiting],
    categories: [...categoryByMember.keys()].flatMap((id) => liveCategory(records.get(id)) ?? []),
    settings,
    isPro: pro.store.getState().isPro,
  };
}
