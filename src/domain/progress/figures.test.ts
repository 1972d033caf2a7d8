import fc from 'fast-check';

import { aCategory, aDecidedUrge, anUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { groupCategories } from '../categories/categories';
import { yearsWithDecisions } from '../history/months';
import { withMonthHeadings } from '../history/rows';
import { EMPTY_URGE_INDEX, updateUrgeIndex } from '../history/urgeIndex';
import { bestStreakAt, standingsOf } from './bestStreak';
import { keptByCategory } from './keptByCategory';
import { keptInYear } from './keptByMonth';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const NOW = Date.parse('2027-06-01T00:00Z');
const CURRENCIES = ['USD', 'EUR', 'HUF'] as const;
const ZONES = ['UTC', 'America/St_Johns', 'America/Asuncion', 'Europe/Berlin', 'Pacific/Auckland'];

// Two devices each made "Coffee", and a third category has been deleted.
const stored = [
  aCategory('Coffee', Date.UTC(2023, 0)),
  aCategory('coffee', Date.UTC(2024, 0)),
  aCategory('Books', Date.UTC(2025, 5), { bestStreakDays: 400 }),
];
const categories = groupCategories(stored);
const categoryIds = [...stored.map(({ id }) => id), 'deleted', null];

/** Within hours of a month's edge, where a wrong zone shows. */
const aTime = fc
  .tuple(fc.integer({ min: 0, max: 51 }), fc.integer({ min: -28, max: 28 }))
  .map(([month, halfHours]) => Date.UTC(2023, month) + (halfHours * HOUR) / 2);

const anyUrge = fc
  .record({
    status: fc.constantFrom('kept', 'kept', 'bought', 'cooling'),
    time: aTime,
    priceMinor: fc.oneof(fc.constant(500), fc.integer({ min: 1, max: 1e7 })),
    currency: fc.constantFrom(...CURRENCIES),
    categoryId: fc.constantFrom(...categoryIds),
  })
  .map(({ status, time, ...details }) =>
    status === 'cooling' ? anUrge(time, details) : aDecidedUrge(status, time, details)
  );

const sum = (urges) => urges.reduce((total, urge) => total + urge.priceMinor, 0);
const nameOf = (urge) => stored.find(({ id }) => id === urge.categoryId)?.name.toLowerCase();

function longestRun(urges, { name, cleanSince, bestStreakDays }) {
  const start = Date.parse(cleanSince);
  const purchases = urges
    .filter((urge) => urge.status === 'bought' && nameOf(urge) === name.toLowerCase())
    .map((urge) => Date.parse(urge.decidedAt))
    .filter((time) => time >= start)
    .sort((left, right) => left - right);
  const runs = [...purchases, NOW].map((end, index) => end - (purchases[index - 1] ?? start));
  return Math.max(bestStreakDays, Math.floor(Math.max(...runs) / DAY));
}

function expectRecount(index, urges, zone) {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone: zone });
  const decided = urges
    .filter((urge) => urge.decidedAt)
    .map((urge) => ({ ...urge, day: calendar.format(new Date(urge.decidedAt)) }));
  const kept = decided.filter((urge) => urge.status === 'kept');
  const during = (list, period) => list.filter(({ day }) => day.startsWith(period));
  const years = [...new Set(decided.map(({ day }) => Number(day.slice(0, 4))))].sort();
  const headings = withMonthHeadings(index.decided, index.decided).filter((row) => row.month);

  expect([index.tally.beaten, index.decided.length]).toEqual([kept.length, decided.length]);
  expect(yearsWithDecisions(index.decided)).toEqual(years);
  expect(headings.map(({ month }) => month)).toEqual(
    [...new Set(decided.map(({ day }) => day.slice(0, 7)))].sort()
  );

  for (const currency of CURRENCIES) {
    const own = kept.filter((urge) => urge.currency === currency);
    expect(index.tally.kept[currency] ?? 0).toBe(sum(own));
    expect(headings.map((row) => row.kept[currency] ?? 0)).toEqual(
      headings.map(({ month }) => sum(during(own, month)))
    );

    const [biggest] = [...own].sort(
      (left, right) => right.priceMinor - left.priceMinor || (left.id < right.id ? 1 : -1)
    );
    expect(index.biggestKept[currency]?.id).toBe(biggest?.id);

    for (const year of years) {
      const months = Array.from({ length: 12 }, (_, at) => {
        const month = `${year}-${String(at + 1).padStart(2, '0')}`;
        return {
          month,
          kept: { currency, minor: sum(during(own, month)) },
          letGo: during(kept, month).length,
          decided: during(decided, month).length,
        };
      });
      const most = [...months].sort((left, right) => left.kept.minor - right.kept.minor).at(-1);
      expect(keptInYear(index.decided, year, currency)).toEqual({
        kept: { currency, minor: sum(during(own, String(year))) },
        months,
        most: most.kept.minor > 0 ? most : undefined,
      });
    }

    const shares = ['coffee', 'books', undefined]
      .map((name) => [name, sum(own.filter((urge) => nameOf(urge) === name))])
      .filter(([, minor]) => minor > 0)
      .sort((left, right) => right[1] - left[1]);
    expect(
      keptByCategory(index, categories, currency).map(({ category, kept: { minor }, share }) => [
        category?.name.toLowerCase(),
        minor,
        share,
      ])
    ).toEqual(shares.map(([name, minor]) => [name, minor, minor / sum(own)]));
  }

  const runs = categories.map((category) => longestRun(urges, category));
  expect(bestStreakAt(standingsOf(index, categories), NOW)).toEqual({
    days: Math.max(...runs),
    category: categories[runs.indexOf(Math.max(...runs))],
  });
}

test.each(ZONES)('in %s, every figure equals a plain recount as urges come and go', (zone) => {
  const aChange = fc.record({
    added: fc.array(anyUrge, { maxLength: 20 }),
    dropEvery: fc.integer({ min: 1, max: 6 }),
  });
  const property = fc.property(fc.array(aChange, { minLength: 1, maxLength: 4 }), (changes) => {
    let index = EMPTY_URGE_INDEX;
    let urges = [];
    for (const { added, dropEvery } of changes) {
      const removed = urges.filter((_, at) => at % dropEvery === 0);
      urges = [...urges.filter((urge) => !removed.includes(urge)), ...added];
      index = updateUrgeIndex(index, { removed, added });
      expectRecount(index, urges, zone);
    }
  });
  inTimeZone(zone, () => fc.assert(property, { seed: 17, numRuns: 20 }));
});
