import fc from 'fast-check';

import { anUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { reminderChanges, remindersFor, weeklyTimes } from './reminders';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const endingAt = (time, changes = {}) => anUrge(new Date(time).getTime() - 72 * HOUR, changes);

function silences(ends, now = new Date(ends[0]).getTime() - HOUR) {
  const waiting = ends.map((end) => endingAt(end));
  return remindersFor({ waiting, hasWeekly: false, now }).map(({ isSilent }) => isSilent);
}

describe('sound', () => {
  test('six urges parked at 01:47 are all silent', () => {
    const ends = [0, 5, 10, 20, 30, 50].map((second) => new Date(2027, 0, 4, 1, 47, second));
    expect(silences(ends)).toEqual(Array(6).fill(true));
  });

  test.each([
    ['21:59:59', false],
    ['22:00:00', true],
    ['07:59:59', true],
    ['08:00:00', false],
  ])('at %s, silent is %s', (time, isSilent) => {
    expect(silences([`2027-01-04T${time}`])).toEqual([isSilent]);
  });

  test('of several within a minute only the first sounds, also once it has come', () => {
    const ends = ['12:00:00', '12:00:00', '12:00:59', '12:01:59'].map((at) => `2027-01-04T${at}`);
    expect(silences(ends)).toEqual([false, true, true, false]);
    expect(silences(ends, Date.parse('2027-01-04T12:00:30'))).toEqual([true, false]);
  });

  test('the night is the one at the end time, after the clocks have changed', () => {
    inTimeZone('Europe/Berlin', () => {
      const parkedAt = (time) => Date.parse(time) + 72 * HOUR;
      expect(silences([parkedAt('2027-03-26T21:30')])).toEqual([true]);
      expect(silences([parkedAt('2027-03-26T07:30')])).toEqual([false]);
      expect(silences([parkedAt('2027-10-29T08:30')])).toEqual([true]);
    });
  });
});

describe('the weekly reminder', () => {
  const now = Date.parse('2027-01-06T12:00');
  const waiting = [now - DAY, now + DAY, now + 5 * DAY].map((end) => endingAt(end));
  const counts = (needs) =>
    remindersFor({ now, ...needs }).flatMap(({ subject }) => subject.readyCount ?? []);

  test('counts the urges that will be ready on each Sunday, and skips one with none', () => {
    expect(counts({ waiting, hasWeekly: true })).toEqual([2, 3, 3, 3]);
    expect(counts({ waiting: waiting.slice(2), hasWeekly: true })).toEqual([1, 1, 1]);
    expect(counts({ waiting, hasWeekly: false })).toEqual([]);
  });

  test.each(['Europe/Berlin', 'America/Nuuk', 'Australia/Lord_Howe'])(
    'in %s it is always on the next four Sundays at 18:00',
    (zone) => {
      const times = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
      const property = fc.property(times, (from) => {
        const found = weeklyTimes(from).map((time) => new Date(time));
        expect(found.map((at) => [at.getDay(), at.getHours(), at.getMinutes()])).toEqual(
          Array(4).fill([0, 18, 0])
        );
        expect(found[0] - from).toBeGreaterThan(0);
        expect(found[0] - from).toBeLessThanOrEqual(7 * DAY + HOUR);
      });
      inTimeZone(zone, () => fc.assert(property, { seed: 17 }));
    }
  );

  test('a shown one goes once fewer are ready than it says', () => {
    const [first] = remindersFor({ waiting: waiting.slice(0, 1), hasWeekly: true, now });
    const held = { scheduled: [], shown: [first], areTrusted: true };
    const dismissed = (left) =>
      reminderChanges(held, { waiting: left, hasWeekly: true, now: first.at + HOUR }).dismiss;
    expect(dismissed(waiting.slice(0, 1))).toEqual([]);
    expect(dismissed([])).toEqual([first.id]);
  });

  test('with it there are never more than the 64 that iOS keeps', () => {
    const many = Array.from({ length: 100 }, (_, index) => endingAt(now + (index - 5) * 1_000));
    expect(remindersFor({ waiting: many, hasWeekly: true, now })).toHaveLength(64);
  });
});
