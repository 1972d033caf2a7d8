import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Urge } from '../../../shared/records';
import { levelProgress, xpForKeeping } from '../../domain/progress/levels';
import type { Decision } from '../../domain/urges/urges';
import type { Clock } from '../../services/device/clock';
import type { Haptics } from '../../services/device/haptics';
import type { RecordsStore } from '../records/recordsStore';
import type { UrgeActions } from '../actions/urgeActions';

export interface RecentDecision {
  urge: Urge;
  madeAt: number;
  xpGained: number;
  levelReached: number | null;
  /** True when it was made away from the list, where the next ready card is already in view. */
  offersNext: boolean;
}

export interface DecisionsState {
  /** What the undo bar shows. */
  recent: RecentDecision | null;
  justParked: Urge | null;
}

/** Deciding as the screens do it: with feedback and a way back. */
export interface Decisions {
  store: StoreApi<DecisionsState>;
  decide(shown: Urge, decision: Decision, options?: { offersNext: boolean }): Promise<void>;
  /** Gives a purchase recorded by a form the same feedback as a decision. */
  announce(decided: Urge): void;
  waitAgain(shown: Urge): Promise<void>;
  undo(shown: Urge): Promise<void>;
  announceParked(urge: Urge): void;
  dismiss(): void;
}

interface Needs {
  urges: UrgeActions;
  recordsStore: RecordsStore;
  haptics: Haptics;
  clock: Clock;
}

export function createDecisions({ urges, recordsStore, haptics, clock }: Needs): Decisions {
  const store = createStore<DecisionsState>(() => ({ recent: null, justParked: null }));
  const dismiss = (): void => store.setState({ recent: null, justParked: null });

  function announce(urge: Urge, offersNext = false): void {
    const xpGained = urge.status === 'kept' ? xpForKeeping(urge) : 0;
    const { xp } = recordsStore.getState().totals;
    const { level } = levelProgress(xp);
    const levelReached = level > levelProgress(xp - xpGained).level ? level : null;
    store.setState({
      recent: { urge, madeAt: clock.now(), xpGained, levelReached, offersNext },
      justParked: null,
    });
    if (urge.status === 'kept') haptics.celebrate();
    else haptics.acknowledge();
  }

  // The bar goes when its decision does, whether by undo, deletion, sync or another tab.
  recordsStore.subscribe((state) => {
    const { recent, justParked } = store.getState();
    if (justParked && state.urges.get(justParked.id)?.endsAt !== justParked.endsAt) dismiss();
    if (recent && state.urges.get(recent.urge.id)?.decidedAt !== recent.urge.decidedAt) dismiss();
  });

  return {
    store,
    announce,
    announceParked: (justParked) => store.setState({ recent: null, justParked }),
    dismiss,
    decide: async (shown, decision, options) =>
      announce(await urges.decide(shown, decision), options?.offersNext),
    async waitAgain(shown) {
      await urges.waitAgain(shown);
    },
    async undo(shown) {
      await urges.undo(shown);
      haptics.acknowledge();
    },
  };
}
