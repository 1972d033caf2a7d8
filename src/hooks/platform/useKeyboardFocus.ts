import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones move focus between screens by themselves. */
export function useKeyboardFocus(_screen: RefObject<View | null>, _isInFront: boolean): void {}
