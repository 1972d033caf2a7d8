export type Os = 'ios' | 'android';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The screen held one way. `insets` are the system bars and cut-outs. */
export interface Screen {
  width: number;
  height: number;
  insets: Insets;
  /** From the foot of the screen, so it includes the bottom inset. */
  keyboardHeight: number;
}

export interface Device {
  os: Os;
  portrait: Screen;
  landscape: Screen;
  fontScale: number;
  colorScheme: 'light' | 'dark';
}

const bars = (top: number, bottom: number, sides = 0): Insets => ({
  top,
  bottom,
  left: sides,
  right: sides,
});

const PHONES = {
  // An iPhone SE with Display Zoom: the narrowest screen that iOS offers.
  iosSmall: {
    os: 'ios',
    portrait: { width: 320, height: 568, insets: bars(20, 0), keyboardHeight: 253 },
    landscape: { width: 568, height: 320, insets: bars(0, 0), keyboardHeight: 162 },
  },
  iosLarge: {
    os: 'ios',
    portrait: { width: 430, height: 932, insets: bars(59, 34), keyboardHeight: 346 },
    landscape: { width: 932, height: 430, insets: bars(0, 21, 59), keyboardHeight: 209 },
  },
  // With the three navigation buttons.
  androidSmall: {
    os: 'android',
    portrait: { width: 360, height: 640, insets: bars(24, 48), keyboardHeight: 288 },
    landscape: {
      width: 640,
      height: 360,
      insets: { ...bars(24, 0), right: 48 },
      keyboardHeight: 180,
    },
  },
  androidLarge: {
    os: 'android',
    portrait: { width: 412, height: 915, insets: bars(48, 24), keyboardHeight: 336 },
    landscape: {
      width: 915,
      height: 412,
      insets: { ...bars(24, 24), left: 48 },
      keyboardHeight: 220,
    },
  },
} as const;

/** Colour moves nothing, so the modes alternate: each system has both at each text size. */
export const DEVICES = {
  'ios-small': { ...PHONES.iosSmall, fontScale: 1, colorScheme: 'dark' },
  'ios-large': { ...PHONES.iosLarge, fontScale: 1, colorScheme: 'light' },
  'ios-small-200': { ...PHONES.iosSmall, fontScale: 2, colorScheme: 'light' },
  'ios-large-200': { ...PHONES.iosLarge, fontScale: 2, colorScheme: 'dark' },
  'android-small': { ...PHONES.androidSmall, fontScale: 1, colorScheme: 'light' },
  'android-large': { ...PHONES.androidLarge, fontScale: 1, colorScheme: 'dark' },
  'android-small-200': { ...PHONES.androidSmall, fontScale: 2, colorScheme: 'dark' },
  'android-large-200': { ...PHONES.androidLarge, fontScale: 2, colorScheme: 'light' },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
