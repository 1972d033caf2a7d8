import { attentionNeeded } from '../../../prompts';
import { IN_STEP, rewritePages, rewriteSavedState, type RuleTakenOut } from './rewrites';

export const TELLING_RULES: RuleTakenOut[] = [
  [
    'a question that can erase data gives the true counts',
    'a notice is false',
    { api: (api) => ({ countRecords: (caller) => api.countRecords(caller).then(() => 0) }) },
    IN_STEP,
  ],
  [
    'an empty backup replaces nothing',
    'a notice is false',
    { screens: { offersToReplace: () => true } },
    IN_STEP,
  ],
  [
    'Home says that a restore has not finished',
    'a notice is missing',
    {
      screens: {
        attentionNeeded: (state, now) => attentionNeeded({ ...state, isRestoring: false }, now),
      },
    },
    ['sign in', 'delete the account', 'a sync fails, and the user looks at Home'],
  ],
  [
    'Home says that changes have waited over a day',
    'a notice is missing',
    {
      screens: {
        attentionNeeded: (state, now) => attentionNeeded({ ...state, waitingSince: null }, now),
      },
    },
  ],
  [
    'devices are told of a restored server',
    'a notice is missing',
    rewritePages(() => ({ restoredAt: undefined })),
  ],
  [
    'a device that joins is told the date of the backup',
    'a notice is missing',
    rewritePages(() => ({ changedAt: undefined })),
    ['sign in', 'time passes'],
  ],
  [
    'devices are told of an old app',
    'a notice is missing',
    rewritePages(() => ({ plainPushAt: undefined })),
  ],
  [
    'a lost change outlives a change of account',
    'a notice is missing',
    rewriteSavedState(() => ({ lostEarlier: [] })),
    [...IN_STEP, 'edit', 'delete', 'delete the account'],
  ],
];
