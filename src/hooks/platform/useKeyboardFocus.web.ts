import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves focus into a screen that comes to the front, to where it was when the screen was left. */
export function useKeyboardFocus(screen: RefObject<View | null>, isInFront: boolean): void {
  const lastFocused = useRef<HTMLElement | null>(null);
  useEffect(() => {
    const element = screen.current as HTMLElement | null;
    if (!element || !isInFront) return undefined;
    const remember = (): void => {
      lastFocused.current = document.activeElement as HTMLElement;
    };
    if (element.contains(document.activeElement)) remember();
    else
      (lastFocused.current?.isConnected ? lastFocused.current : element).focus({
        preventScroll: true,
      });
    element.addEventListener('focusin', remember);
    return () => element.removeEventListener('focusin', remember);
  }, [screen, isInFront]);
}
