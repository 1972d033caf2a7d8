import { supersedes } from '../../../../shared/records/merge';
import { SETTINGS_ID, type Settings, type Urge } from '../../../../shared/records';
import { isDecided } from '../../../domain/urges/urges';
import { idOf, liveUrge, type Entry } from '../../storage/entries';
import { isSameEntry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import type { Download } from './download';
import type { DecisionNotice } from '../notices';

export interface MergeTerms {
  joining: boolean;
  /** Set when the page tells of a new wipe: what settings that the backup had go back to. */
  resetSettingsTo: Settings | undefined;
}

export interface Merge {
  entries: Entry[];
  removedIds: string[];
  replacedDecisions: DecisionNotice[];
}

function winnerOf(held: Entry | undefined, incoming: Entry): Entry {
  return held && supersedes(held.record, incoming.record) ? held : incoming;
}

function mergeSettings(
  held: Entry | undefined,
  record: Settings | undefined,
  { joining, resetSettingsTo }: MergeTerms
): Entry | undefined {
  const own: Entry | undefined =
    resetSettingsTo && !held?.queued
      ? { kind: 'settings', record: resetSettingsTo, queued: true }
      : held;
  if (!record) return own;
  return winnerOf(joining ? undefined : own, { kind: 'settings', record, queued: false });
}

function decisionLost(held: Urge | undefined, next: Urge | undefined): DecisionNotice[] {
  if (!held || !next || !isDecided(held) || held.status === next.status) return [];
  const { id: urgeId, status, decidedAt } = held;
  const id = [urgeId, status, decidedAt].join('/');
  return [{ id, kind: 'decisionReplaced', urgeId, decision: { status, decidedAt } }];
}

/** What a download changes on the device. It holds only until the next `await`. */
export function mergeDownload(download: Download, records: Records, terms: MergeTerms): Merge {
  const incoming = [
    ...download.categories.map((record): Entry => ({ kind: 'category', record, queued: false })),
    ...download.urges.map((record): Entry => ({ kind: 'urge', record, queued: false })),
  ];
  const held = (entry: Entry): Entry | undefined => records.get(idOf(entry));
  const settings = mergeSettings(records.get(SETTINGS_ID), download.settings, terms);
  const winners = incoming.map((entry) => winnerOf(held(entry), entry)).concat(settings ?? []);
  const entries = winners.filter((entry) => !isSameEntry(held(entry), entry));
  return {
    entries,
    removedIds: download.removed.filter((id) => id !== SETTINGS_ID && records.get(id)),
    replacedDecisions: entries.flatMap((entry) =>
      decisionLost(liveUrge(held(entry)), liveUrge(entry))
    ),
  };
}
