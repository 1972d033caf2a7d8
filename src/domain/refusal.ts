export type RefusalReason =
  /** The record was decided, deleted or changed since the screen showed it. */
  | 'changed'
  | 'undoExpired'
  | 'coolHoursRange'
  | 'needsPro'
  | 'recordLimit'
  | 'copyTooLarge'
  | 'duplicateName'
  | 'boughtBeforeParked'
  | 'inFuture';

/** Thrown by a rule that will not make a change. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export function ensure(condition: boolean, reason: RefusalReason): asserts condition {
  if (!condition) throw new Refusal(reason);
}
