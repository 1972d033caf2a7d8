import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider, SafeAreaView, type Edges } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/platform/keyboard';

// The keyboard lies over the home bar, so only the taller of the two needs room.
const TO_THE_FOOT: Edges = {
  top: 'additive',
  right: 'additive',
  bottom: 'maximum',
  left: 'additive',
};
const ABOVE_TAB_BAR: Edges = ['top', 'right', 'left'];

interface Props {
  /** The tab bar keeps clear of the window's foot by itself. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** What is left of a screen or a dialog's window, clear of the system's bars and the keyboard. */
export function SafeArea({ isAboveTabBar = false, children }: Props): ReactElement {
  const keyboardHeight = useKeyboardHeight();
  return (
    <SafeAreaView
      edges={isAboveTabBar ? ABOVE_TAB_BAR : TO_THE_FOOT}
      style={{ flex: 1, paddingBottom: isAboveTabBar ? 0 : keyboardHeight }}>
      {children}
    </SafeAreaView>
  );
}

/** A phone draws a sheet or a dialog outside the root view, out of reach of the root's insets. */
export function OwnInsets({ children }: { children: ReactNode }): ReactNode {
  return Platform.OS === 'web' ? children : <SafeAreaProvider>{children}</SafeAreaProvider>;
}
