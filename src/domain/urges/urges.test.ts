import { aDecidedUrge, anUrge } from '../../__fixtures__/records';
import { DAY, HOUR, START } from '../../__fixtures__/testDevice';
import { inTimeZone } from '../../__fixtures__/timeZone';
import { countdownText, secondsLeft } from './countdown';
import { levelProgress, xpForKeeping } from '../progress/levels';
import { markBought, recordPurchase, undo, wasNeverParked } from './purchases';
import { canUndo, decide, edit, statusAt, waitAgain } from './urges';

const urge = anUrge(START);
const END = START + 72 * HOUR;

test('72 hours parked in Berlin before the clock change end 72 hours later', () => {
  const parked = inTimeZone('Europe/Berlin', () => anUrge(new Date(2027, 9, 29, 12).getTime()));
  expect(parked.endsAt).toBe('2027-11-01T10:00:00.000Z');
});

test('an urge is ready from the moment its wait ends', () => {
  expect([statusAt(urge, END - 1), statusAt(urge, END)]).toEqual(['cooling', 'ready']);
  expect(
    [START, START + 2_000, END - 1, END + DAY].map((now) => countdownText(secondsLeft(urge, now)))
  ).toEqual(['72:00:00', '71:59:58', '00:00:01', '00:00:00']);
});

test.each([20, 23, 337, 24.5])('a length of %d hours is refused', (coolHours) => {
  expect(() => anUrge(START, { coolHours })).toThrow('coolHoursRange');
  expect(() => edit(urge, { coolHours }, START)).toThrow('coolHoursRange');
});

test('a new length counts from parking, and can make the urge ready', () => {
  const shortened = edit(urge, { coolHours: 24 }, START + 30 * HOUR);
  expect(shortened.endsAt).toBe('2027-01-02T12:00:00.000Z');
  expect(statusAt(shortened, START + 30 * HOUR)).toBe('ready');
});

test('a cooling urge can be let go but not bought, and no urge is decided twice', () => {
  const kept = decide(urge, 'kept', START + HOUR);
  expect(kept).toMatchObject({ status: 'kept', decidedAt: '2027-01-01T13:00:00.000Z' });
  expect(() => decide(urge, 'bought', END - 1)).toThrow('changed');
  expect(() => decide(kept, 'kept', END)).toThrow('changed');
  expect(() => decide(kept, 'bought', END)).toThrow('changed');
  expect(() => edit(kept, { name: 'Boots' }, END)).toThrow('changed');
});

test('undo works for exactly 24 hours', () => {
  const kept = aDecidedUrge('kept', START);
  expect(undo(kept, START + DAY)).toMatchObject({ status: 'ready', decidedAt: null });
  expect(canUndo(kept, START + DAY + 1_000)).toBe(false);
  expect(() => undo(kept, START + DAY + 1_000)).toThrow('undoExpired');
});

test('waiting again parks anew, unless the first timer still has time', () => {
  expect(waitAgain(urge, 48, END + HOUR)).toMatchObject({
    status: 'cooling',
    parkedAt: '2027-01-04T13:00:00.000Z',
    coolHours: 48,
    endsAt: '2027-01-06T13:00:00.000Z',
  });
  const undone = undo(decide(urge, 'kept', START + HOUR), START + HOUR) as typeof urge;
  expect(waitAgain(undone, 48, START + 2 * HOUR)).toMatchObject({
    status: 'cooling',
    endsAt: urge.endsAt,
    coolHours: 72,
  });
});

describe('a purchase made outside the app', () => {
  test('never waited, and its undo deletes it even when back-dated', () => {
    const bought = recordPurchase(urge, START - 3 * DAY, START);
    expect(bought).toMatchObject({ status: 'bought', parkedAt: bought.decidedAt });
    expect(undo(bought, START + DAY)).toMatchObject({ id: urge.id, deleted: true });
  });

  test('of a waiting urge is undone back to ready, even in the instant it was parked', () => {
    const bought = markBought(urge, START, START);
    expect(wasNeverParked(bought)).toBe(false);
    expect(undo(bought, START)).toMatchObject({ status: 'ready', deleted: false });
  });

  test('cannot be before the urge was parked, or in the future', () => {
    expect(() => markBought(urge, START - 2 * DAY, START)).toThrow('boughtBeforeParked');
    expect(() => recordPurchase(urge, START + 1, START)).toThrow('inFuture');
  });
});

test.each([
  ['USD', 8999, 60],
  ['USD', 99, 10],
  ['USD', 4999, 59],
  ['HUF', 12, 22],
] as const)('keeping %s %i minor units gives %i XP', (currency, priceMinor, xp) => {
  expect(xpForKeeping({ ...urge, currency, priceMinor })).toBe(xp);
});

test.each([
  [0, 1, 100],
  [99, 1, 1],
  [100, 2, 200],
  [300, 3, 300],
  [4500, 10, 1000],
])('%i XP is level %i, with %i to the next', (xp, level, xpToNext) => {
  expect(levelProgress(xp)).toMatchObject({ level, xpToNext });
});
