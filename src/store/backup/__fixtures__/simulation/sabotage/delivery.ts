import { UNTOUCHED } from '../../../../../../shared/records';
import { asDelivered, isTombstone } from '../../../../../services/sync/marks';
import { versionsIn } from '../server';
import {
  IN_STEP,
  rewriteEntries,
  rewritePages,
  rewriteSavedState,
  type RuleTakenOut,
} from './rewrites';

const RESTORING = [...IN_STEP, 'the server is copied', 'the copy is put back'];

export const DELIVERY_RULES: RuleTakenOut[] = [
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
    rewriteEntries((entry) => (isTombstone(entry) ? asDelivered(entry, UNTOUCHED) : entry)),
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
          await records.write(sent.map((entry) => asDelivered(entry, result.serverNow!)));
          return result;
        },
      }),
    },
    ['start a sync', 'a packet moves', 'edit'],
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
    'a checkpoint that is too old to check starts a repair',
    'devices disagree',
    rewritePages(() => ({ mayHaveForgotten: false })),
    ['a snapshot is put back, and written to at length'],
  ],
];
