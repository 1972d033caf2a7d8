import { runInThisContext } from 'node:vm';

/** Runs `work` as on a device in that zone. Jest's `process` is a copy, so this reaches the real one. */
export function inTimeZone<Result>(zone: string, work: () => Result): Result {
  const { env } = runInThisContext('process') as NodeJS.Process;
  const original = env.TZ;
  env.TZ = zone;
  try {
    const canonical = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone;
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(canonical);
    return work();
  } finally {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  }
}
