export interface TextLimit {
  /** Characters as a person counts them: a family emoji is one. */
  characters: number;
  /** UTF-8 size, set above any real text so that stacked accents cannot grow without bound. */
  bytes: number;
}

export const URGE_NAME_LIMIT: TextLimit = { characters: 80, bytes: 2_880 };
export const NOTE_LIMIT: TextLimit = { characters: 280, bytes: 10_080 };
export const CATEGORY_NAME_LIMIT: TextLimit = { characters: 30, bytes: 1_080 };
export const EMOJI_LIMIT: TextLimit = { characters: 1, bytes: 64 };

/** The JSON of the fields in one record that this build does not know. */
export const MAX_UNKNOWN_FIELD_BYTES = 4_096;

/** Text that is shared or pasted to be split into a name, a price and a link. */
export const MAX_SHARED_LENGTH = 10_000;

export const MAX_PRICE_MAJOR = 10_000_000;

export const MIN_COOL_HOURS = 24;
export const MAX_COOL_HOURS = 336;
export const STANDARD_COOL_HOURS = 72;

export function isCoolHours(hours: number): boolean {
  return Number.isInteger(hours) && hours >= MIN_COOL_HOURS && hours <= MAX_COOL_HOURS;
}

/** Urges and categories together, not counting deleted ones. */
export const MAX_RECORDS = 50_000;

export const MAX_RECORDS_PER_PUSH = 1_000;
/** A push is cut to fit this, so a batch of very long notes is sent in smaller parts. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
