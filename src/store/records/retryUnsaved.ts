import type { OnResume } from '../../services/device/appResume';
import type { Records } from '../../services/storage/records';

const RETRY_MS = 5_000;

/** Saves changes that a full device refused, as soon as there is room. Returns a way to stop. */
export function retryUnsaved(records: Records, onResume: OnResume): () => void {
  const retry = (): void => {
    if (records.status().unsaved) void records.save();
  };
  const timer = setInterval(retry, RETRY_MS);
  const stopResume = onResume(retry);
  return () => {
    clearInterval(timer);
    stopResume();
  };
}
