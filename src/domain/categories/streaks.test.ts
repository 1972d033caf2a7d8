import fc from 'fast-check';

import { toIso } from '../../../shared/time';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { readDays } from './readDays';
import { milestonesAt, standingOf, streakAt } from './streaks';

const DAY = 86_400_000;
const at = Date.parse;

const streakOf = (cleanSince: number, purchases: number[], now: number, bestStreakDays = 0) =>
  streakAt(standingOf({ cleanSince: toIso(cleanSince), bestStreakDays }, purchases), now);

test('a purchase at 23:50 is 0 days at 00:10, and 1 day at 23:50 the next day', () => {
  const days = (now: string) =>
    streakOf(at('2027-01-01T00:00Z'), [at('2027-01-05T23:50Z')], at(now)).days;
  expect([days('2027-01-06T00:10Z'), days('2027-01-06T23:49Z'), days('2027-01-06T23:50Z')]).toEqual(
    [0, 0, 1]
  );
});

test.each(['Europe/Berlin', 'America/New_York'])(
  'a week across the clock change is 7 days in %s',
  (zone) => {
    const streak = inTimeZone(zone, () =>
      streakOf(at('2027-10-25T11:00Z'), [], at('2027-11-01T11:30Z'))
    );
    expect(streak).toMatchObject({ days: 7, hours: 0, bestDays: 7 });
  }
);

test('a purchase recorded three days back leaves 3 days and a best of 10', () => {
  const now = at('2027-01-14T12:00Z');
  expect(streakOf(at('2027-01-01T12:00Z'), [now - 3 * DAY], now)).toMatchObject({
    days: 3,
    bestDays: 10,
  });
});

test('a purchase before the start changes nothing', () => {
  expect(streakOf(10 * DAY, [9 * DAY], 15 * DAY)).toMatchObject({ days: 5, bestDays: 5 });
});

test('a clock set before the start gives 0, never less', () => {
  expect(streakOf(10 * DAY, [], 2 * DAY)).toMatchObject({ days: 0, hours: 0, bestDays: 0 });
});

test.each([
  'UTC',
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s the worked-out streak equals the rule applied one purchase at a time', (zone) => {
  const start = at('2027-03-01T00:00Z');
  // Gaps near whole days are where an hour's clock change would show.
  const gap = fc
    .tuple(fc.nat(90), fc.integer({ min: -4_000_000, max: 4_000_000 }))
    .map(([days, ms]) => Math.max(0, days * DAY + ms));
  const property = fc.property(
    fc.array(gap, { maxLength: 12 }),
    gap,
    fc.nat(60),
    (gaps, lastGap, storedBest) => {
      let cleanSince = start;
      let best = storedBest;
      const purchases = gaps.map((waited) => {
        best = Math.max(best, Math.floor(waited / DAY));
        return (cleanSince += waited);
      });
      const days = Math.floor(lastGap / DAY);
      expect(streakOf(start, purchases, cleanSince + lastGap, storedBest)).toMatchObject({
        days,
        bestDays: Math.max(best, days),
      });
    }
  );
  inTimeZone(zone, () => fc.assert(property, { seed: 3, numRuns: 300 }));
});

test.each([
  [0, 0, 1],
  [7, 7, 14],
  [364, 180, 365],
  [365, 365, 730],
  [800, 730, 1095],
])('at %i days the latest milestone is %i and the next is %i', (days, latest, next) => {
  expect(milestonesAt(days)).toEqual({ latest, next });
});

test.each([
  ['', 0],
  [' 115 ', 115],
  ['1,200', 1200],
  ['3 days', 3],
  ['days', null],
  ['1.5', null],
  ['-1', null],
  ['15001', null],
])('%j days is read as %j', (typed, days) => {
  expect(readDays(typed)).toBe(days);
});
