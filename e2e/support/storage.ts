import type { Page } from '@playwright/test';

import { MemoryDisk } from '../../src/__fixtures__/memoryStorage';
import { diskWith, type Contents } from '../../src/__fixtures__/records';
import { liveUrges } from '../../src/services/storage/entries';
import { StoredRecords } from '../../src/services/storage/storedRecords';

/** Runs in the page: writes `entries` to the app's database, and returns everything in it. */
const EXCHANGE = `(entries) => new Promise((resolve, reject) => {
  const opening = indexedDB.open('impulse-spending-pause');
  opening.onupgradeneeded = () => opening.result.createObjectStore('values');
  opening.onerror = () => reject(opening.error);
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('values', 'readwrite');
    const store = transaction.objectStore('values');
    for (const [key, value] of entries) store.put(value, key);
    const [keys, values] = entries.length ? [] : [store.getAllKeys(), store.getAll()];
    transaction.oncomplete = () => {
      opening.result.close();
      resolve(keys ? keys.result.map((key, index) => [key, values.result[index]]) : []);
    };
  };
})`;

async function writeValues(page: Page, values: Iterable<[string, string]>) {
  await page.evaluate(`(${EXCHANGE})(${JSON.stringify([...values])})`);
}

export async function readValues(page: Page) {
  return new Map(await page.evaluate<[string, string][]>(`(${EXCHANGE})([])`));
}

/** Fills the browser's storage from a page of the same origin that is not the app. */
export async function seed(page: Page, contents: Contents | MemoryDisk) {
  const disk = contents instanceof MemoryDisk ? contents : await diskWith(contents);
  await page.goto('/health');
  await writeValues(page, disk.values);
}

/** The urges in the browser's storage, as a new launch would read them. */
export async function storedUrges(page: Page) {
  const disk = new MemoryDisk();
  disk.values = await readValues(page);
  const records = new StoredRecords(disk.connect());
  await records.open();
  await records.whenLoaded();
  return liveUrges(records.all());
}
