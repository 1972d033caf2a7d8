import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from '../data/useApp';

/**
 * Follows the shared clock while the screen is in front, and redraws the caller only when what it
 * reads from the time changes.
 */
export function useNow<Value extends string | number | boolean | undefined>(
  read: (now: number) => Value
): Value {
  const { store } = useApp().ticker;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopTicks = store.subscribe(() => navigation.isFocused() && onChange());
      const stopFocus = navigation.addListener('focus', onChange);
      return () => {
        stopTicks();
        stopFocus();
      };
    },
    [store, navigation]
  );
  return useSyncExternalStore(subscribe, () => read(store.getState().now));
}

/** The time, rounded down to whole steps counted from `origin`. */
export function useNowInSteps(stepMs: number, origin = 0): number {
  return useNow((now) => origin + Math.floor((now - origin) / stepMs) * stepMs);
}
