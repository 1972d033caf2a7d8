import type { Urge } from '../../../shared/records';

/** What the user has just done, as the bar at the foot of the screen tells it. */
export type Outcome =
  | { kind: 'kept'; urge: Urge; levelReached: number | null }
  | { kind: 'parked' | 'bought' | 'waitsAgain'; urge: Urge }
  | { kind: 'categoryAdded'; id: string; name: string; startsNow: boolean }
  | { kind: 'edited' | 'deleted'; name: string }
  /** The results of an undo. */
  | { kind: 'reopened' | 'putBack' | 'removed'; id: string; name: string };
