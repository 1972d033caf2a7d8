export const THEME_IDS = [
  'lime',
  'emerald',
  'teal',
  'sky',
  'indigo',
  'violet',
  'pink',
  'rose',
  'orange',
  'amber',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];
