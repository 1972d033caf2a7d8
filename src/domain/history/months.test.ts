import { aDecidedUrge } from '../../__fixtures__/records';
import { inTimeZone } from '../../__fixtures__/timeZone';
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
