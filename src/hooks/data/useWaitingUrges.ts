import { useMemo } from 'react';

import type { Urge } from '../../../shared/records';
import { partitionPoint } from '../../domain/history/sortedList';
import { hasTimeLeft } from '../../domain/urges/urges';
import { useRecords } from './useAppState';
import { useNow } from '../time/useNow';

export interface WaitingUrges {
  ready: Urge[];
  /** Soonest first. */
  cooling: Urge[];
}

/** `waiting` is soonest first. */
export function useReadyAndCooling(waiting: readonly Urge[]): WaitingUrges {
  const due = useNow((now) => partitionPoint(waiting, (urge) => !hasTimeLeft(urge, now)));
  return useMemo(() => {
    const isReady = (urge: Urge, index: number): boolean => index < due || urge.status === 'ready';
    return {
      ready: waiting.filter(isReady),
      cooling: waiting.filter((urge, index) => !isReady(urge, index)),
    };
  }, [waiting, due]);
}

export function useWaitingUrges(): WaitingUrges {
  return useReadyAndCooling(useRecords((state) => state.urgeIndex.waiting));
}
