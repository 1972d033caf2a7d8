import { createStore, type StoreApi } from 'zustand/vanilla';

import { ensure } from '../../domain/refusal';
import type { Clock } from '../../services/device/clock';
import type { FileAccess } from '../../services/files/fileAccess';
import type { ActionContext } from '../actions/actionContext';
import type * as fileTasks from './fileTasks';
import type { Importer, ImportState } from './importer';
import type { Safekeeping } from './safekeeping';

export interface FileParts {
  files: FileAccess;
  clock: Clock;
  loadFileTasks(): Promise<typeof fileTasks>;
}

export interface Files {
  importStore: StoreApi<ImportState>;
  saveCopy(): Promise<void>;
  exportCsv(): Promise<void>;
  /** Shows the picker, and resolves to whether a file was chosen and is now being read. */
  openFile(decimalMark: string): Promise<boolean>;
  withImporter(work: (importer: Importer) => Promise<void> | void): Promise<void>;
}

export function createFiles(
  context: ActionContext,
  safekeeping: Safekeeping,
  { files, clock, loadFileTasks }: FileParts
): Files {
  const importStore = createStore<ImportState>(() => ({
    fileName: null,
    percentRead: null,
    problem: null,
    preview: null,
  }));
  let importer: Importer | undefined;

  async function loadImporter(): Promise<Importer> {
    const { createImporter } = await loadFileTasks();
    return (importer ??= createImporter(context, importStore, clock));
  }

  async function share(make: 'makeCopy' | 'makeCsv'): Promise<void> {
    const [tasks] = await Promise.all([loadFileTasks(), context.records.whenLoaded()]);
    await files.share(await tasks[make](context, clock.now()));
  }

  return {
    importStore,
    withImporter: async (work) => work(await loadImporter()),
    async saveCopy() {
      await share('makeCopy');
      await safekeeping.noteCopySaved();
    },
    async exportCsv() {
      ensure(context.pro.allows({ to: 'export' }), 'needsPro');
      await share('makeCsv');
    },
    async openFile(decimalMark) {
      // First, as a browser opens its chooser only straight from a tap.
      const file = await files.pick();
      if (file) void (await loadImporter()).read(file, decimalMark).finally(file.release);
      return file !== null;
    },
  };
}
