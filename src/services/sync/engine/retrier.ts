import { QueryClient, QueryObserver } from '@tanstack/react-query';

const FIRST_RETRIES_MS = [30_000, 120_000];
const LATER_RETRIES_MS = 600_000;

export interface Retrier {
  /** Resolves after an attempt that began after the call. Never rejects. */
  run(): Promise<void>;
  isBackingOff(): boolean;
  /** Aborts the attempt under way and forgets earlier failures. */
  abandon(): void;
  stop(): void;
}

/** Runs one attempt at a time, and after a failure keeps trying until one succeeds. */
export function createRetrier(task: (signal: AbortSignal) => Promise<void>): Retrier {
  const client = new QueryClient();
  let failures = 0;
  let isStopped = false;

  const observer = new QueryObserver(client, {
    queryKey: ['attempt'],
    async queryFn({ signal }) {
      try {
        await task(signal);
        failures = 0;
        return null;
      } catch (error) {
        if (!signal.aborted) failures += 1;
        throw error;
      }
    },
    initialData: null,
    refetchOnMount: false,
    gcTime: Infinity,
    // Being offline is a failure like any other, which the user is shown.
    networkMode: 'always',
    // An interval, because `retry` pauses in a hidden tab and its timer outlives a cancel.
    retry: false,
    refetchInterval: () => failures > 0 && (FIRST_RETRIES_MS[failures - 1] ?? LATER_RETRIES_MS),
    refetchIntervalInBackground: true,
  });
  const unsubscribe = observer.subscribe(() => undefined);

  async function joinOrBegin(): Promise<void> {
    if (!isStopped) await observer.refetch({ cancelRefetch: false });
  }

  function abandon(): void {
    failures = 0;
    void client.cancelQueries();
  }

  return {
    abandon,
    isBackingOff: () => failures > 0 && client.isFetching() === 0,
    async run() {
      if (client.isFetching() > 0) await joinOrBegin();
      await joinOrBegin();
    },
    stop() {
      isStopped = true;
      abandon();
      unsubscribe();
    },
  };
}
