import { aDecidedUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { daysOfMonth, inWeeks } from '../categories/calendar';
import { keptByMonth } from './months';

test('in Toronto, 20.00 let go at 20:25 on 31 January counts in January', () => {
  inTimeZone('America/Toronto', () => {
    const decided = [
      aDecidedUrge('kept', Date.parse('2027-02-01T01:25Z'), { priceMinor: 2000 }),
      aDecidedUrge('bought', Date.parse('2027-02-10T12:00Z')),
      aDecidedUrge('kept', Date.parse('2027-03-10T12:00Z'), { priceMinor: 500, currency: 'EUR' }),
    ];
    expect(keptByMonth(decided, 12)).toEqual([
      { month: Date.parse('2027-03-01T05:00Z'), kept: { EUR: 500 } },
      { month: Date.parse('2027-01-01T05:00Z'), kept: { USD: 2000 } },
    ]);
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
