/** A date on the user's own calendar, such as `2027-03-14`. Text order is date order. */
export type Day = string;

export interface PickedDay {
  day: Day;
  /** Minutes after midnight by the wall clock, if the user gave a time. */
  timeOfDay: number | null;
}

function partsOf(day: Day): [year: number, monthIndex: number, date: number] {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  return [year, month - 1, date];
}

const dayAt = (year: number, monthIndex: number, date: number): Day =>
  new Date(Date.UTC(year, monthIndex, date)).toISOString().slice(0, 10);

export function dayOf(time: number | string): Day {
  const local = new Date(time);
  return dayAt(local.getFullYear(), local.getMonth(), local.getDate());
}

/** Counts dates, not hours, so a day of 23 or 25 hours is still one. */
export function shiftDay(day: Day, days: number): Day {
  const [year, monthIndex, date] = partsOf(day);
  return dayAt(year, monthIndex, date + days);
}

export function isDay(text: string): boolean {
  return /^(19[7-9]|2\d\d)\d-\d\d-\d\d$/.test(text) && shiftDay(text, 0) === text;
}

export function firstMomentOf(day: Day): number {
  return new Date(...partsOf(day)).getTime();
}

export function lastMomentOf(day: Day): number {
  return firstMomentOf(shiftDay(day, 1)) - 1;
}

/**
 * The moment that a picked day stands for. With no time given, the day of `current` keeps its time,
 * today is now, and any other day is its `edge`.
 */
export function momentOf(
  { day, timeOfDay }: PickedDay,
  edge: (day: Day) => number,
  now: number,
  current?: number
): number {
  if (timeOfDay !== null) return new Date(...partsOf(day), 0, timeOfDay).getTime();
  if (current !== undefined && day === dayOf(current)) return current;
  return day === dayOf(now) ? now : edge(day);
}
