import { focusManager, QueryClient } from '@tanstack/react-query';

const FIRST_RETRIES_MS = [30_000, 120_000];
const LATER_RETRIES_MS = 600_000;
const queryKey = ['sync'];

export interface Retrier {
  /** Resolves after an attempt that began after the call, and never rejects. A retry stays due. */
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
  let attempt: Promise<boolean> | undefined;
  let nextRun: Promise<void> | undefined;
  /** Set from a failure until a success. */
  let retrying: AbortSignal | undefined;
  let isStopped = false;

  function abandon(): void {
    retrying = undefined;
    client.clear();
  }

  async function tryOnce(signal: AbortSignal): Promise<boolean> {
    try {
      await task(signal);
      return true;
    } catch {
      if (!signal.aborted) retrying = signal;
      return false;
    } finally {
      attempt = undefined;
    }
  }

  async function queryFn({ signal }: { signal: AbortSignal }): Promise<null> {
    if (!(await (attempt ??= tryOnce(signal)))) throw new Error('The attempt failed');
    retrying = undefined;
    return null;
  }

  async function runAfterAttempt(): Promise<void> {
    await attempt;
    nextRun = undefined;
    if (isStopped) return;
    if (retrying) {
      if (await (attempt ??= tryOnce(retrying))) abandon();
      return;
    }
    abandon();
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
    isBackingOff: () => !attempt && retrying !== undefined,
    abandon,
    stop() {
      isStopped = true;
      abandon();
    },
  };
}
