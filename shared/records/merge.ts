import type { IsoTime } from './index';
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
