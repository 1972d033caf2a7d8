import { toIso } from '../../../../../../shared/time';
import { idOf, type Entry } from '../../../../../services/storage/entries';
import { isTombstone, withMarks } from '../../../../../services/sync/marks';
import { UNKNOWN_FIELD } from '../histories';
import { IN_STEP, rewritePages, withoutMark, type RuleTakenOut } from './rewrites';

const withoutInEdits = (part: string) =>
  rewritePages(({ urges, settings }) =>
    JSON.parse(
      JSON.stringify({ urges, settings }, (key, value) => (key === part ? undefined : value))
    )
  );

export const MERGING_RULES: RuleTakenOut[] = [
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
    'a device that wins a conflict tells of it',
    'a change was replaced untold',
    withoutMark('lost', (entry) => entry.queued && !isTombstone(entry)),
  ],
  [
    'a device whose deletion takes a change tells of it',
    'a change was replaced untold',
    withoutMark('lost', (entry) => entry.queued && isTombstone(entry)),
    ['edit', 'delete'],
  ],
  [
    'an edit stands for all who made the same change',
    'a change was replaced untold',
    withoutInEdits('also'),
    [...IN_STEP, 'change the theme', 'decide', 'undo'],
  ],
  [
    'a change says what its author had seen',
    'a notice is false',
    withoutInEdits('seen'),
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
    'a saved copy says what it has seen',
    'a notice is false',
    {
      records(records) {
        const apply = records.apply.bind(records);
        records.apply = (rule) =>
          apply(() => {
            const made = rule();
            for (const entry of made as readonly Entry[])
              if (!records.get(idOf(entry)) && !entry.sync?.own) delete entry.sync?.edits;
            return made;
          });
      },
    },
    ['edit', 'open a copy from another device'],
  ],
];
