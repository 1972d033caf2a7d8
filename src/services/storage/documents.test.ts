import { MemoryDisk } from '../../__fixtures__/memoryStorage';
import { StoredRecords } from './storedRecords';

test('an update that returns the document unchanged rereads it and writes nothing', async () => {
  const disk = new MemoryDisk();
  const [writer, reader] = [new StoredRecords(disk.connect()), new StoredRecords(disk.connect())];
  await Promise.all([writer.open(), reader.open()]);
  reader.close();
  await writer.updateDocument('notes', () => ({ page: 1 }));
  disk.log = [];

  await reader.updateDocument('notes', (current) => current);
  await reader.updateDocument('absent', (current) => current);

  expect(reader.readDocument('notes')).toEqual({ page: 1 });
  expect(disk.log).toEqual([]);
});
