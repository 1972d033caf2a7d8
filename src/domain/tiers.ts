import { STANDARD_COOL_HOURS } from '../../shared/limits';
import type { Settings, ThemeId } from '../../shared/records';

export const FREE_CATEGORY_LIMIT = 5;
export const FREE_THEME: ThemeId = 'lime';

export type Wish =
  | { to: 'addCategory'; categoryCount: number }
  | { to: 'useTheme'; themeId: ThemeId }
  | { to: 'coolFor'; hours: number }
  | { to: 'chooseLength' | 'export' | 'backUp' };

/** Every Pro gate in the app is decided here. */
export function isAllowed(wish: Wish, isPro: boolean): boolean {
  if (isPro) return true;
  switch (wish.to) {
    case 'addCategory':
      return wish.categoryCount < FREE_CATEGORY_LIMIT;
    case 'useTheme':
      return wish.themeId === FREE_THEME;
    case 'coolFor':
      return wish.hours === STANDARD_COOL_HOURS;
    default:
      return false;
  }
}

/** The stored choices are never rewritten, so they return with Pro. */
export function settingsInEffect(stored: Settings, isPro: boolean): Settings {
  const { themeId, defaultCoolHours: hours } = stored;
  return {
    ...stored,
    themeId: isAllowed({ to: 'useTheme', themeId }, isPro) ? themeId : FREE_THEME,
    defaultCoolHours: isAllowed({ to: 'coolFor', hours }, isPro) ? hours : STANDARD_COOL_HOURS,
  };
}
