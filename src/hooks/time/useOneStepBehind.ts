import { useDeferredValue, useEffect, useState } from 'react';

/** Gives `value` once the screen has been drawn without the work that it causes. */
export function useOneStepBehind<Value>(value: Value, first: Value = value): Value {
  const deferred = useDeferredValue(value, first);
  // React may abandon a deferred render, but FlashList keeps what it began in one and then crashes.
  const [behind, setBehind] = useState(first);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- this render is never abandoned
  useEffect(() => setBehind(deferred), [deferred]);
  return behind;
}

/** Lets a screen open without waiting for what is below the fold. */
export function useIsPastFirstFrame(): boolean {
  return useOneStepBehind(true, false);
}
