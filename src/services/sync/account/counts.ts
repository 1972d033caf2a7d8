import type { Counts } from '../backupLink';
import type { SyncRun } from '../engine/syncRun';
import { isContent } from '../marks';
import type { Caller } from '../transport/syncApi';

export async function countBothSides(
  { api, records }: Pick<SyncRun, 'api' | 'records'>,
  caller: Caller
): Promise<Counts> {
  const inBackup = await api.countRecords(caller);
  return { inBackup, onDevice: records.all().filter(isContent).length };
}
