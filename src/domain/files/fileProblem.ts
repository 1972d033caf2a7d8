import { MAX_RECORDS } from '../../../shared/limits';

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export type FileProblem =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRecords'
  | 'workbook'
  | 'notText'
  | 'notUtf8'
  | 'notACopy'
  | 'brokenCopy'
  | 'newerCopy';

/** Thrown for a file of which nothing can be used. */
export class UnusableFile extends Error {
  constructor(readonly problem: FileProblem) {
    super(problem);
  }
}

export function ensureUsable(condition: boolean, problem: FileProblem): asserts condition {
  if (!condition) throw new UnusableFile(problem);
}

export function ensureWithinRecordLimit(count: number): void {
  ensureUsable(count <= MAX_RECORDS, 'tooManyRecords');
}

export type RowCause =
  | 'quotes'
  | 'tooManyCells'
  | 'lineTooLong'
  | 'noName'
  | 'currency'
  | 'link'
  | 'note'
  | 'category'
  | 'status'
  | 'hours'
  | 'date'
  | 'futureDate'
  | 'record';

/** A row that is left out, while the others can be imported. */
export interface UnreadableRow {
  /** As a spreadsheet or a text editor numbers it. */
  row: number;
  cause: RowCause;
  /** What is at fault, as the file has it. */
  text: string;
}
