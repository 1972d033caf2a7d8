import { UNTOUCHED } from '../../../../../../shared/records';
import type { Entry } from '../../../../../services/storage/entries';
import type { Records } from '../../../../../services/storage/records';
import type { SyncMarks } from '../../../../../services/storage/syncMarks';
import { withMarks } from '../../../../../services/sync/marks';
import type { SavedBackupState } from '../../../../../services/sync/savedBackupState';
import type { SyncApi } from '../../../../../services/sync/transport/syncApi';
import type * as prompts from '../../../prompts';
import type { Player } from '../player';
import type { Foul } from '../referee';

/** Takes one rule out of a device, from the outside. */
export interface Sabotage {
  api?(api: SyncApi, player: Player): Partial<SyncApi>;
  records?(records: Records, player: Player): void;
  screens?: Partial<typeof prompts>;
  /** Added to each record that the plain client sends. */
  inPlainPushes?: object;
}

export function rewriteSavedState(
  rewrite: (saved: SavedBackupState) => Partial<SavedBackupState>
): Sabotage {
  const rewritten = (saved: unknown) =>
    saved && { ...saved, ...rewrite(saved as SavedBackupState) };
  return {
    records(records) {
      const updateDocument = records.updateDocument.bind(records);
      const erase = records.erase.bind(records);
      records.updateDocument = (name, update) =>
        updateDocument(name, name === 'backup' ? (current) => rewritten(update(current)) : update);
      records.erase = (request) => {
        const { backup } = request.documents;
        return erase({ ...request, documents: backup ? { backup: rewritten(backup) } : {} });
      };
    },
  };
}

/** Changes what sync itself saves. */
export function rewriteEntries(rewrite: (entry: Entry) => Entry | []): Sabotage {
  return {
    records(records) {
      const write = records.write.bind(records);
      records.write = (entries, removedIds) => write(entries.flatMap(rewrite), removedIds);
    },
  };
}

export const withoutMark = (mark: keyof SyncMarks, from = (_entry: Entry) => true) =>
  rewriteEntries((entry) => (from(entry) ? withMarks(entry, { [mark]: undefined }) : entry));

export function rewritePages(
  rewrite: (page: Awaited<ReturnType<SyncApi['pull']>>, since: string) => object
): Sabotage {
  return {
    api: (api) => ({
      async pull(position, caller) {
        const page = await api.pull(position, caller);
        return { ...page, ...rewrite(page, position.since ?? UNTOUCHED) };
      },
    }),
  };
}

/**
 * A rule, what the simulation must report without it, how it is taken out, and the moves that come
 * more often so that it is missed sooner.
 */
export type RuleTakenOut = [rule: string, foul: Foul, sabotage: Sabotage, favours?: string[]];

export const IN_STEP = ['sync to the end', 'sign in'];
