/** What Chromium says when it grants a lock while the page is paused, as it is to open a popup. */
const NEVER_BEGAN = /callback is no longer runnable/;

/** Runs `work` while no tab runs other work of that name. */
export async function withWebLock<Result>(
  name: string,
  work: (lock: Lock | null) => Promise<Result>,
  options: LockOptions = {}
): Promise<Result> {
  try {
    return await navigator.locks.request(name, options, work);
  } catch (error) {
    if (NEVER_BEGAN.test(String(error))) return withWebLock(name, work, options);
    throw error;
  }
}
