import { UNTOUCHED } from '../../../../../shared/records';
import { toIso } from '../../../../../shared/time';
import type { Entry } from '../../../../services/storage/entries';
import type { Records } from '../../../../services/storage/records';
import type { SyncMarks } from '../../../../services/storage/syncMarks';
import { asDelivered, isTombstone, withMarks } from '../../../../services/sync/marks';
import type { SavedBackupState } from '../../../../services/sync/savedBackupState';
import {
  AccountDeleted,
  SignInRequired,
  type SyncApi,
} from '../../../../services/sync/transport/syncApi';
import { UNKNOWN_FIELD } from './observer';
import type { Player } from './player';
import type { Foul } from './referee';
import { versionsIn } from './server';

/** Takes one rule out of a device, from the outside. */
export interface Sabotage {
  api?(api: SyncApi, player: Player): Partial<SyncApi>;
  records?(records: Records, player: Player): void;
  /** Added to each record that the plain client sends. */
  inPlainPushes?: object;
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
        updateDocument(name, name === 'backup' ? (current) => rewritten(update(current)) : update);
      records.erase = (request) => {
        const { backup } = request.documents;
        return erase({ ...request, documents: backup ? { backup: rewritten(backup) } : {} });
      };
    },
  };
}

/** Changes what sync itself saves. */
function rewriteEntries(rewrite: (entry: Entry) => Entry | []): Sabotage {
  return {
    records(records) {
      const write = records.write.bind(records);
      records.write = (entries, removedIds) => write(entries.flatMap(rewrite), removedIds);
    },
  };
}

const withoutMark = (mark: keyof SyncMarks, from = (_entry: Entry) => true) =>
  rewriteEntries((entry) => (from(entry) ? withMarks(entry, { [mark]: undefined }) : entry));

