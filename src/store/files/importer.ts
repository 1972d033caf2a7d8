import { millisecondsInMinute } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';

import { UnusableFile, type FileProblem } from '../../domain/files/fileProblem';
import { textOf, type PickedFile } from '../../domain/files/fileText';
import { fitsBeside, isSameHeld, type Held, type ImportPlan } from '../../domain/files/importPlan';
import { planCopy } from '../../domain/files/planCopy';
import { planItems, type ItemAnswers } from '../../domain/files/planItems';
import type { Money } from '../../domain/money/amounts';
import { emojiForName } from '../../i18n/categoryEmoji';
import type { Clock } from '../../services/device/clock';
import type { ActionContext } from '../actions/actionContext';
import { applyImport } from './applyImport';
import { heldRecords } from './heldRecords';
import {
  readContents,
  readTableContents,
  type Contents,
  type Reader,
  type TableAnswers,
} from './readContents';

export interface Preview {
  contents: Contents;
  answers: ItemAnswers;
  plan: ImportPlan;
  /** False if it would take the device past the record limit. */
  fits: boolean;
  /** What the plan was made from. */
  held: Held;
  plannedAt: number;
}

export interface ImportState {
  /** Null for a pasted list. */
  fileName: string | null;
  /** Set while reading. A table that is read again keeps its preview meanwhile. */
  percentRead: number | null;
  problem: FileProblem | 'unreadable' | null;
  preview: Preview | null;
}

/** Reads a file or a pasted text into a preview. Nothing is written before `confirm`. */
export interface Importer {
  read(source: PickedFile | string, decimalMark: string): Promise<void>;
  correctTable(answers: TableAnswers): Promise<void>;
  setPrice(row: number, price: Money | null): void;
  setHasWaited(hasWaited: boolean): void;
  confirm(): Promise<void>;
  /** Stops any reading, and forgets what was read. */
  abandon(): void;
}

/** A date that could be read two ways, until the user has said which. */
export function openQuestionIn({ contents }: Preview): string | undefined {
  return contents.kind === 'table' && !contents.dateOrder ? contents.ambiguousDate : undefined;
}

/** A row with no date starts its countdown at Import, and a new category its streak in that minute. */
function isTimedFor({ contents, plannedAt }: Preview, now: number): boolean {
  if (contents.kind === 'copy') return true;
  const isDated = contents.items.every(({ history }) => history?.parkedAt !== undefined);
  return isDated && Math.abs(now - plannedAt) < millisecondsInMinute;
}

const NO_ANSWERS: ItemAnswers = { prices: new Map(), hasWaited: false };

export function createImporter(
  context: ActionContext,
  store: StoreApi<ImportState>,
  clock: Clock
): Importer {
  const { records, recordsStore, newId } = context;
  let reading = new AbortController();
  let decimalMark = '.';

  function previewOf(contents: Contents, answers: ItemAnswers, now: number): Preview {
    const held = heldRecords(context);
    const plan =
      contents.kind === 'copy'
        ? planCopy(contents.copy, held)
        : planItems(contents.items, answers, held, { now, newId, emojiFor: emojiForName });
    return { contents, answers, plan, fits: fitsBeside(held, plan), held, plannedAt: now };
  }

  /** Plans again only if the time matters, or a sync or another tab has changed the records. */
  function upToDate(preview: Preview, now: number): Preview {
    const stillHolds = isTimedFor(preview, now) && isSameHeld(preview.held, heldRecords(context));
    return stillHolds ? preview : previewOf(preview.contents, preview.answers, now);
  }

  function show(contents: Contents, answers: ItemAnswers): void {
    store.setState({ preview: previewOf(contents, answers, clock.now()) });
  }

  function answer(changes: Partial<ItemAnswers>): void {
    const { preview } = store.getState();
    if (preview) show(preview.contents, { ...preview.answers, ...changes });
  }

  async function readWith(read: (reader: Reader) => Promise<Contents>): Promise<void> {
    reading.abort();
    const { signal } = (reading = new AbortController());
    const onProgress = (percentRead: number | null): void => {
      if (signal.aborted) throw new Error('This reading was abandoned');
      store.setState({ percentRead });
    };
    try {
      onProgress(0);
      await records.whenLoaded();
      const { currency } = recordsStore.getState().settings;
      const contents = await read({
        device: { currency, decimalMark },
        now: clock.now(),
        onProgress,
      });
      onProgress(100);
      show(contents, store.getState().preview?.answers ?? NO_ANSWERS);
      onProgress(null);
    } catch (error) {
      const problem = error instanceof UnusableFile ? error.problem : 'unreadable';
      if (!signal.aborted) store.setState({ problem, percentRead: null, preview: null });
    }
  }

  return {
    read(source, deviceMark) {
      decimalMark = deviceMark;
      const isPasted = typeof source === 'string';
      store.setState({ fileName: isPasted ? null : source.name, problem: null, preview: null });
      return readWith(async (reader) =>
        readContents(isPasted ? source : await textOf(source), reader)
      );
    },
    async correctTable(changes) {
      const contents = store.getState().preview?.contents;
      if (contents?.kind !== 'table') return;
      const answers = { dateOrder: contents.dateOrder, ...changes };
      await readWith((reader) => readTableContents(contents.table, answers, reader));
    },
    setPrice(row, price) {
      const prices = new Map(store.getState().preview?.answers.prices);
      if (price) prices.set(row, price);
      else if (!prices.delete(row)) return;
      answer({ prices });
    },
    setHasWaited: (hasWaited) => answer({ hasWaited }),
    async confirm() {
      const { preview } = store.getState();
      if (preview) await applyImport(context, (now) => upToDate(preview, now));
    },
    abandon() {
      reading.abort();
      store.setState(store.getInitialState());
    },
  };
}
