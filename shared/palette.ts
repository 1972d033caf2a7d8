import type { ThemeId } from './records';

export type ColorMode = 'light' | 'dark';

/** The colours of the app and of the hosted sign-in pages. */
const SURFACES = {
  dark: {
    page: '#0f172a',
    card: '#1e293b',
    raised: '#334155',
    outline: '#94a3b8',
    ink: '#f8fafc',
    muted: '#cbd5e1',
    danger: '#fca5a5',
  },
  light: {
    page: '#f8fafc',
    card: '#ffffff',
    raised: '#e2e8f0',
    outline: '#64748b',
    ink: '#0f172a',
    muted: '#475569',
    danger: '#b91c1c',
  },
} as const;

/** As text and lines. A light ground needs a deep shade for those. */
const ACCENTS: Record<ThemeId, Record<ColorMode, string>> = {
  lime: { dark: '#a3e635', light: '#3b7300' },
  emerald: { dark: '#34d399', light: '#046c4e' },
  teal: { dark: '#2dd4bf', light: '#0e6b64' },
  sky: { dark: '#5cc8fa', light: '#03639a' },
  indigo: { dark: '#a5b4fc', light: '#4338ca' },
  violet: { dark: '#c4b5fd', light: '#6d28d9' },
  pink: { dark: '#f9a8d4', light: '#b3166e' },
  rose: { dark: '#fda4af', light: '#b5123a' },
  orange: { dark: '#fca358', light: '#a83a0a' },
  amber: { dark: '#fbbf24', light: '#8a5206' },
};

export type Palette = Record<
  keyof (typeof SURFACES)['dark'] | 'accent' | 'accentFill' | 'onAccent' | 'wash' | 'scrim',
  string
>;

export function paletteFor(themeId: ThemeId, mode: ColorMode): Palette {
  // Buttons and bars keep the bright shade in both modes, so that lime looks like lime.
  const accentFill = ACCENTS[themeId].dark;
  return {
    ...SURFACES[mode],
    accent: ACCENTS[themeId][mode],
    accentFill,
    onAccent: SURFACES.dark.page,
    // The fill at 12% or 25% opacity, for tinted grounds.
    wash: accentFill + (mode === 'dark' ? '1f' : '40'),
    // Dims what lies behind a dialog.
    scrim: '#020617b3',
  };
}
