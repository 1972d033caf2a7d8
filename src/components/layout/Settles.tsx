import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';

/** Holds buttons that take no taps just after a gesture, as they may have moved under the finger. */
export function Settles({ className = '', ...props }: ViewProps): ReactElement {
  const isSettling = useStore(useApp().gestures.store, (state) => state.settling);
  return (
    <View
      aria-disabled={isSettling}
      className={`${className} ${isSettling ? 'pointer-events-none' : ''}`}
      {...props}
    />
  );
}
