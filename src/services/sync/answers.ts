import { withGroupsFrom } from '../../../shared/records/fieldGroups';
import { revise } from '../../domain/revisions';
import { idOf, isSameEntry, type Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import type { LostChange } from '../storage/syncMarks';
import type { Answers, EngineNeeds } from './backupLink';
import { bringBack, usableId, type Content } from './bringBack';
import { saveOrFail } from './engine/syncRun';
import { queuedEntries, withMarks } from './marks';
import { isOwner, wipeFor, wipesApartFrom, withWipeChanged } from './savedBackupState';
import { withOwnEdits, type Author } from './trackChange';

const withoutLostChange = (entry: Entry): Entry => withMarks(entry, { lost: undefined });

function madeAgain({ kind, record }: Entry, lost: LostChange, now: number): Entry {
  const changed = revise(withGroupsFrom(kind, record, lost.values, lost.groups), {}, now);
  return { kind, record: changed, queued: true, sync: { edits: lost.edits } } as Entry;
}

function entriesPuttingBack(records: Records, entry: Entry, author: Author): Entry[] {
  const lost = entry.sync?.lost;
  if (!lost) return [];
  const held = records.get(usableId(records, idOf(entry)));
  if (held) return [madeAgain(held, lost, author.now)];

  const record = revise(lost.values as Content['record'], {}, author.now);
  const copy = { kind: entry.kind, record, sync: { edits: lost.edits } } as Content;
  const entries = bringBack(records, [copy], author.now);
  return entries.map((each, index) =>
    index === 0 ? withOwnEdits(each, lost.groups, author) : each
  );
}

export function createAnswers({ records, backupStorage, act }: EngineNeeds): Answers {
  /** Takes away the notice about a record, and writes what `rule` makes of the entry that had it. */
  async function settle(id: string, rule: (entry: Entry, now: number) => Entry[]): Promise<void> {
    // A category's urges follow it, however old they are.
    await records.whenLoaded();
    await act(async (now) => {
      const isOnRecord = records.get(id)?.sync?.lost !== undefined;
      const earlier = backupStorage.read().lostEarlier.find((entry) => idOf(entry) === id);
      await records.apply(() => {
        const entry = isOnRecord ? records.get(id) : earlier;
        if (!entry) return [];
        const made = rule(entry, now);
        const isRewritten = made.some((each) => idOf(each) === id);
        return isOnRecord && !isRewritten ? [withoutLostChange(entry), ...made] : made;
      });
      if (isOnRecord || !earlier || records.status().unsaved) return;
      await backupStorage.revise(({ lostEarlier }) => ({
        lostEarlier: lostEarlier.filter((entry) => !isSameEntry(entry, earlier)),
      }));
    });
  }

  return {
    putBack: (id) =>
      settle(id, (entry, now) =>
        entriesPuttingBack(records, entry, { deviceId: backupStorage.read().deviceId, now })
      ),
    dismissLostChange: (id) => settle(id, () => []),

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
