import type { Palette } from '../../shared/palette';

/** The browser fills the variable in, so a change of theme redraws no icon. */
export function useToneColor(tone: keyof Palette): string {
  return `var(--${tone})`;
}
