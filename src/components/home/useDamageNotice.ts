import { useSyncExternalStore } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';

const DOCUMENT = 'damage-acknowledged';

/** Whether there is damage that the user has not been told of, and a way to say they have. */
export function useDamageNotice(): [isDue: boolean, acknowledge: () => Promise<void>] {
  const { recordsStore, records } = useApp();
  const copies = useRecords((state) => state.status.damage.length);
  const acknowledged = useSyncExternalStore(recordsStore.subscribe, () =>
    records.readDocument(DOCUMENT)
  );
  return [copies > Number(acknowledged ?? 0), () => records.updateDocument(DOCUMENT, () => copies)];
}
