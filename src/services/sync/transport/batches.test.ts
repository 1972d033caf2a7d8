import {
  anUrge,
  aCategory,
  someSettings,
  someUrges,
} from '../../../../backend/__fixtures__/records';
import { MAX_PUSH_BYTES, NOTE_LIMIT } from '../../../../shared/limits';
import type { Urge } from '../../../../shared/records';
import type { Entry } from '../../storage/entries';
import { batchFrom, changesIn, FIRST_BATCH_BYTES, inSendingOrder, nextBatchBytes } from './batches';

const entryOf = (record: Urge): Entry => ({ kind: 'urge', record, queued: true });

test('a batch holds at most 1,000 records, with settings and categories in the first', () => {
  const [category, settings] = [aCategory(), someSettings()];
  const entries = inSendingOrder([
    ...someUrges(1_500).map(entryOf),
    { kind: 'category', record: category, queued: true },
    { kind: 'settings', record: settings, queued: true },
  ]);
  const batches = [0, 1_000].map((start) => batchFrom(entries, start, MAX_PUSH_BYTES));
  expect(batches.map(({ length }) => length)).toEqual([1_000, 502]);
  expect(changesIn(batches[0]!)).toMatchObject({ categories: [category], settings });
});

test.each([
  ['family emoji', '👨‍👩‍👧‍👦'.repeat(NOTE_LIMIT.characters)],
  ['control characters', '\u0001'.repeat(NOTE_LIMIT.characters)],
])('notes full of %s are sent in parts well under the server’s limit', (_name, note) => {
  const entries = Array.from({ length: 1_000 }, () => entryOf(anUrge({ note })));
  const batch = batchFrom(entries, 0, nextBatchBytes(FIRST_BATCH_BYTES, 0));
  expect(Buffer.byteLength(JSON.stringify(changesIn(batch)))).toBeLessThan(MAX_PUSH_BYTES / 3);
  expect(batchFrom(entries, 0, 1)).toEqual(entries.slice(0, 1));
});
