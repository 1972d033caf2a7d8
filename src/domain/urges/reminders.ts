import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';

import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { priceOf, type Money } from '../money/amounts';
import { statusAt } from './urges';

// iOS keeps only 64 pending notifications. The rest are scheduled as these fall due.
const MOST_FOR_URGES = 60;
const WEEKS_AHEAD = 4;

export const NIGHT = { from: 22, until: 8 };
/** Sunday at 18:00. */
export const WEEKLY = { weekday: 0, hour: 18 };
const WEEKLY_ID_PREFIX = 'weekly/';

/** What the system gives back for a reminder that it holds or shows. */
export interface ReminderStamp {
  /** An urge's reminder has the urge's id. */
  id: string;
  at: number;
  isSilent: boolean;
  /** What it was worded from: the urge's `updatedAt`, or how many urges are ready. */
  basis: string;
}

export type ReminderSubject =
  { kind: 'urge'; name: string; price: Money } | { kind: 'weekly'; readyCount: number };

export interface Reminder extends ReminderStamp {
  subject: ReminderSubject;
}

export interface ReminderNeeds {
  /** Soonest end first. */
  waiting: readonly Urge[];
  hasWeekly: boolean;
  now: number;
}

export function isNight(time: number): boolean {
  const hour = new Date(time).getHours();
  return hour >= NIGHT.from || hour < NIGHT.until;
}

export const isWeekly = (id: string): boolean => id.startsWith(WEEKLY_ID_PREFIX);

const countReady = (waiting: readonly Urge[], time: number): number =>
  waiting.filter((urge) => statusAt(urge, time) === 'ready').length;

/** The weekly times after `from`, by the local clock. */
export function weeklyTimes(from: number): number[] {
  const start = new Date(from);
  const firstDay = start.getDate() - start.getDay() + WEEKLY.weekday;
  return Array.from({ length: WEEKS_AHEAD + 1 }, (_, week) =>
    new Date(
      start.getFullYear(),
      start.getMonth(),
      firstDay + week * daysInWeek,
      WEEKLY.hour
    ).getTime()
  )
    .filter((time) => time > from)
    .slice(0, WEEKS_AHEAD);
}

type Draft = Omit<Reminder, 'isSilent'>;

function draftForUrge(urge: Urge): Draft {
  const subject = { kind: 'urge', name: urge.name, price: priceOf(urge) } as const;
  return { id: urge.id, at: toMillis(urge.endsAt), basis: urge.updatedAt, subject };
}

/** The count is known ahead: only a change to an urge can alter it, and that sets them again. */
function weeklyDrafts(waiting: readonly Urge[], from: number): Draft[] {
  return weeklyTimes(from).flatMap((at) => {
    const readyCount = countReady(waiting, at);
    const subject = { kind: 'weekly', readyCount } as const;
    return readyCount > 0 ? { id: WEEKLY_ID_PREFIX + at, at, basis: `${readyCount}`, subject } : [];
  });
}

/** Soonest first. */
export function remindersFor({ waiting, hasWeekly, now }: ReminderNeeds): Reminder[] {
  const isCoolingAt = (time: number) => (urge: Urge) => statusAt(urge, time) === 'cooling';
  // Those of the last minute still keep the next ones silent.
  const from = now - millisecondsInMinute;
  const recent = waiting.filter(isCoolingAt(from));
  const justEnded = recent.length - recent.filter(isCoolingAt(now)).length;
  const drafts = [
    ...recent.slice(0, justEnded + MOST_FOR_URGES).map(draftForUrge),
    ...(hasWeekly ? weeklyDrafts(waiting, from) : []),
  ].sort((left, right) => left.at - right.at);
  return drafts
    .map((draft, index) => {
      const gap = draft.at - (drafts[index - 1]?.at ?? -Infinity);
      return { ...draft, isSilent: isNight(draft.at) || gap < millisecondsInMinute };
    })
    .filter(({ at }) => at > now);
}

/** Whether a reminder whose time has come still says something true. */
function stillApplies({ id, at, basis }: ReminderStamp, needs: ReminderNeeds): boolean {
  const { waiting, hasWeekly, now } = needs;
  if (isWeekly(id)) return hasWeekly && countReady(waiting, now) >= Number(basis);
  // An urge stored as ready was decided and then undone, so its reminder has been seen to.
  return waiting.some(
    (urge) => urge.id === id && urge.status === 'cooling' && toMillis(urge.endsAt) === at
  );
}

const isSame = (left: ReminderStamp, right: ReminderStamp): boolean =>
  left.id === right.id &&
  left.at === right.at &&
  left.isSilent === right.isSilent &&
  left.basis === right.basis;

export interface HeldReminders {
  scheduled: readonly ReminderStamp[];
  shown: readonly ReminderStamp[];
  /** False while the system may list a reminder that it will never deliver. */
  areTrusted: boolean;
}

export interface ReminderChanges {
  dismiss: string[];
  cancel: string[];
  schedule: Reminder[];
  /** When the soonest reminder falls due. */
  nextAt: number;
}

export function reminderChanges(
  { scheduled, shown, areTrusted }: HeldReminders,
  needs: ReminderNeeds
): ReminderChanges {
  const wanted = remindersFor(needs);
  // Android may deliver a few minutes late, so one that has fallen due is left to arrive.
  const isDue = (held: ReminderStamp): boolean => held.at <= needs.now && stillApplies(held, needs);
  return {
    dismiss: shown.filter((held) => !stillApplies(held, needs)).map(({ id }) => id),
    cancel: scheduled
      .filter((held) => !wanted.some(({ id }) => id === held.id) && !isDue(held))
      .map(({ id }) => id),
    schedule: wanted.filter((one) => !areTrusted || !scheduled.some((held) => isSame(held, one))),
    nextAt: wanted[0]?.at ?? Infinity,
  };
}
