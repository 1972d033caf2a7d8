import type { Currency } from '../currencies';

/** A UTC time exactly as `toISOString` writes it, so that text order is time order. */
export type IsoTime = string;

export const URGE_STATUSES = ['cooling', 'ready', 'kept', 'bought'] as const;
export type UrgeStatus = (typeof URGE_STATUSES)[number];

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

export interface Urge {
  id: string;
  name: string;
  priceMinor: number;
  currency: Currency;
  categoryId: string | null;
  note: string | null;
  parkedAt: IsoTime;
  coolHours: number;
  endsAt: IsoTime;
  /** Stays `cooling` past `endsAt`: the clock never writes. Only an undo stores `ready`. */
  status: UrgeStatus;
  decidedAt: IsoTime | null;
  updatedAt: IsoTime;
  deleted: false;
}

export interface Category {
  id: string;
  name: string;
  emoji: string;
  /** Where the first run starts. Later runs are worked out from the bought urges. */
  cleanSince: IsoTime;
  bestStreakDays: number;
  createdAt: IsoTime;
  updatedAt: IsoTime;
  deleted: false;
}

export interface Settings {
  currency: Currency;
  themeId: ThemeId;
  defaultCoolHours: number;
  notificationsOn: boolean;
  updatedAt: IsoTime;
}

/** All that is left of a deleted urge or category. */
export interface Tombstone {
  id: string;
  updatedAt: IsoTime;
  deleted: true;
}

/** The stamp on settings that the user has never changed, so they never beat a backup's. */
export const UNTOUCHED: IsoTime = '1970-01-01T00:00:00.000Z';

/** Settings have no id of their own; this stands in on the device and in a list of rejections. */
export const SETTINGS_ID = 'settings';
