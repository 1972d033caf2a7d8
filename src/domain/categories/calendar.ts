import { firstMomentOf, lastMomentOf, type Day } from '../days/days';
import { firstDecidedFrom } from '../history/months';
import type { DecidedUrge } from '../urges/urges';

export interface DayFacts {
  /** From the category's start up to today, with no purchase. */
  isClean: boolean;
  letGo: number;
  bought: number;
}

/** `decided` is oldest first. */
export function decidedOn(day: Day, decided: readonly DecidedUrge[]): DecidedUrge[] {
  return decided.slice(
    firstDecidedFrom(decided, firstMomentOf(day)),
    firstDecidedFrom(decided, lastMomentOf(day) + 1)
  );
}

export function factsOf(
  day: Day,
  decided: readonly DecidedUrge[],
  started: Day,
  today: Day
): DayFacts {
  const urges = decidedOn(day, decided);
  const bought = urges.filter((urge) => urge.status === 'bought').length;
  return {
    isClean: bought === 0 && started <= day && day <= today,
    letGo: urges.length - bought,
    bought,
  };
}
