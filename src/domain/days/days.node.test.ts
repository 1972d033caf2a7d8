import fc from 'fast-check';

import { aCategory, aDecidedUrge, anUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { previewPurchase } from '../categories/purchasePreview';
import { standingOf, streakAt } from '../categories/streaks';
import { EMPTY_URGE_INDEX, updateUrgeIndex, urgesInCategories } from '../history/urgeIndex';
import { Refusal } from '../refusal';
import { correct } from '../urges/corrections';
import { decidedAtFor, markBought, recordPurchase } from '../urges/purchases';
import { pickedDayIn } from './dayFields';
import { dayOf, firstMomentOf, isDay, momentOf, shiftDay } from './days';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const YEAR_START = Date.parse('2027-01-01T00:00Z');

test.each([
  ['2027-03-15T00:30-04:00', '2027-03-14T23:59:59.999-04:00'],
  ['2027-11-07T23:30-05:00', '2027-11-06T23:59:59.999-04:00'],
])('in New York at %s, a purchase yesterday is at %s', (time, expected) => {
  const now = Date.parse(time);
  const boughtAt = inTimeZone('America/New_York', () =>
    decidedAtFor(undefined, 'bought', { day: shiftDay(dayOf(now), -1), timeOfDay: null }, now)
  );
  expect(boughtAt).toBe(Date.parse(expected));
});

test('a start is its day’s first moment, also on a day with no midnight', () => {
  const picked = { day: '2027-09-05', timeOfDay: null };
  const start = inTimeZone('America/Santiago', () =>
    momentOf(picked, firstMomentOf, Date.parse('2027-10-01'))
  );
  expect(start).toBe(Date.parse('2027-09-05T01:00-03:00'));
});

test.each([
  ['', null],
  ['18:30', 1110],
  [' 18.30 ', 1110],
  ['1830', 1110],
  ['930', 570],
  ['18h30', 1110],
  ['18', 1080],
  ['6pm', 1080],
  ['6:30\u202fPM', 1110],
  ['12:05 a.m.', 5],
  ['12 pm', 720],
  ['24:00', undefined],
  ['18:60', undefined],
  ['18:3', undefined],
  ['13 pm', undefined],
  ['noonish', undefined],
])('the time %j is read as %j minutes', (timeOfDay, minutes) => {
  expect(pickedDayIn({ day: '2027-01-01', timeOfDay })?.timeOfDay).toBe(minutes);
});

test('only a real date is a day', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', 'today', ''].filter(isDay)).toEqual([
    '2028-02-29',
  ]);
});

/** A moment within a day of each of the zone's clock changes in 2027, and an ordinary one. */
function landmarks() {
  const offsetOn = (day) => new Date(YEAR_START + day * DAY).getTimezoneOffset();
  const changes = Array.from({ length: 365 }, (_, day) => day).filter(
    (day) => offsetOn(day) !== offsetOn(day + 1)
  );
  return [40, ...changes].map((day) => YEAR_START + day * DAY);
}

const ago = (mostDays) => fc.nat(mostDays * 48).map((halfHours) => (halfHours * HOUR) / 2);

const scenes = (times) =>
  fc.record({
    landmark: fc.constantFrom(...times),
    after: ago(3),
    started: ago(12),
    best: fc.nat(6),
    purchases: fc.array(ago(14), { maxLength: 3 }),
    was: fc.constantFrom('neverParked', 'waiting', 'kept', 'bought'),
    parked: ago(6),
    daysAgo: fc.nat(4),
    timeOfDay: fc.option(fc.nat(24 * 60 - 1), { freq: 2 }),
  });

const RULES = {
  neverParked: (urge, time, now) => recordPurchase(urge, time, now),
  waiting: markBought,
  kept: (urge, decidedAt, now) => correct(urge, { status: 'bought', decidedAt }, now),
  bought: (urge, decidedAt, now) => correct(urge, { decidedAt }, now),
};

test('in every time zone and across its clock changes, the preview is what Save does', () => {
  const effects = new Set();
  Intl.supportedValuesOf('timeZone').forEach((timeZone, seed) => {
    const calendar = new Intl.DateTimeFormat('sv', { timeZone });
    inTimeZone(timeZone, () => {
      const property = fc.property(scenes(landmarks()), (scene) => {
        const { was, timeOfDay } = scene;
        const now = scene.landmark + scene.after;
        const start = aCategory('Coffee', now - scene.started, { bestStreakDays: scene.best });
        const categoryId = start.id;
        const decision = (was === 'kept' || was === 'bought') && {
          status: was,
          decidedAt: new Date(now - scene.parked / 2 + 1).toISOString(),
        };
        const subject = anUrge(now - scene.parked, { categoryId, ...decision });
        const urge = was === 'neverParked' ? undefined : subject;
        const others = scene.purchases.map((since) =>
          aDecidedUrge('bought', now - since, { categoryId })
        );
        const timesWith = (added) =>
          urgesInCategories(updateUrgeIndex(EMPTY_URGE_INDEX, { removed: [], added }), [categoryId])
            .purchaseTimes;
        // Counted on a calendar that knows nothing of the device's zone.
        const day = new Date(Date.parse(calendar.format(now)) - scene.daysAgo * DAY)
          .toISOString()
          .slice(0, 10);
        expect(shiftDay(dayOf(now), -scene.daysAgo)).toBe(day);

        let boughtAt;
        try {
          boughtAt = decidedAtFor(urge, 'bought', { day, timeOfDay }, now);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
          const isTooEarly = urge && day < calendar.format(Date.parse(urge.parkedAt));
          expect(error.reason).toBe(
            isTooEarly ? 'boughtBeforeParked' : timeOfDay !== null && 'inFuture'
          );
          return;
        }
        const purchaseTimes = timesWith(urge ? [...others, urge] : others);
        const preview = previewPurchase({ start, purchaseTimes }, boughtAt, now, urge);
        const saved = RULES[was](subject, boughtAt, now);
        effects.add(preview.effect);

        expect(streakAt(standingOf(start, timesWith([...others, saved])), now)).toEqual(
          preview.after
        );
        if (timeOfDay !== null) return;
        const savedAt = Date.parse(saved.decidedAt);
        expect(calendar.format(savedAt)).toBe(day);
        if (was === 'bought' && calendar.format(Date.parse(subject.decidedAt)) === day) {
          expect(saved.decidedAt).toBe(subject.decidedAt);
        } else if (scene.daysAgo === 0) expect(savedAt).toBe(now);
        else expect(calendar.format(savedAt + 1)).not.toBe(day);
      });
      fc.assert(property, { seed, numRuns: 12 });
    });
  });
  expect(effects).toEqual(new Set(['movesRun', 'inEarlierRun', 'beforeStart']));
});
