import type { Urge } from '../../../shared/records';
import { withGroupsFrom } from '../../../shared/records/fieldGroups';
import { toMillis } from '../../../shared/time';
import { idOf, liveUrge, type Entry } from '../storage/entries';
import type { EngineNeeds } from './backupLink';
import { saveOrFail } from './engine/syncRun';
import { isTombstone, queuedEntries, withMarks } from './marks';
import { wipeFor, type SavedBackupState, type StoredNotice } from './savedBackupState';

interface DecisionReplaced {
  kind: 'decisionReplaced';
  urgeId: string;
  decision: Pick<Urge, 'status'> & { decidedAt: string };
}

type StateOfVersion1 = Omit<SavedBackupState, 'notices'> & {
  joining?: boolean;
  notices: (StoredNotice | DecisionReplaced)[];
};

/** New at each sign-in, since a phone restored from another's backup starts with its name. */
export function newDeviceId(newId: () => string): string {
  return newId().slice(-8);
}

function withDecisionLost(entry: Entry, { decision }: DecisionReplaced): Entry {
  const urge = liveUrge(entry);
  if (!urge || urge.status === decision.status) return entry;
  const decided = { ...urge, ...decision, decisionEnteredAt: decision.decidedAt };
  const values = withGroupsFrom('urge', {}, decided, ['status']);
  return withMarks(entry, {
    lost: { groups: ['status'], values, at: toMillis(decision.decidedAt) },
  });
}

/**
 * Version 1.0 did not note which fields a change touched, so the next sync compares each queued
 * record with the backup's copy. Call it inside `hold`. It is safe to repeat.
 */
export async function upgradeIfDue({ records, backupStorage, newId }: EngineNeeds): Promise<void> {
  const saved = backupStorage.read();
  if (saved.deviceId || backupStorage.isBlank()) return;
  const { joining, notices } = saved as StateOfVersion1;

  const entries = new Map<string, Entry>();
  const queued = queuedEntries(records);
  for (const entry of queued.filter((each) => !isTombstone(each) && !each.sync?.waitingSince)) {
    const untracked = { upTo: entry.record.updatedAt, isOwn: true } as const;
    entries.set(idOf(entry), withMarks(entry, { untracked }));
  }
  for (const notice of notices) {
    if (notice.kind !== 'decisionReplaced') continue;
    const entry = entries.get(notice.urgeId) ?? records.get(notice.urgeId);
    if (entry) entries.set(notice.urgeId, withDecisionLost(entry, notice));
  }
  // Its wipes left a tombstone of each record, which would carry out a wipe that is given up.
  const hasWipe = saved.owner && wipeFor(saved, saved.owner.userId);
  await saveOrFail(
    records,
    [...entries.values()],
    hasWipe ? queued.filter(isTombstone).map(idOf) : []
  );

  await backupStorage.revise(() => ({
    deviceId: newDeviceId(newId),
    repair: joining ? 'join' : 'queue',
    notices: notices.filter((notice) => notice.kind !== 'decisionReplaced'),
  }));
}
