import { withGroupsFrom } from '../../../shared/records/fieldGroups';
import { revise } from '../../domain/revisions';
import { idOf, type Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import type { LostChange } from '../storage/syncMarks';
import type { Answers, EngineNeeds } from './backupLink';
import { bringBack, usableId, type Content } from './bringBack';
import { saveOrFail } from './engine/syncRun';
import { isTombstone, queuedEntries, withMarks } from './marks';
import { isOwner, wipeFor, wipesApartFrom, withWipeChanged } from './savedBackupState';
import { withOwnEdits, type Author } from './trackChange';

const withoutLostChange = (entry: Entry): Entry => withMarks(entry, { lost: undefined });

function madeAgain({ kind, record }: Entry, { groups, values }: LostChange, now: number): Entry {
  const changed = revise(withGroupsFrom(kind, record, values, groups), {}, now);
  return { kind, record: changed, queued: true } as Entry;
}

function entriesPuttingBack(records: Records, id: string, author: Author): Entry[] {
  const entry = records.get(id);
  const lost = entry?.sync?.lost;
  if (!lost) return [];
  if (!isTombstone(entry)) return [madeAgain(entry, lost, author.now)];

  const returnedAlready = records.get(usableId(records, id));
  if (returnedAlready) {
    return [withoutLostChange(entry), madeAgain(returnedAlready, lost, author.now)];
  }
  const record = revise(lost.values as Content['record'], {}, author.now);
  const entries = bringBack(records, [{ kind: entry.kind, record } as Content], author.now);
  return [
    withoutLostChange(entry),
    ...entries.map((each, index) => (index === 0 ? withOwnEdits(each, lost.groups, author) : each)),
  ];
}

export function createAnswers({ records, backupStorage, act }: EngineNeeds): Answers {
  async function apply(rule: (now: number) => Entry[]): Promise<void> {
    // A category's urges follow it, however old they are.
    await records.whenLoaded();
    await act((now) => records.apply(() => rule(now)));
  }

  return {
    putBack: (id) =>
      apply((now) =>
        entriesPuttingBack(records, id, { deviceId: backupStorage.read().deviceId, now })
      ),
    dismissLostChange: (id) => apply(() => [records.get(id) ?? []].flat().map(withoutLostChange)),

    answerAboutUnsent: (answer) =>
      act(() =>
        backupStorage.hold(async () => {
          const asked = queuedEntries(records).filter(({ sync }) => sync?.awaitsAnswer);
          if (answer === 'keep') {
            const kept = asked.map((entry) => withMarks(entry, { awaitsAnswer: undefined }));
            return saveOrFail(records, kept);
          }
          // No tombstones, as another device may have kept the same record. A full pull will tell.
          await backupStorage.revise(({ generation }) => ({
            generation: generation + 1,
            cursor: null,
          }));
          await saveOrFail(records, [], asked.map(idOf));
        })
      ),

    answerAboutWipe: (answer) =>
      act((now) =>
        backupStorage.hold(async (saved) => {
          const wipe = (saved.account && wipeFor(saved, saved.account.userId)) ?? saved.wipes[0];
          if (!wipe) return;
          const { userId } = wipe;
          // The question gave today's count, so the wipe is as of today.
          const confirmed = { tappedAt: now, before: null, needsConfirming: false };
          const givenUp = { wipes: wipesApartFrom(saved, userId) };
          await backupStorage.revise(() => ({
            generation: saved.generation + 1,
            ...(answer === 'erase' ? withWipeChanged(saved, userId, confirmed) : givenUp),
            ...(answer === 'keep' && isOwner(saved, userId) && { restoring: true }),
          }));
        })
      ),
  };
}
