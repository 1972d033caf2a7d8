import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

// The files are in the in-memory file system that expo-file-system ships for tests.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exported = () => new File(Paths.cache, 'urges.csv');

afterEach(() => deviceFiles.discard());

it('shares urges.csv from the cache, as UTF-8 with its byte-order mark', async () => {
  await deviceFiles.shareCsv(['\uFEFFname\r\n', 'Żółta kurtka ☕\r\n']);
  expect(shareAsync).toHaveBeenLastCalledWith(exported().uri, { mimeType: 'text/csv' });
  expect(Buffer.from(await exported().bytes())).toEqual(
    Buffer.from('\uFEFFname\r\nŻółta kurtka ☕\r\n')
  );
});

it('leaves nothing of an earlier, longer export', async () => {
  await deviceFiles.shareCsv(['name\r\n', 'Sneakers\r\n']);
  await deviceFiles.shareCsv(['name\r\n']);
  expect(await exported().text()).toBe('name\r\n');
});

it('passes on a share sheet that fails to open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));
  await expect(deviceFiles.shareCsv(['name\r\n'])).rejects.toThrow('in progress');
});

it('discards the file, and has nothing to do when there is none', async () => {
  await deviceFiles.shareCsv(['name\r\n']);
  await deviceFiles.discard();
  expect(exported().exists).toBe(false);
  await expect(deviceFiles.discard()).resolves.toBeUndefined();
});
