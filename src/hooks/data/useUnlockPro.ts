import { useState } from 'react';

import { t } from '../../i18n';
import { useApp } from './useApp';
import { useScreenProblem } from './useScreenProblem';

type Way = 'buy' | 'restore';

/** Buys or restores Pro, and says so in neutral words when that leaves the user without it. */
export function useUnlockPro(): { underWay: Way | null; unlock(way: Way): void } {
  const { pro } = useApp();
  const { show } = useScreenProblem();
  const [underWay, setUnderWay] = useState<Way | null>(null);

  async function run(way: Way): Promise<void> {
    setUnderWay(way);
    const outcome = await pro[way]();
    show(outcome === 'purchased' || outcome === 'restored' ? null : t(`pro.outcome.${outcome}`));
    setUnderWay(null);
  }

  return { underWay, unlock: (way) => void (underWay ?? run(way)) };
}
