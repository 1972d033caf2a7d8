import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { tempFolder, writeFiles } from '../__fixtures__/tempFolder';
import { refreshFolder } from './refreshFolder';

const writing = (files: Record<string, string>) =>
  jest.fn(async (folder: string) => writeFiles(folder, files));

async function failingHalfway(folder: string) {
  writeFiles(folder, { 'index.html': 'half' });
  throw new Error('No disk space');
}

const newOutDir = () => path.join(tempFolder(), 'dist', 'web');
const pageIn = (folder: string) => readFileSync(path.join(folder, 'index.html'), 'utf8');

it('builds once for a fingerprint', async () => {
  const out = newOutDir();
  const fill = writing({ 'index.html': 'one' });
  await refreshFolder(out, 'a', fill);
  await refreshFolder(out, 'a', fill);
  expect(fill).toHaveBeenCalledTimes(1);
  expect(pageIn(out)).toBe('one');
});

it('leaves nothing of the previous build', async () => {
  const out = newOutDir();
  await refreshFolder(out, 'a', writing({ 'index.html': 'one', 'old.js': '' }));
  await refreshFolder(out, 'b', writing({ 'index.html': 'two' }));
  expect(pageIn(out)).toBe('two');
  expect(readdirSync(out)).not.toContain('old.js');
  expect(readdirSync(path.dirname(out))).toEqual(['web']);
});

it('keeps the last good build through a failure, and tries again next time', async () => {
  const out = newOutDir();
  await refreshFolder(out, 'a', writing({ 'index.html': 'one' }));
  await expect(refreshFolder(out, 'b', failingHalfway)).rejects.toThrow('No disk space');
  expect(pageIn(out)).toBe('one');
  expect(readdirSync(path.dirname(out))).toEqual(['web']);
  await refreshFolder(out, 'b', writing({ 'index.html': 'two' }));
  expect(pageIn(out)).toBe('two');
});

it('refuses to replace a folder that it did not make', async () => {
  const documents = tempFolder({ 'thesis.txt': 'years of work' });
  await expect(refreshFolder(documents, 'a', writing({}))).rejects.toThrow('not a build');
  expect(readdirSync(documents)).toEqual(['thesis.txt']);
});
