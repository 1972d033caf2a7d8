import { groupsThatDiffer } from '../../../../shared/records/fieldGroups';
import { revise } from '../../../domain/revisions';
import { idOf, type Entry } from '../../storage/entries';
import { isTombstone, withMarks } from '../marks';
import { withOwnEdits } from '../trackChange';
import type { Download } from './download';
import type { Draft } from './draft';
import { lostWith, mergeCopies, withLostChange } from './mergeCopies';
import { mergeDeletions, type DeletionTerms } from './mergeDeletions';

/**
 * A device that joins a backup takes its settings, and says so if the user had chosen others. A
 * choice that the backup shares is made again, so that a merge can tell who has seen it.
 */
function joinSettings(held: Entry, incoming: Entry, terms: DeletionTerms): Entry {
  const chosen = Object.keys(held.sync?.own ?? {});
  const differing = groupsThatDiffer('settings', held.record, incoming.record);
  const shared = chosen.filter((group) => !differing.includes(group));
  // Barely newer, so that it outranks no change that another device has yet to send.
  const record = revise(incoming.record, {}, 0);
  const edits = { ...incoming.sync?.edits };
  for (const [group, edit] of Object.entries(edits)) {
    // It does not count as having seen the same choice, whose author must still be told if it loses.
    if (shared.includes(group)) edits[group] = { ...edit, by: terms.deviceId ?? edit.by };
  }
  const joined = withMarks({ ...incoming, record, queued: true } as Entry, { edits });
  const madeAgain = withOwnEdits(joined, shared, terms);
  return withLostChange(
    shared.length > 0 ? madeAgain : incoming,
    lostWith(held, chosen, terms.serverNow)
  );
}

function mergeLive(held: Entry | undefined, incoming: Entry, terms: DeletionTerms): Entry {
  if (!held) return incoming;
  // The backup has not had this deletion yet, or has forgotten it.
  if (isTombstone(held)) return { ...held, queued: true };
  if (held.kind === 'settings' && held.sync?.broughtBack)
    return joinSettings(held, incoming, terms);
  return mergeCopies(held, incoming, terms.serverNow);
}

export function mergeDownload(draft: Draft, download: Download, terms: DeletionTerms): void {
  mergeDeletions(draft, download.deletions, terms);
  for (const incoming of download.entries) {
    draft.set(mergeLive(draft.get(idOf(incoming)), incoming, terms));
  }
}
