import { useCallback, useState } from 'react';

/** How much of a long list to show. It starts over when `key` changes. */
export function usePages(size: number, key = ''): [limit: number, showMore: () => void] {
  const [shown, setShown] = useState({ key, pages: 1 });
  if (shown.key !== key) setShown({ key, pages: 1 });
  const showMore = useCallback(() => setShown((old) => ({ ...old, pages: old.pages + 1 })), []);
  return [shown.pages * size, showMore];
}
