import { UNTOUCHED, type Settings } from '../../../../shared/records';
import { withGroupsFrom } from '../../../../shared/records/fieldGroups';
import type { Entry } from '../../storage/entries';
import type { Draft } from '../engine/draft';
import { isContent, onlyFor, withMarks } from '../marks';

/** Back to those of a fresh install, apart from what the user has chosen here since the wipe. */
function settingsAfterWipe(held: Entry, wipedAt: number, firstSettings: Settings): Entry {
  const { own = {}, edits, lost, waitingSince } = held.sync ?? {};
  const kept = Object.keys(own).filter((group) => own[group]! > wipedAt);
  const record = {
    ...withGroupsFrom('settings', firstSettings, held.record, kept),
    updatedAt: kept.length > 0 ? held.record.updatedAt : UNTOUCHED,
  };
  const marks = { own: onlyFor(kept, own), edits: onlyFor(kept, edits), lost, waitingSince };
  return withMarks({ kind: 'settings', record, queued: true }, marks);
}

/**
 * What a wipe made elsewhere does beyond the ids that the server lists. The server cannot know of
 * unsent records, so the user is asked about them. `wipedAt` is by this device's clock.
 * A backup that `mayHaveForgotten` records cannot list those either, however lately they changed.
 */
export function hearOfWipe(
  draft: Draft,
  { wipedAt, mayHaveForgotten }: { wipedAt: number; mayHaveForgotten: boolean },
  firstSettings: Settings
): void {
  for (const held of draft.all()) {
    const { lost, isNew, waitingSince = -Infinity } = held.sync ?? {};
    let entry = lost && lost.at <= wipedAt ? withMarks(held, { lost: undefined }) : held;
    if (entry.kind === 'settings') entry = settingsAfterWipe(entry, wipedAt, firstSettings);
    const mayBeOlder = waitingSince <= wipedAt || (mayHaveForgotten && !isNew);
    if (isContent(entry) && entry.queued && mayBeOlder) {
      entry = withMarks(entry, { awaitsAnswer: true });
    }
    if (entry !== held) draft.set(entry);
  }
}
