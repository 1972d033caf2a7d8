import { aDecidedUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { daysOfMonth, inWeeks } from '../categories/calendar';
import { decidedIn } from './months';

test('in Toronto, an urge let go at 20:25 on 31 January counts in January', () => {
  inTimeZone('America/Toronto', () => {
    const decided = ['2027-02-01T01:25Z', '2027-02-01T05:00Z'].map((time) =>
      aDecidedUrge('kept', Date.parse(time))
    );
    expect(decidedIn(decided, '2027-01')).toEqual([decided[0]]);
    expect(decidedIn(decided, '2027-02')).toEqual([decided[1]]);
  });
});

test('a month whose first midnight was skipped by a clock change does not run into the next', () => {
  inTimeZone('America/Asuncion', () => {
    const decided = [aDecidedUrge('kept', new Date(2023, 10, 1, 0, 30).getTime())];
    expect(decidedIn(decided, '2023-10')).toEqual([]);
    expect(decidedIn(decided, '2023-11')).toEqual(decided);
  });
});

test('the calendar marks local days, across a clock change', () => {
  inTimeZone('Europe/Berlin', () => {
    const local = (day, hour = 12) => new Date(2027, 2, day, hour, 30).getTime();
    const days = daysOfMonth({
      month: new Date(2027, 2, 1).getTime(),
      decided: [aDecidedUrge('kept', local(27)), aDecidedUrge('bought', local(29, 0))],
      cleanSince: local(26),
      now: local(30),
    });
    const numbers = (has) => days.filter(has).map((day) => day.dayOfMonth);
    expect(numbers((day) => day.isClean)).toEqual([26, 27, 28, 30]);
    expect(numbers((day) => day.letGo)).toEqual([27]);
    expect(numbers((day) => day.bought)).toEqual([29]);
    expect(numbers((day) => day.isToday)).toEqual([30]);
    expect(inWeeks(days, 1)[0][0].dayOfMonth).toBe(1);
    expect(inWeeks(days, 0)[0].map((day) => day?.dayOfMonth)).toEqual([
      undefined,
      1,
      2,
      3,
      4,
      5,
      6,
    ]);
  });
});
