import { aCategory, aDecidedUrge, anUrge } from '../../src/__fixtures__/records';
import { untouchedSettings } from '../../src/domain/settings';
import { MAX_UNKNOWN_FIELD_BYTES } from '../limits';
import { nextUpdatedAt, supersedes, withFieldsLeftOut } from './merge';
import {
  categoryNameSchema,
  categorySchema,
  noteSchema,
  settingsSchema,
  timeSchema,
  urgeNameSchema,
  urgeSchema,
} from './schemas';

const FAMILY = '👨‍👩‍👧‍👦';
const NOW = Date.parse('2027-01-01T12:00:00Z');

describe('text limits', () => {
  test('29 letters and a family emoji are a whole category name, and one more is too long', () => {
    const name = 'a'.repeat(29) + FAMILY;
    expect(categorySchema.parse(aCategory(name, NOW)).name).toBe(name);
    expect(categoryNameSchema.safeParse(`a${name}`).error?.issues[0].message).toBe('tooLong');
  });

  test('a note of 280 of the longest emoji fits', () => {
    expect(noteSchema.safeParse('🧑🏻‍❤️‍💋‍🧑🏿'.repeat(280)).success).toBe(true);
    expect(noteSchema.safeParse('a'.repeat(281)).success).toBe(false);
  });

  test('one letter under a pile of accents is stopped by its size', () => {
    expect(urgeNameSchema.safeParse(`e${'\u0301'.repeat(2_000)}`).success).toBe(false);
  });

  test('names are trimmed, and a blank one is missing', () => {
    expect(urgeNameSchema.parse('\u00a0 Lamp \n')).toBe('Lamp');
    expect(urgeNameSchema.safeParse('   ').error?.issues[0].message).toBe('required');
  });
});

test('times are brought to one spelling', () => {
  expect(timeSchema.parse('2027-01-01T13:00:00+01:00')).toBe('2027-01-01T12:00:00.000Z');
  expect(timeSchema.safeParse('2027-02-30T00:00:00Z').success).toBe(false);
});

test.each([
  { priceMinor: 0 },
  { priceMinor: 10.5 },
  { priceMinor: 1_000_000_001 },
  { currency: 'HUF', priceMinor: 10_000_001 },
  { coolHours: 20 },
  { endsAt: '2027-01-02T12:00:00.000Z' },
  { status: 'kept' },
])('an urge with %j is refused', (changes) => {
  expect(urgeSchema.safeParse(anUrge(NOW)).success).toBe(true);
  expect(urgeSchema.safeParse({ ...anUrge(NOW), ...changes }).success).toBe(false);
});

describe('the merge rule', () => {
  const older = { updatedAt: '2027-01-01T00:00:00.000Z' };
  const newer = { updatedAt: '2027-01-02T00:00:00.000Z' };

  test('the newer copy wins, and a tie changes nothing', () => {
    expect([supersedes(newer, older), supersedes(older, newer), supersedes(older, older)]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('a deletion wins however old it is', () => {
    expect(supersedes({ ...older, deleted: true }, newer)).toBe(true);
    expect(supersedes(newer, { ...older, deleted: true })).toBe(false);
  });

  test('an edit outranks its original on a clock that is behind', () => {
    expect(nextUpdatedAt(newer, NOW)).toBe('2027-01-02T00:00:00.001Z');
  });
});

describe('fields that this build does not know', () => {
  const settings = untouchedSettings('EUR');

  test('survive in every record', () => {
    const later = { mood: { tags: ['calm'] }, shelf: null };
    expect(urgeSchema.parse({ ...anUrge(NOW), ...later })).toMatchObject(later);
    expect(categorySchema.parse({ ...aCategory('Tea', NOW), ...later })).toMatchObject(later);
    expect(settingsSchema.parse({ ...settings, ...later })).toMatchObject(later);
  });

  test('are refused past their cap, however they are nested', () => {
    const fits = (extra: unknown) => urgeSchema.safeParse({ ...anUrge(NOW), extra }).success;
    const room = MAX_UNKNOWN_FIELD_BYTES - '{"extra":""}'.length;
    expect([fits('a'.repeat(room)), fits('a'.repeat(room + 1))]).toEqual([true, false]);
    expect(fits(JSON.parse('['.repeat(100_000) + ']'.repeat(100_000)))).toBe(false);
  });

  test('never include Pro', () => {
    expect(settingsSchema.parse({ ...settings, proUnlocked: true })).toEqual(settings);
  });

  test('keep their value when a push leaves them out, unless they told of another decision', () => {
    const pushed = aDecidedUrge('kept', NOW);
    const held = { ...pushed, shelf: 3, decisionEnteredAt: pushed.updatedAt };
    const { decisionEnteredAt: _unknownTo, ...fromOlderApp } = pushed;
    expect(withFieldsLeftOut(fromOlderApp, held)).toEqual(held);
    const undone = { ...fromOlderApp, status: 'ready', decidedAt: null } as const;
    expect(withFieldsLeftOut<object>(undone, held)).toEqual({ ...undone, shelf: 3 });
  });
});
