import { useEffect } from 'react';

import { countBlocks, searchTextOfBlock } from '../../domain/history/search';
import type { DecidedUrge } from '../../domain/urges/urges';

/** Prepares the urges for searching in short steps, while the user is reaching for the field. */
export function useReadyToSearch(decided: readonly DecidedUrge[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function prepareFrom(block: number): void {
      timer = setTimeout(() => {
        searchTextOfBlock(decided, block);
        if (block + 1 < countBlocks(decided)) prepareFrom(block + 1);
      });
    }
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [decided]);
}
