import { VERSION_1_SAMPLES } from '../../src/services/storage/__fixtures__/disks';
import { storageOf } from './runner/modules/asyncStorage';
import { expect, test } from './support/journey';

test('data from version 1.0, damaged, on a full phone', async ({ phone }) => {
  const storage = storageOf(phone);
  storage.values = new Map(Object.entries(VERSION_1_SAMPLES['an action stopped midway'].values));
  storage.values.delete('records/document/backup');
  storage.values.set(
    'records/urge/2',
    storage.values.get('records/urge/2')!.replace('"USD"', '"U')
  );
  storage.isFull = true;
  await phone.launch();
  expect(phone.texts().join()).toContain('Urges may be missing');
  expect(phone.textOf({ testID: 'kept-total' })).toBe('€244.97');
  await phone.look('Home, damaged');

  storage.isFull = false;
  await phone.tap('Dismiss');
  await phone.launch();
  expect(phone.texts().join()).not.toContain('damaged');
  expect(phone.textOf({ testID: 'kept-total' })).toBe('€244.97');
  expect(storage.values.has('records/urge/0')).toBe(false);
});
