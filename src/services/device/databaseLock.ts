function acquire(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    // Waits until the holder closes its connection, as it also does when its tab dies.
    indexedDB.deleteDatabase(name);
    const opening = indexedDB.open(name);
    let hasCreated = false;
    opening.onupgradeneeded = () => (hasCreated = true);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      if (hasCreated) return resolve(opening.result);
      opening.result.close();
      resolve(acquire(name));
    };
  });
}

/**
 * A lock across tabs for plain HTTP, where browsers have no Web Locks. Whoever creates an empty
 * database holds it. The lock libraries poll `localStorage` and let go after a timeout instead.
 */
export async function withDatabaseLock<Result>(
  name: string,
  work: () => Promise<Result>
): Promise<Result> {
  const held = await acquire(name);
  try {
    return await work();
  } finally {
    held.close();
  }
}
