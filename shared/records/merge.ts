import type { IsoTime, Urge } from './index';
import { toIso, toMillis } from '../time';

export interface Version {
  updatedAt: IsoTime;
  deleted?: boolean;
}

/**
 * The merge rule: a deletion always wins, and otherwise the newer `updatedAt` does.
 * On a tie `held` stays, so both sides pass the server's copy as `held`.
 */
export function supersedes(incoming: Version, held: Version): boolean {
  if (held.deleted) return false;
  return incoming.deleted === true || incoming.updatedAt > held.updatedAt;
}

/** An edit always outranks the copy it was made from, even on a device whose clock is behind. */
export function nextUpdatedAt(previous: Version, now: number): IsoTime {
  return toIso(Math.max(now, toMillis(previous.updatedAt) + 1));
}

/** These describe one decision, so they do not outlive it. */
const OF_A_DECISION: Partial<Urge> = { decisionEnteredAt: undefined, neverParked: undefined };

/** What a push makes of the backup's copy. A field that it leaves out keeps its value. */
export function withFieldsLeftOut<Fields extends object>(pushed: Fields, held: Fields): Fields {
  const isNewDecision =
    'decidedAt' in pushed && 'decidedAt' in held && pushed.decidedAt !== held.decidedAt;
  return { ...held, ...(isNewDecision && OF_A_DECISION), ...pushed };
}
