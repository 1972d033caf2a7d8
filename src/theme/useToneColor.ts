import type { Palette } from '../../shared/palette';
import { usePalette } from './ThemeScope';

export function useToneColor(tone: keyof Palette): string {
  return usePalette()[tone];
}
