import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../services/device/clock';
import type { Haptics } from '../../services/device/haptics';
import type { RecordsStore } from '../records/recordsStore';
import type { Outcome } from './outcome';

export interface DoneAction {
  outcome: Outcome;
  /** False once something else, such as a sync or another tab, has changed what it wrote. */
  stillHolds(): boolean;
  undo?(): Promise<unknown>;
}

export interface AnnouncedAction extends DoneAction {
  doneAt: number;
}

/** The last thing that the user did. Each action replaces it, so Undo never reaches an earlier one. */
export interface LastAction {
  store: StoreApi<{ last: AnnouncedAction | null }>;
  announce(action: DoneAction): void;
  dismiss(): void;
}

export function createLastAction(
  recordsStore: RecordsStore,
  haptics: Haptics,
  clock: Clock
): LastAction {
  const store = createStore<{ last: AnnouncedAction | null }>(() => ({ last: null }));
  const dismiss = (): void => store.setState({ last: null });

  recordsStore.subscribe(() => {
    if (store.getState().last?.stillHolds() === false) dismiss();
  });

  return {
    store,
    dismiss,
    announce(action) {
      store.setState({ last: { ...action, doneAt: clock.now() } });
      if (action.outcome.kind === 'kept') haptics.celebrate();
      else haptics.acknowledge();
    },
  };
}
