import { editMadeByBoth } from '../../../../shared/api/edits';
import { groupsThatDiffer } from '../../../../shared/records/fieldGroups';
import { revise } from '../../../domain/revisions';
import { idOf, type Entry } from '../../storage/entries';
import { isTombstone, withMarks } from '../marks';
import { withOwnEdits } from '../trackChange';
import type { Download } from './download';
import type { Draft } from './draft';
import { lostWith, settleNoticesAbout, withLostChange } from './lostChanges';
import { mergeCopies } from './mergeCopies';
import { deletionOver, mergeDeletions, type DeletionTerms } from './mergeDeletions';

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
  const joined = { kind: 'settings', record, queued: true } as Entry;
  const { own, edits: mine = {} } =
    withOwnEdits(joined, shared, terms, held.sync?.edits).sync ?? {};
  const edits = { ...incoming.sync?.edits };
  for (const [group, edit] of Object.entries(mine))
    edits[group] = editMadeByBoth(edit, edits[group] ?? edit);
  const madeAgain = withMarks(joined, { edits, own });
  return withLostChange(
    shared.length > 0 ? madeAgain : incoming,
    lostWith(held, chosen, terms.serverNow)
  );
}

function mergeLive(held: Entry | undefined, incoming: Entry, terms: DeletionTerms): Entry {
  if (!held) return incoming;
  if (isTombstone(held)) return deletionOver(held, incoming, terms.serverNow);
  if (held.kind === 'settings' && held.sync?.broughtBack)
    return joinSettings(held, incoming, terms);
  return mergeCopies(held, incoming, terms.serverNow);
}

export function mergeDownload(draft: Draft, download: Download, terms: DeletionTerms): void {
  mergeDeletions(draft, download.deletions, terms);
  for (const incoming of download.entries) {
    const merged = mergeLive(draft.get(idOf(incoming)), incoming, terms);
    draft.set(merged);
    settleNoticesAbout(draft, merged);
  }
}
