import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Weekday } from '../formats';
import { firstDecidedFrom } from '../history/months';
import type { DecidedUrge } from '../urges/urges';

const DAYS_IN_WEEK = 7;

export interface CalendarDay {
  /** Local midnight. */
  start: number;
  dayOfMonth: number;
  isToday: boolean;
  /** From the category's start up to today, with no purchase. */
  isClean: boolean;
  letGo: number;
  bought: number;
}

interface Month {
  month: number;
  decided: readonly DecidedUrge[];
  cleanSince: number;
  now: number;
}

export function daysOfMonth({ month, decided, cleanSince, now }: Month): CalendarDay[] {
  return Array.from({ length: getDaysInMonth(month) }, (_, index) => {
    const start = addDays(month, index).getTime();
    const end = addDays(month, index + 1).getTime();
    const urges = decided.slice(firstDecidedFrom(decided, start), firstDecidedFrom(decided, end));
    const bought = urges.filter((urge) => urge.status === 'bought').length;
    return {
      start,
      dayOfMonth: index + 1,
      isToday: start <= now && now < end,
      isClean: bought === 0 && cleanSince < end && start <= now,
      letGo: urges.length - bought,
      bought,
    };
  });
}

/** Rows of seven, with null in the places before and after the month. */
export function inWeeks(
  days: readonly CalendarDay[],
  weekStartsOn: Weekday
): (CalendarDay | null)[][] {
  const firstWeekday = new Date(days[0]?.start ?? 0).getDay();
  const lead = (firstWeekday - weekStartsOn + DAYS_IN_WEEK) % DAYS_IN_WEEK;
  return Array.from({ length: Math.ceil((lead + days.length) / DAYS_IN_WEEK) }, (_, week) =>
    Array.from(
      { length: DAYS_IN_WEEK },
      (__, place) => days[week * DAYS_IN_WEEK + place - lead] ?? null
    )
  );
}
