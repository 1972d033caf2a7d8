import { MAX_RECORDS } from '../../../shared/limits';
import { ensure } from '../../domain/refusal';
import type { Records } from '../../services/storage/records';
import type { Library } from '../records/recordsStore';
import type { Pro } from '../pro';

export interface ActionContext {
  records: Records;
  library: Library;
  pro: Pro;
  newId(): string;
  /**
   * Runs one action at a time, so each sees the result of the one before. An action that a rule
   * refuses rejects with a `Refusal` and changes nothing.
   */
  act<Result>(action: (now: number) => Promise<Result>): Promise<Result>;
}

export function ensureRoom({ library }: ActionContext): void {
  const { totals, categoryByMember } = library.getState();
  ensure(totals.urges + categoryByMember.size < MAX_RECORDS, 'recordLimit');
}
