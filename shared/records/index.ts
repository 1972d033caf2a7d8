export type { Category } from './category';
export type { Settings } from './settings';
export { THEME_IDS, type ThemeId } from './themes';
export type { Tombstone } from './tombstone';
export type { Urge, UrgeStatus } from './urge';

/** A UTC time exactly as `toISOString` writes it, so that text order is time order. */
export type IsoTime = string;

/** The stamp on settings that the user has never changed, so they never beat a backup's. */
export const UNTOUCHED: IsoTime = '1970-01-01T00:00:00.000Z';

/** Settings have no id of their own; this stands in on the device and in a list of rejections. */
export const SETTINGS_ID = 'settings';
