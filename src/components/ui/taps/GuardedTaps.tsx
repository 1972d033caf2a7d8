import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { afterDelay } from './afterDelay';
import { createTapGuard, TapGuardContext } from './tapGuard';
import { TapShield } from './TapShield';

/** Longer than a double tap, and shorter than it takes to read what has moved into place. */
const GESTURE_MS = 500;

/** Puts every control inside it under one guard. */
export function GuardedTaps({ children }: { children: ReactNode }): ReactElement {
  const [guard] = useState(createTapGuard);
  const gesture = useStore(guard.store, (state) => state.gesture);
  // Counted from when the tap's result is drawn, so that a slow device gets the whole time.
  useEffect(() => {
    if (gesture) afterDelay(GESTURE_MS, () => guard.end(gesture));
  }, [guard, gesture]);
  return (
    <TapGuardContext value={guard}>
      {children}
      {Platform.OS === 'ios' ? (
        // Sheets are drawn above the root view there.
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          <TapShield />
        </FullWindowOverlay>
      ) : (
        <TapShield />
      )}
    </TapGuardContext>
  );
}
