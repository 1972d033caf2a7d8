import { WORKER_FILE } from './workerFile';

function prepare(): void {
  // Without it, a browser short of space may evict the only copy of the records.
  void navigator.storage?.persist();
  // Plain HTTP and some private windows have no service workers. The app then needs its server.
  navigator.serviceWorker?.register(`/${WORKER_FILE}`).catch(console.warn);
}

/** Waits for the page to load, so that filling the cache never slows the first paint. */
export function keepWorkingOffline(): void {
  if (__DEV__) return;
  if (document.readyState === 'complete') prepare();
  else addEventListener('load', prepare, { once: true });
}