function rewritePages(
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

const IN_STEP = ['sync to the end', 'sign in'];
const RESTORING = [...IN_STEP, 'the server is copied', 'the copy is put back'];
const WIPING = ['delete all data', 'start a sync', 'park'];

/**
 * Each rule, what the simulation must report without it, how it is taken out, and the moves that
 * come more often so that it is missed sooner.
 */
export const SABOTAGES: [rule: string, foul: Foul, sabotage: Sabotage, favours?: string[]][] = [
  [
    'changes are merged by field',
    'a change was lost untold',
    {
      records(records) {
        const get = records.get.bind(records);
        records.get = (id) => {
          const entry = get(id);
          return entry && withMarks(entry, { edits: undefined });
        };
      },
    },
  ],
  [
    'a stale push is turned back',
    'devices disagree',
    {
      api: (api) => ({
        push: (changes, caller) =>
          api.push({ ...changes, since: changes.since && '9999-01-01T00:00:00.000Z' }, caller),
      }),
    },
    ['start a sync', 'a packet moves'],
  ],
  [
    'a change that loses is told',
    'a change was lost untold',
    withoutMark('lost', (entry) => !isTombstone(entry)),
  ],
  [
    'a change that loses to a deletion is told',
    'a change was lost untold',
    withoutMark('lost', isTombstone),
  ],
  [
    'a change says what its author had seen',
    'a notice is false',
    rewritePages(({ urges }) => ({
      urges: JSON.parse(
        JSON.stringify(urges, (key, value) => (key === 'seen' ? undefined : value))
      ),
    })),
    [...IN_STEP, 'edit'],
  ],
  [
    'a deletion says what its author had seen',
    'a notice is false',
    rewritePages(({ deletions = {} }) => ({
      deletions: Object.fromEntries(
        Object.entries(deletions).map(([id, { wipedAt }]) => [id, { wipedAt }])
      ),
    })),
    [...IN_STEP, 'edit', 'delete'],
  ],
  [
    'fields that a build does not know survive it',
    'a change was lost untold',
    rewritePages(({ urges }) => ({
      urges: urges.map((urge) => ({ ...Object(urge), [UNKNOWN_FIELD]: undefined })),
    })),
    [...IN_STEP, 'a newer app sets a field'],
  ],
  [
    'a field that a push leaves out keeps its value',
    'a change was lost untold',
    { inPlainPushes: { link: null, [UNKNOWN_FIELD]: null } },
    [...IN_STEP, 'edit', 'the plain client changes an urge', 'the plain client syncs'],
  ],
  [
    'records that are brought in outlive an old deletion',
    'a record was lost untold',
    {
      records(records, player) {
        const isRecord = ({ kind }: Entry) => kind !== 'settings';
        withoutMark('broughtBack', isRecord).records?.(records, player);
        const apply = records.apply.bind(records);
        records.apply = (rule) =>
          apply(() => {
            const made = rule();
            for (const { sync } of made as readonly Entry[]) delete sync?.broughtBack;
            return made;
          });
      },
    },
    ['sign in', 'delete all data', 'delete', 'open a copy from another device'],
  ],
  [
    'settings given up for a backup’s are told',
    'a change was lost untold',
    withoutMark('own', ({ kind }) => kind === 'settings'),
  ],
  [
    'unsent records older than a wipe are asked about',
    'something deleted came back',
    withoutMark('awaitsAnswer'),
  ],
  [
    'a wipe from an earlier sign-in is asked about',
    'a backup was wiped unasked',
    rewriteSavedState(({ wipes }) => ({
      wipes: wipes.map((wipe) => ({ ...wipe, needsConfirming: false })),
    })),
  ],
  [
    'a device can tell that its account is gone',
    'a notice is false',
    {
      api: (api) => ({
        pull: (...call) =>
          api.pull(...call).catch((error: unknown) => {
            throw error instanceof AccountDeleted ? new SignInRequired() : error;
          }),
      }),
    },
  ],
  [
    'a plain 401 never empties a device',
    'a record was lost untold',
    {
      api: (api, player) => ({
        pull: (...call) =>
          api.pull(...call).catch((error: unknown) => {
            throw error instanceof SignInRequired
              ? new AccountDeleted(toIso(player.app.clock.now()))
              : error;
          }),
      }),
    },
  ],
  [
    'a question that can erase data gives the true counts',
    'a notice is false',
    { api: (api) => ({ countRecords: (caller) => api.countRecords(caller).then(() => 0) }) },
    IN_STEP,
  ],
  [
    'an old copy is noticed by its checkpoint',
    'devices disagree',
    rewriteSavedState(() => ({ checkpoint: null })),
    ['sync to the end', 'the server is copied', 'the copy is put back'],
  ],
  [
    'a sign-in refills the backup',
    'devices disagree',
    rewriteSavedState(({ repair }) => ({ repair: repair === 'queue' ? 'pull' : repair })),
  ],
  [
    'forgotten deletions are sent again',
    'devices disagree',
    rewriteEntries((entry) => (isTombstone(entry) ? asDelivered(entry) : entry)),
    [...RESTORING, 'delete'],
  ],
  [
    'a forgotten wipe is sent again',
    'something deleted came back',
    {
      api: (api, player) => ({
        deleteAll: async (...call) =>
          player.saved.wipes.length > 0 ? api.deleteAll(...call) : undefined,
      }),
      ...rewriteSavedState(() => ({ justWiped: false })),
    },
    ['sign in', 'the server forgets a wipe at once'],
  ],
  [
    'the cursor is the server’s',
    'devices disagree',
    rewritePages(({ urges }, since) => ({
      urges: urges.filter((urge) => Object(urge).updatedAt > since),
    })),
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
    ['storage fills', 'storage will fail', 'crash', 'sync to the end'],
  ],
  [
    'a record that changed on its way up stays queued',
    'devices disagree',
    {
      api: (api, player) => ({
        async push(changes, caller) {
          const result = await api.push(changes, caller);
          const { records } = player.app;
          const sent = versionsIn(changes).flatMap(({ id }) => records.get(id) ?? []);
          await records.write(sent.map(asDelivered));
          return result;
        },
      }),
    },
    ['start a sync', 'a packet moves', 'edit'],
  ],
  [
    'an edit outranks its source',
    'devices disagree',
    {
      records(records, player) {
        const apply = records.apply.bind(records);
        records.apply = (rule) =>
          apply(() => {
            const made = rule();
            for (const { record } of made as readonly Entry[])
              record.updatedAt = toIso(player.app.clock.now());
            return made;
          });
      },
    },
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
    'something deleted came back',
    rewriteSavedState(() => ({ generation: 0 })),
    [...WIPING, 'a packet moves'],
  ],
  [
    'a wipe removes nothing newer than the tap',
    'a record was lost untold',
    {
      api: (api) => ({
        deleteAll: async (_, caller) => api.deleteAll(await api.serverNow(), caller),
      }),
    },
    ['delete all data', 'park'],
  ],
  [
    'a wipe also deletes by id',
    'something deleted came back',
    rewriteSavedState(({ wipes }) => ({
      wipes: wipes.map((wipe) => ({ ...wipe, recentIds: [] })),
    })),
    [...WIPING, 'a packet is lost'],
  ],
  [
    'a queued wipe outlives a sign-out or account change',
    'something deleted came back',
    rewriteSavedState(({ wipes, account }) => ({
      wipes: wipes.filter(({ userId }) => userId === account?.userId),
    })),
    ['delete all data', 'sign out'],
  ],
  ['a new wipe resets older settings', 'devices disagree', rewritePages(() => ({ wipedAt: null }))],
];
