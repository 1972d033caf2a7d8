import type { Urge } from '../../../shared/records';
import { toIso } from '../../../shared/time';
import { ensure } from '../refusal';
import { revise } from '../revisions';
import { checkedDecisionTime, wasNeverParked } from './purchases';
import {
  decisionEnteredAt,
  park,
  type DecidedUrge,
  type Decision,
  type UrgeDetails,
} from './urges';

export type Correction = Partial<UrgeDetails & { status: Decision; decidedAt: number }>;

/** Puts a decided urge right. Its 24 hours of Undo still count from when it was first decided. */
export function correct(
  urge: DecidedUrge,
  { decidedAt: picked, coolHours: _waitIsOver, ...changes }: Correction,
  now: number
): Urge {
  const neverParked = wasNeverParked(urge);
  ensure(!neverParked || changes.status !== 'kept', 'changed');
  const fields = { ...changes, decisionEnteredAt: decisionEnteredAt(urge), neverParked };
  if (picked === undefined) return revise<Urge>(urge, fields, now);

  const decidedAt = checkedDecisionTime(urge, picked, now);
  // A purchase that never waited has its times only because every urge must.
  const { parkedAt, endsAt } = neverParked ? park(urge, decidedAt) : urge;
  return revise<Urge>(urge, { ...fields, parkedAt, endsAt, decidedAt: toIso(decidedAt) }, now);
}
