import type { View } from 'react-native';

/** Focus has the view read out, and gives the keyboard a place after its button has gone. */
export function drawAttention(view: View | null): void {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}
