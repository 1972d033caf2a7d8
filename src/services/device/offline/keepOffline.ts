import { LANGUAGE_PARAMETER } from '../../../../shared/languageTags';
import { WORKER_FILE } from './workerFile';

let hasAskedToPersist = false;

function prepare(language: string): void {
  // Without it, a browser short of space may evict the only copy of the records.
  if (!hasAskedToPersist) void navigator.storage?.persist();
  hasAskedToPersist = true;
  // The worker caches the language in its address, also for each later build.
  // Plain HTTP and some private windows have no service workers. The app then needs its server.
  navigator.serviceWorker
    ?.register(`/${WORKER_FILE}?${LANGUAGE_PARAMETER}=${language}`)
    .catch(console.warn);
}

/** For the web. Waits for the page to load, so that filling the cache does not compete with it. */
export function keepOffline(language: string): void {
  if (__DEV__) return;
  if (document.readyState === 'complete') prepare(language);
  else addEventListener('load', () => prepare(language), { once: true });
}
