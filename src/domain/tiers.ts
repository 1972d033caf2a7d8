import { STANDARD_COOL_HOURS } from '../../shared/limits';
import type { Settings, ThemeId } from '../../shared/records';

export const FREE_CATEGORY_LIMIT = 5;
export const FREE_THEME: ThemeId = 'lime';

export type ProFeature =
  | { to: 'addCategory'; categoryCount: number }
  | { to: 'useTheme'; themeId: ThemeId }
  | { to: 'coolFor'; hours: number }
  | { to: 'chooseLength' | 'export' | 'backUp' };

const UNLOCKS = {
  addCategory: 'categories',
  useTheme: 'themes',
  backUp: 'backup',
  coolFor: 'lengths',
  chooseLength: 'lengths',
  export: 'export',
} as const satisfies Record<ProFeature['to'], string>;

/** One of the things that the Pro screen lists. */
export type ProUnlock = (typeof UNLOCKS)[ProFeature['to']];

export const unlockFor = (feature: ProFeature): ProUnlock => UNLOCKS[feature.to];

/** Every Pro gate in the app is decided here. */
export function isAllowed(feature: ProFeature, isPro: boolean): boolean {
  if (isPro) return true;
  switch (feature.to) {
    case 'addCategory':
      return feature.categoryCount < FREE_CATEGORY_LIMIT;
    case 'useTheme':
      return feature.themeId === FREE_THEME;
    case 'coolFor':
      return feature.hours === STANDARD_COOL_HOURS;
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
