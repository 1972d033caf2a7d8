import { MAX_RECORDS } from '../../../shared/limits';
import { ensure } from '../../domain/refusal';
import type { Records } from '../../services/storage/records';
import type { LastAction } from '../feedback/lastAction';
import type { RecordsStore } from '../records/recordsStore';
import type { Pro } from '../pro';

export interface ActionContext {
  records: Records;
  recordsStore: RecordsStore;
  pro: Pro;
  lastAction: LastAction;
  newId(): string;
  /**
   * Runs one action at a time, so each sees the result of the one before. An action that a rule
   * refuses rejects with a `Refusal` and changes nothing.
   */
  act<Result>(action: (now: number) => Promise<Result>): Promise<Result>;
}

export function ensureRoom({ recordsStore }: ActionContext): void {
  const { totals, categoryByMember } = recordsStore.getState();
  ensure(totals.urges + categoryByMember.size < MAX_RECORDS, 'recordLimit');
}
