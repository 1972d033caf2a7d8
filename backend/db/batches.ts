import { setImmediate } from 'node:timers/promises';

/** SQLite works on the server's only thread, and this many rows take it a few milliseconds. */
export const BATCH_SIZE = 250;

/** Call between batches, so that a long job keeps nobody else waiting. */
export function letOthersRun(): Promise<void> {
  return setImmediate();
}
