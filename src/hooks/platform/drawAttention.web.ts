import type { View } from 'react-native';

/** Focus has the view read out, and gives the keyboard a place after its button has gone. */
export function drawAttention(view: View | null): void {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}

/** Before a view goes, hands its focus to the screen. A browser would drop it. */
export function releaseAttention(view: View | null): void {
  const element = view as HTMLElement | null;
  if (element !== document.activeElement) return;
  const screen = element?.parentElement?.closest<HTMLElement>('[tabindex="-1"]');
  screen?.focus({ preventScroll: true });
}
