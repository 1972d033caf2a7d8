import { groupsThatDiffer } from '../../../../shared/records/fieldGroups';
import { idOf, type Entry } from '../../storage/entries';
import { isTombstone, onlyFor, withMarks } from '../marks';
import type { Download } from './download';
import type { Draft } from './draft';
import { lostWith, mergeCopies, withLostChange } from './mergeCopies';
import { mergeDeletions, type DeletionTerms } from './mergeDeletions';

/** A device that joins a backup takes its settings, and says so if the user had chosen others. */
function joinSettings(held: Entry, incoming: Entry, now: number): Entry {
  const chosen = Object.keys(held.sync?.own ?? {});
  const differing = groupsThatDiffer('settings', held.record, incoming.record);
  const agreed = chosen.filter((group) => !differing.includes(group));
  const joined = withMarks(incoming, { own: onlyFor(agreed, held.sync?.own) });
  return withLostChange(joined, lostWith(held, chosen, now));
}

function mergeLive(held: Entry | undefined, incoming: Entry, terms: DeletionTerms): Entry {
  if (!held) return incoming;
  // The backup has not had this deletion yet, or has forgotten it.
  if (isTombstone(held)) return { ...held, queued: true };
  if (held.kind === 'settings' && held.sync?.broughtBack)
    return joinSettings(held, incoming, terms.now);
  return mergeCopies(held, incoming, terms.now);
}

export function mergeDownload(draft: Draft, download: Download, terms: DeletionTerms): void {
  mergeDeletions(draft, download.deletions, terms);
  for (const incoming of download.entries) {
    draft.set(mergeLive(draft.get(idOf(incoming)), incoming, terms));
  }
}
