import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Weekday } from '../formats';
import { dayOf, shiftDay, type Day } from './days';

const DAYS_IN_WEEK = 7;

/** `month` is the first moment of one. */
export function daysOf(month: number): Day[] {
  return Array.from({ length: getDaysInMonth(month) }, (_, index) => shiftDay(dayOf(month), index));
}

/** Rows of seven, with null in the places before and after the month. */
export function weeksOf(month: number, weekStartsOn: Weekday): (Day | null)[][] {
  const days = daysOf(month);
  const lead = (new Date(month).getDay() - weekStartsOn + DAYS_IN_WEEK) % DAYS_IN_WEEK;
  return Array.from({ length: Math.ceil((lead + days.length) / DAYS_IN_WEEK) }, (_, week) =>
    Array.from(
      { length: DAYS_IN_WEEK },
      (__, place) => days[week * DAYS_IN_WEEK + place - lead] ?? null
    )
  );
}
