import type { Urge } from '../../../shared/records';

/** What the user has just done, as the bar at the foot of the screen tells it. */
export type Outcome =
  | { kind: 'kept'; urge: Urge; levelReached: number | null }
  | { kind: 'parked' | 'bought' | 'waitsAgain'; urge: Urge }
  | { kind: 'categoryAdded'; id: string; name: string; startsNow: boolean }
  | { kind: 'edited' | 'deleted'; id: string; name: string }
  | { kind: 'imported'; urges: number }
  /** The results of an undo. */
  | { kind: 'importUndone' }
  | { kind: 'reopened' | 'putBack' | 'removed'; id: string; name: string };

/** The id of the one urge or category that it is about, if there is one. */
export function subjectOf(outcome: Outcome): string | undefined {
  if ('urge' in outcome) return outcome.urge.id;
  return 'id' in outcome ? outcome.id : undefined;
}
