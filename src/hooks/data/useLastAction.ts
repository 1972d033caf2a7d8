import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import type { AnnouncedAction } from '../../store/feedback/lastAction';
import { useNow } from '../time/useNow';
import { useOneStepBehind } from '../time/useOneStepBehind';
import { useApp } from './useApp';

/** Long enough to read at any pace. After that, a decision's Undo is on the urge itself. */
const WITH_UNDO_MS = 2 * millisecondsInMinute;
const WITHOUT_UNDO_MS = 6_000;

/** The action that this screen should be telling of, if any. */
export function useLastAction(): AnnouncedAction | null {
  const last = useStore(useApp().lastAction.store, (state) => state.last);
  const isFresh = useNow(
    (now) => last !== null && now - last.doneAt < (last.undo ? WITH_UNDO_MS : WITHOUT_UNDO_MS)
  );
  const isInFront = useIsFocused();
  // It comes a frame after the tap has been answered, and goes at once.
  const hasArrived = useOneStepBehind(last) === last;
  return hasArrived && isFresh && isInFront ? last : null;
}
