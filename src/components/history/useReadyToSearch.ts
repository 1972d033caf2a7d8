import { useEffect } from 'react';

import { searchTextOf } from '../../domain/history/search';
import type { DecidedUrge } from '../../domain/urges/urges';

const URGES_PER_STEP = 500;

/** Prepares the urges for searching in short steps, while the user is reaching for the field. */
export function useReadyToSearch(decided: readonly DecidedUrge[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function prepareFrom(first: number): void {
      timer = setTimeout(() => {
        decided.slice(first, first + URGES_PER_STEP).forEach(searchTextOf);
        if (first + URGES_PER_STEP < decided.length) prepareFrom(first + URGES_PER_STEP);
      });
    }
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [decided]);
}
