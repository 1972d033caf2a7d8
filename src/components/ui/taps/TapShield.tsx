import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { REACH, useTapGuard } from './tapGuard';

const takeTouch = (): boolean => true;
const keepFocus = (event: MouseEvent): void => event.preventDefault();

/**
 * Lies unseen where the finger is, for as long as its gesture lasts. Fields and pickers answer a
 * tap without asking the guard, so the tap must not reach them. Its parent must fill the window.
 */
export function TapShield(): ReactElement | null {
  const gesture = useStore(useTapGuard().store, (state) => state.gesture);
  if (!gesture || gesture.repeater !== undefined) return null;
  return (
    <View
      testID="tap-shield"
      className="absolute web:fixed web:cursor-pointer web:select-none"
      style={{
        left: gesture.x - REACH,
        top: gesture.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
      }}
      onStartShouldSetResponder={takeTouch}
      onMouseDown={keepFocus}
    />
  );
}
