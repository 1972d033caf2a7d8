import { memorySecrets } from '../../../__fixtures__/fakeParts';
import { MemoryDisk } from '../../../__fixtures__/memoryStorage';
import { untouchedSettings } from '../../../domain/settings';
import { StoredRecords } from '../../storage/storedRecords';
import { MemoryCloud } from '../__fixtures__/memoryCloud';
import { MemorySyncApi } from '../__fixtures__/memorySyncApi';
import { createSyncRunner } from './syncRun';
import { createBackupStorage } from '../backupStorage';

test('an attempt takes no step in a later generation, even if nothing has aborted it', async () => {
  const storage = new MemoryDisk().connect();
  const records = new StoredRecords(storage);
  await records.open();
  const parts = { records, firstSettings: untouchedSettings('USD') };
  const backupStorage = createBackupStorage({ ...parts, ...storage, secrets: memorySecrets() });
  const needs = {
    ...parts,
    backupStorage,
    clock: Date,
    mayBackUp: () => true,
    report: jest.fn(),
    newId: jest.fn(),
    act: <Result>(action: (now: number) => Result) => action(0),
  };
  const runSync = createSyncRunner(new MemorySyncApi(new MemoryCloud()), needs);
  const work = jest.fn();

  const run = runSync(new AbortController().signal, async ({ step }) => {
    await step(work);
    await backupStorage.revise(({ generation }) => ({ generation: generation + 1 }));
    await step(work);
  });

  await expect(run).rejects.toThrow('overtaken');
  expect(work).toHaveBeenCalledTimes(1);
});
