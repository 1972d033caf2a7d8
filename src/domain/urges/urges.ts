import { addHours } from 'date-fns/addHours';

import { isCoolHours } from '../../../shared/limits';
import type { IsoTime, Urge, UrgeStatus } from '../../../shared/records';
import { toIso, toMillis } from '../../../shared/time';
import { ensure } from '../refusal';
import { revise } from '../revisions';

const UNDO_HOURS = 24;

export type Decision = 'kept' | 'bought';
export type DecidedUrge = Urge & { status: Decision; decidedAt: IsoTime };
export type UrgeDetails = Pick<
  Urge,
  'name' | 'priceMinor' | 'currency' | 'categoryId' | 'note' | 'link' | 'coolHours'
>;
export type NewUrge = UrgeDetails & Pick<Urge, 'id'>;

export function isDecided(urge: Urge): urge is DecidedUrge {
  return urge.decidedAt !== null;
}

export function statusAt(urge: Urge, now: number): UrgeStatus {
  return urge.status === 'cooling' && toMillis(urge.endsAt) <= now ? 'ready' : urge.status;
}

export function endOfWait(parkedAt: number, coolHours: number): number {
  return addHours(parkedAt, coolHours).getTime();
}

function timer(
  parkedAt: number,
  coolHours: number
): Pick<Urge, 'parkedAt' | 'coolHours' | 'endsAt'> {
  ensure(isCoolHours(coolHours), 'coolHoursRange');
  return { parkedAt: toIso(parkedAt), coolHours, endsAt: toIso(endOfWait(parkedAt, coolHours)) };
}

export function park(urge: NewUrge, now: number): Urge {
  const wait = timer(now, urge.coolHours);
  return {
    deleted: false,
    ...urge,
    ...wait,
    status: 'cooling',
    decidedAt: null,
    updatedAt: wait.parkedAt,
  };
}

export function edit(urge: Urge, changes: Partial<UrgeDetails>, now: number): Urge {
  ensure(!isDecided(urge), 'changed');
  const coolHours = changes.coolHours ?? urge.coolHours;
  return revise(urge, { ...changes, ...timer(toMillis(urge.parkedAt), coolHours) }, now);
}

/** Everything that a decision made at `decidedAt`, and entered now, sets on a parked urge. */
export function decisionFields(status: Decision, decidedAt: number, now: number): Partial<Urge> {
  const decided = toIso(decidedAt);
  const entered = now === decidedAt ? decided : toIso(now);
  return { status, decidedAt: decided, decisionEnteredAt: entered, neverParked: false };
}

/** Letting go is open at any time; buying only once the wait is over. */
export function decide(urge: Urge, decision: Decision, now: number): Urge {
  ensure(decision === 'kept' ? !isDecided(urge) : statusAt(urge, now) === 'ready', 'changed');
  return revise(urge, decisionFields(decision, now, now), now);
}

/** True for an urge that an undo made ready before its own timer ran out. */
export function hasTimeLeft(urge: Urge, now: number): boolean {
  return toMillis(urge.endsAt) > now;
}

export function endOfNextWait(urge: Urge, defaultCoolHours: number, now: number): number {
  return hasTimeLeft(urge, now) ? toMillis(urge.endsAt) : endOfWait(now, defaultCoolHours);
}

/** When the whole wait began, however often the urge has waited again. */
export function firstParkedAt(urge: Urge): IsoTime {
  return urge.firstParkedAt ?? urge.parkedAt;
}

/** Resumes a timer that has time left, and otherwise parks the urge anew. */
export function waitAgain(urge: Urge, defaultCoolHours: number, now: number): Urge {
  ensure(statusAt(urge, now) === 'ready', 'changed');
  const restart = hasTimeLeft(urge, now)
    ? {}
    : { ...timer(now, defaultCoolHours), firstParkedAt: firstParkedAt(urge) };
  return revise(urge, { ...restart, status: 'cooling' }, now);
}

/** Version 1.0 of the app does not say. A change to `decidedAt` must first store this. */
export function decisionEnteredAt(urge: DecidedUrge): IsoTime {
  return urge.decisionEnteredAt ?? urge.decidedAt;
}

export function canUndo(urge: Urge, now: number): boolean {
  return isDecided(urge) && now <= addHours(decisionEnteredAt(urge), UNDO_HOURS).getTime();
}

export function reopen(urge: Urge, now: number): Urge {
  return revise(urge, { status: 'ready', decidedAt: null, decisionEnteredAt: null }, now);
}
