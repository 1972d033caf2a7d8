import { focusManager, QueryClient } from '@tanstack/react-query';

const FIRST_RETRIES_MS = [30_000, 120_000];
const LATER_RETRIES_MS = 600_000;
const queryKey = ['sync'];

export interface Retrier {
  /** Resolves after an attempt that began after the call. Never rejects. */
  run(): Promise<void>;
  isBackingOff(): boolean;
  /** Aborts the attempt under way and any retry. */
  abandon(): void;
  stop(): void;
}

/** Runs one attempt at a time, and after a failure keeps trying until one succeeds. */
export function createRetrier(task: (signal: AbortSignal) => Promise<void>): Retrier {
  // Otherwise react-query holds retries back in a hidden tab.
  focusManager.setFocused(true);
  const client = new QueryClient();
  let attempt: Promise<unknown> | undefined;
  let nextRun: Promise<void> | undefined;
  let isStopped = false;

  function queryFn({ signal }: { signal: AbortSignal }): Promise<null> {
    const result = task(signal).finally(() => (attempt = undefined));
    attempt = result.catch(() => undefined);
    return result.then(() => null);
  }

  async function runAfterAttempt(): Promise<void> {
    await attempt;
    nextRun = undefined;
    if (isStopped) return;
    client.clear();
    client
      .fetchQuery({
        queryKey,
        queryFn,
        retry: true,
        retryDelay: (failures) => FIRST_RETRIES_MS[failures] ?? LATER_RETRIES_MS,
        // Being offline is a failure like any other, which the user is shown.
        networkMode: 'always',
        gcTime: Infinity,
      })
      // It rejects only when it is abandoned.
      .catch(() => undefined);
    await attempt;
  }

  return {
    run: () => (nextRun ??= runAfterAttempt()),
    isBackingOff: () => !attempt && client.isFetching() > 0,
    abandon: () => client.clear(),
    stop() {
      isStopped = true;
      client.clear();
    },
  };
}
