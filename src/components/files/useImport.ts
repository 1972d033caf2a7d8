import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import type { Importer, ImportState } from '../../store/files/importer';

export function useImportState<Selected>(select: (state: ImportState) => Selected): Selected {
  return useStore(useApp().files.importStore, select);
}

/** For the answers in a preview, which cannot fail. */
export function useAnswer(): (answer: (importer: Importer) => Promise<void> | void) => void {
  const { files } = useApp();
  return (answer) => void files.withImporter(answer);
}
