import { withWebLock } from './webLocks';

const request = jest.fn();
beforeEach(() => {
  request.mockReset().mockImplementation((_name, _options, work) => work());
  Object.defineProperty(globalThis, 'navigator', {
    value: { locks: { request } },
    configurable: true,
  });
});

test('a lock that was granted to a paused page is asked for again', async () => {
  request.mockRejectedValueOnce(new Error('The provided callback is no longer runnable.'));
  const work = jest.fn(async () => 'read');
  expect(await withWebLock('records', work)).toBe('read');
  expect(work).toHaveBeenCalledTimes(1);
});

test('work that fails is not repeated', async () => {
  const work = jest.fn(() => Promise.reject(new Error('The disk is full')));
  await expect(withWebLock('records', work)).rejects.toThrow('The disk is full');
  expect(work).toHaveBeenCalledTimes(1);
});
