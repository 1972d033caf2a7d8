import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import { useBackup, useRecords } from '../../hooks/data/useAppState';

/** Whether the browser may erase something of the user's that no backup holds. */
export function useIsAtRisk(): boolean {
  const mayBeEvicted = useStore(useApp().safekeeping.store, (state) => state.mayBeEvicted);
  const hasRecords = useRecords((state) => state.totals.urges + state.categories.length > 0);
  const isBackingUp = useBackup((state) => state.syncState !== 'off');
  return mayBeEvicted && hasRecords && !isBackingUp;
}
