import { UNTOUCHED, type IsoTime, type Settings } from '../../../../shared/records';
import { groupsThatDiffer, withGroupsFrom } from '../../../../shared/records/fieldGroups';
import { toIso, toMillis } from '../../../../shared/time';
import type { Entry } from '../../storage/entries';
import type { Draft } from '../engine/draft';
import { lostWith, withLostChange } from '../engine/lostChanges';
import { backedUpAt, isContent, onlyFor, withMarks } from '../marks';

interface HeardWipe {
  wipedAt: IsoTime;
  /** What this device's clock showed then, unless it has been changed. */
  onDevice: number;
}

/**
 * Back to those of a fresh install, apart from what the user has chosen here since the wipe. An
 * earlier choice that was never sent is offered back, since only a clock says that it is earlier.
 */
function settingsAfterWipe(held: Entry, wipe: HeardWipe, firstSettings: Settings): Entry {
  const { own = {}, edits, waitingSince } = held.sync ?? {};
  const wipedAt = toMillis(wipe.wipedAt);
  const unwiped = Object.keys(own).filter((group) => backedUpAt(held, group) > wipedAt);
  const offeredBack = groupsThatDiffer('settings', held.record, firstSettings).filter((group) => {
    const madeAt = unwiped.includes(group) && own[group];
    return typeof madeAt === 'number' && madeAt <= wipe.onDevice;
  });
  const kept = unwiped.filter((group) => !offeredBack.includes(group));
  const record = {
    ...withGroupsFrom('settings', firstSettings, held.record, kept),
    updatedAt: kept.length > 0 ? held.record.updatedAt : UNTOUCHED,
  };
  const marks = { own: onlyFor(kept, own), edits: onlyFor(kept, edits), waitingSince };
  const reset = withMarks({ kind: 'settings', record, queued: true }, marks);
  return withLostChange(reset, lostWith(held, offeredBack, toIso(wipedAt + 1)));
}

/**
 * What a wipe made elsewhere does beyond the ids that the server lists. The server cannot know of
 * unsent records, and a clock cannot prove that one is newer, so the user is asked about them all.
 */
export function hearOfWipe(draft: Draft, wipe: HeardWipe, firstSettings: Settings): void {
  const wipedAt = toMillis(wipe.wipedAt);
  for (const held of draft.all()) {
    const lost = held.sync?.lost;
    let entry = lost && lost.at <= wipedAt ? withMarks(held, { lost: undefined }) : held;
    if (entry.kind === 'settings') entry = settingsAfterWipe(entry, wipe, firstSettings);
    if (isContent(entry) && entry.queued) entry = withMarks(entry, { awaitsAnswer: true });
    if (entry !== held) draft.set(entry);
  }
}
