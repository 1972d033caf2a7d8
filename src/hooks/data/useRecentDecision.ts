import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import type { RecentDecision } from '../../store/feedback/decisions';
import { useApp } from './useApp';
import { useNow } from '../time/useNow';
import { useOneStepBehind } from '../time/useOneStepBehind';

/** Long enough to read at any pace. After that, Undo is on the urge itself. */
const SHOWN_MS = 2 * millisecondsInMinute;

/** The decision that this screen should be offering to undo, if any. */
export function useRecentDecision(): RecentDecision | null {
  const recent = useStore(useApp().decisions.store, (state) => state.recent);
  const isFresh = useNow((now) => recent !== null && now - recent.madeAt < SHOWN_MS);
  const isInFront = useIsFocused();
  // It comes a frame after the tap has been answered, and goes at once.
  const hasArrived = useOneStepBehind(recent) === recent;
  return hasArrived && isFresh && isInFront ? recent : null;
}
