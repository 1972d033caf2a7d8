import { aDecidedUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { weeksOf } from '../days/monthDays';
import { factsOf } from './calendar';

test('the calendar marks local days, across a clock change', () => {
  inTimeZone('Europe/Berlin', () => {
    const local = (day, hour = 12) => new Date(2027, 2, day, hour, 30).getTime();
    const decided = [aDecidedUrge('kept', local(27)), aDecidedUrge('bought', local(29, 0))];
    const daysWith = (fact) =>
      [25, 26, 27, 28, 29, 30, 31].filter(
        (day) => factsOf(`2027-03-${day}`, decided, '2027-03-26', '2027-03-30')[fact]
      );
    expect(daysWith('isClean')).toEqual([26, 27, 28, 30]);
    expect(daysWith('letGo')).toEqual([27]);
    expect(daysWith('bought')).toEqual([29]);
  });
});

test('a month is laid out from the day that the week starts on', () => {
  const march = new Date(2027, 2, 1).getTime();
  expect(weeksOf(march, 1)[0][0]).toBe('2027-03-01');
  expect(weeksOf(march, 0)[0].map((day) => day?.slice(-1))).toEqual([undefined, ...'123456']);
});
