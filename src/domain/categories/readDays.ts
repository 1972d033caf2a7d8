import { withoutWords } from '../typedWords';

export const MAX_DAYS_AGO = 15_000;

/** A count of days as people type it: `115`, `1,200` or `3 days`. Blank is 0, and null is neither. */
export function readDays(typed: string, localWords = ''): number | null {
  if (typed.trim() === '') return 0;
  const text = withoutWords(typed, `d day days ago ${localWords}`);
  if (!/^(\d+|[1-9]\d?[.,' ]\d{3})$/.test(text)) return null;
  const days = Number(text.replace(/\D/g, ''));
  return days <= MAX_DAYS_AGO ? days : null;
}
