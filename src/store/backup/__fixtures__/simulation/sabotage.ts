import { UNTOUCHED } from '../../../../../shared/records';
import { toIso } from '../../../../../shared/time';
import type { Records } from '../../../../services/storage/records';
import type { SavedBackupState } from '../../../../services/sync/savedBackupState';
import { isTombstone } from '../../../../services/sync/engine/queue';
import type { SyncApi } from '../../../../services/sync/transport/syncApi';
import type { Player } from './player';
import type { Foul } from './referee';
import { versionsIn } from './server';

/** Takes one rule out of a device, from the outside. */
export interface Sabotage {
  api?(api: SyncApi, player: Player): Partial<SyncApi>;
  records?(records: Records, player: Player): void;
}

function rewriteSavedState(
  rewrite: (saved: SavedBackupState) => Partial<SavedBackupState>
): Sabotage {
  const rewritten = (saved: unknown) =>
    saved && { ...saved, ...rewrite(saved as SavedBackupState) };
  return {
    records(records) {
      const updateDocument = records.updateDocument.bind(records);
      const erase = records.erase.bind(records);
      records.updateDocument = (name, update) =>
        updateDocument(name, (current) => rewritten(update(current)));
      records.erase = (request) =>
        erase({
          ...request,
          documents: request.documents.backup
            ? { backup: rewritten(request.documents.backup) }
            : {},
        });
    },
  };
}

/** Each rule, what the simulation must report without it, and how it is taken out. */
export const SABOTAGES: [rule: string, foul: Foul, sabotage: Sabotage][] = [
  [
    'the cursor is the server’s',
    'devices disagree',
    {
      api: (api) => ({
        async pull(since, caller) {
          const page = await api.pull(since, caller);
          const isNewer = (urge: unknown) => Object(urge).updatedAt > (since ?? UNTOUCHED);
          return { ...page, urges: page.urges.filter(isNewer) };
        },
      }),
    },
  ],
  [
    'the cursor moves only after the records are saved',
    'devices disagree',
    {
      records(records) {
        const write = records.write.bind(records);
        records.write = (entries, options) => write(entries, options).then(() => true);
      },
    },
  ],
  [
    'a record that changed on its way up stays queued',
    'an action was lost',
    {
      api: (api, player) => ({
        async push(changes, caller) {
          const result = await api.push(changes, caller);
          const { records } = player.app;
          const sent = versionsIn(changes).flatMap(({ id }) => records.get(id) ?? []);
          await records.write(sent.map((entry) => ({ ...entry, queued: isTombstone(entry) })));
          return result;
        },
      }),
    },
  ],
  [
    'an edit outranks its source',
    'devices disagree',
    {
      records(records, player) {
        const apply = records.apply.bind(records);
        records.apply = (rule) =>
          apply(() => {
            const entries = rule();
            for (const { record } of entries) record.updatedAt = toIso(player.app.clock.now());
            return entries;
          });
      },
    },
  ],
  [
    'a joining device takes the backup’s settings',
    'something is in the wrong account',
    rewriteSavedState(() => ({ joining: false })),
  ],
  [
    'deletions stay with their account',
    'something is in the wrong account',
    {
      records(records) {
        const erase = records.erase.bind(records);
        records.erase = (request) =>
          request.leaves === 'content'
            ? records.updateDocument('backup', () => request.documents.backup)
            : erase(request);
      },
    },
  ],
  [
    'an answer from before a wipe or account change is dropped',
    'something is in the wrong account',
    rewriteSavedState(() => ({ generation: 0 })),
  ],
  [
    'a wipe removes nothing newer than the tap',
    'an action was lost',
    {
      api: (api) => ({
        deleteAll: async (_, caller) => api.deleteAll(await api.serverNow(), caller),
      }),
    },
  ],
  [
    'a wipe goes by the server’s clock',
    'something deleted came back',
    { api: (_api, player) => ({ serverNow: async () => toIso(player.app.clock.now()) }) },
  ],
  [
    'a wipe also deletes by id',
    'something deleted came back',
    {
      records(records, player) {
        const erase = records.erase.bind(records);
        records.erase = (request) =>
          erase({
            ...request,
            leaves: request.leaves === 'tombstones' ? 'nothing' : request.leaves,
          });
        rewriteSavedState(({ wipes }) => ({
          wipes: wipes.map((wipe) => ({ ...wipe, recentIds: [] })),
        })).records?.(records, player);
      },
    },
  ],
  [
    'a queued wipe outlives a sign-out or account change',
    'something deleted came back',
    rewriteSavedState(({ wipes, account }) => ({
      wipes: wipes.filter(({ userId }) => userId === account?.userId),
    })),
  ],
  [
    'a new wipe resets older settings',
    'devices disagree',
    {
      api: (api) => ({
        pull: async (...call) => ({ ...(await api.pull(...call)), wipedAt: null }),
      }),
    },
  ],
  [
    'a sign-in queues everything',
    'an action was lost',
    rewriteSavedState(({ repair }) => ({ repair: repair && 'pull' })),
  ],
  [
    'a replaced decision is told',
    'a decision was replaced silently',
    rewriteSavedState(({ notices }) => ({
      notices: notices.map(({ id }) => ({ id, kind: 'wipedElsewhere' })),
    })),
  ],
];
