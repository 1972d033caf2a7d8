import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

// The files are in the in-memory file system that expo-file-system ships for tests.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exported = () => new File(Paths.cache, 'urges.csv');

const shareCsv = (parts) => deviceFiles.share({ name: 'urges.csv', mimeType: 'text/csv', parts });

afterEach(() => deviceFiles.discard());

it('shares urges.csv from the cache, as UTF-8 with its byte-order mark', async () => {
  await shareCsv(['\uFEFFname\r\n', 'Żółta kurtka ☕\r\n']);
  expect(shareAsync).toHaveBeenLastCalledWith(exported().uri, { mimeType: 'text/csv' });
  expect(Buffer.from(await exported().bytes())).toEqual(
    Buffer.from('\uFEFFname\r\nŻółta kurtka ☕\r\n')
  );
});

it('leaves nothing of an earlier, longer export', async () => {
  await shareCsv(['name\r\n', 'Sneakers\r\n']);
  await shareCsv(['name\r\n']);
  expect(await exported().text()).toBe('name\r\n');
});

it('passes on a share sheet that fails to open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));
  await expect(shareCsv(['name\r\n'])).rejects.toThrow('in progress');
});

it('discards the file, and has nothing to do when there is none', async () => {
  await shareCsv(['name\r\n']);
  await deviceFiles.discard();
  expect(exported().exists).toBe(false);
  await expect(deviceFiles.discard()).resolves.toBeUndefined();
});

it('keeps only the latest copy in the cache, and none after a discard', async () => {
  const names = () => Paths.cache.list().map(({ name }) => name);
  for (const day of ['01', '02']) {
    const name = `impulse-spending-pause-2027-01-${day}.json`;
    await deviceFiles.share({ name, mimeType: 'application/json', parts: ['{}'] });
  }
  expect(names()).toEqual(['impulse-spending-pause-2027-01-02.json']);
  await deviceFiles.discard();
  expect(names()).toEqual([]);
});

it('reads a picked file, and then removes the copy that the picker made', async () => {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create();
  const copy = new File(folder, 'a1b2.csv');
  copy.write('Lamp,20');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'list.csv' }] });

  const picked = await deviceFiles.pick();
  expect(picked).toMatchObject({ name: 'list.csv', size: 7 });
  expect(Buffer.from(await picked.bytes()).toString()).toBe('Lamp,20');
  picked.release();
  expect(copy.exists).toBe(false);
});

it('picks nothing when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});
