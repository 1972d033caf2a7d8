import { useState } from 'react';

import { useRunAction } from './useRunAction';

/** Runs an action that takes a while, once at a time. `run` resolves to whether it worked. */
export function useBusyAction(
  action: () => Promise<unknown>
): [isBusy: boolean, run: () => Promise<boolean>] {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  async function run(): Promise<boolean> {
    if (isBusy) return false;
    setIsBusy(true);
    return runAction(action()).finally(() => setIsBusy(false));
  }
  return [isBusy, run];
}
