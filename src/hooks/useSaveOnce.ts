import { useRef, useState } from 'react';

export interface SaveOnce {
  isFinished: boolean;
  /** Runs `save` unless one is under way or has worked, so a double tap saves one record. */
  saveOnce(save: () => Promise<boolean>): Promise<void>;
}

export function useSaveOnce(): SaveOnce {
  const isTaken = useRef(false);
  const [isFinished, setIsFinished] = useState(false);
  return {
    isFinished,
    async saveOnce(save) {
      if (isTaken.current) return;
      isTaken.current = true;
      isTaken.current = await save();
      setIsFinished(isTaken.current);
    },
  };
}
