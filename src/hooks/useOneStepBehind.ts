import { useEffect, useState } from 'react';

/**
 * Gives `value` in a second pass, so that the first can be drawn without the work it causes.
 * Not `useDeferredValue`: React may abandon that pass, and FlashList keeps what it began in it.
 */
export function useOneStepBehind<Value>(value: Value, first: Value = value): Value {
  const [behind, setBehind] = useState(first);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second pass is the point
  useEffect(() => setBehind(value), [value]);
  return behind;
}

/** Lets a screen open without waiting for what is below the fold. */
export function useIsPastFirstFrame(): boolean {
  return useOneStepBehind(true, false);
}
