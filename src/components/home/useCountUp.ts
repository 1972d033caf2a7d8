import { useEffect, useState } from 'react';

import { useReducedMotion } from '../../hooks/platform/useReducedMotion';

const STEPS = 16;
const STEP_MS = 40;

/** While `target` is being counted up to, the whole number reached so far. Otherwise null. */
export function useCountUp(target: number): number | null {
  const isReduced = useReducedMotion();
  const [count, setCount] = useState({ from: target, to: target, step: STEPS });
  if (count.to !== target) {
    setCount({ from: count.to, to: target, step: target > count.to && !isReduced ? 1 : STEPS });
  }

  useEffect(() => {
    if (count.step >= STEPS) return undefined;
    const timer = setTimeout(() => setCount({ ...count, step: count.step + 1 }), STEP_MS);
    return () => clearTimeout(timer);
  }, [count]);

  if (count.step >= STEPS) return null;
  const eased = 1 - (1 - count.step / STEPS) ** 3;
  return count.from + Math.round((count.to - count.from) * eased);
}
