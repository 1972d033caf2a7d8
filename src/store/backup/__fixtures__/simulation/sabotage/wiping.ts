import { UNTOUCHED } from '../../../../../../shared/records';
import { toIso } from '../../../../../../shared/time';
import { withMarks } from '../../../../../services/sync/marks';
import { withoutNotice } from '../../../../../services/sync/notices';
import { AccountDeleted, SignInRequired } from '../../../../../services/sync/transport/syncApi';
import {
  IN_STEP,
  rewriteEntries,
  rewritePages,
  rewriteSavedState,
  withoutMark,
  type RuleTakenOut,
} from './rewrites';

const WIPING = ['delete all data', 'start a sync', 'park'];

export const WIPING_RULES: RuleTakenOut[] = [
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
    ['delete the account'],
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
  [
    'a new wipe resets older settings',
    'devices disagree',
    rewritePages(() => ({ wipedAt: null })),
    ['change the theme', 'delete all data'],
  ],
  [
    'a change that is backed up after a wipe’s tap is told',
    'a change was lost untold',
    rewriteEntries((entry) => {
      const own = Object.fromEntries(
        Object.keys(entry.sync?.own ?? {}).map((group) => [group, UNTOUCHED])
      );
      return entry.queued ? entry : withMarks(entry, { own });
    }),
    [...IN_STEP, 'edit', 'delete all data', 'the network goes or returns'],
  ],
  [
    'a device is told what its wipe spared',
    'something deleted came back',
    rewriteSavedState(({ notices }) => ({ notices: withoutNotice(notices, 'sparedByWipe') })),
    ['a wipe meets a slow answer', 'sign in'],
  ],
];
