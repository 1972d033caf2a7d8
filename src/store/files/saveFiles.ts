import { lightFormat } from 'date-fns/lightFormat';

import type { Edits } from '../../../shared/api/edits';
import { utf8Length } from '../../../shared/bytes';
import { copyFrame, copyLines, editLines } from '../../domain/files/copyFormat';
import { CSV_HEADER, csvLines } from '../../domain/files/csvFormat';
import { MAX_FILE_BYTES } from '../../domain/files/fileProblem';
import { ensure } from '../../domain/refusal';
import { COPY_FILE_START, CSV_FILE_NAME, type OutgoingFile } from '../../services/files/fileAccess';
import type { ActionContext } from '../actions/actionContext';
import { heldRecords } from './heldRecords';
import { inSteps } from './inSteps';

export async function makeCsv(context: ActionContext, now: number): Promise<OutgoingFile> {
  const { categoryByMember } = context.recordsStore.getState();
  const categoryName = (id: string): string | undefined => categoryByMember.get(id)?.name;
  const lines = await inSteps(heldRecords(context).urges, (urges) =>
    csvLines(urges, categoryName, now)
  );
  return { name: CSV_FILE_NAME, mimeType: 'text/csv', parts: [CSV_HEADER, ...lines] };
}

export async function makeCopy(context: ActionContext, now: number): Promise<OutgoingFile> {
  const held = heldRecords(context);
  const { start, middle, end } = copyFrame(held, now);
  const edits: [string, Edits][] = [];
  for (const { id } of [...held.categories, ...held.urges]) {
    const made = context.records.get(id)?.sync?.edits;
    if (made) edits.push([id, made]);
  }
  const urgeParts = await inSteps(held.urges, copyLines);
  const parts = [start, ...urgeParts, middle, ...(await inSteps(edits, editLines)), end];
  // A copy that would not open again is no protection. No character takes over three bytes.
  const fits = (sizeOf: (part: string) => number): boolean =>
    parts.reduce((bytes, part) => bytes + sizeOf(part), 0) <= MAX_FILE_BYTES;
  ensure(fits((part) => 3 * part.length) || fits(utf8Length), 'copyTooLarge');
  const name = `${COPY_FILE_START}${lightFormat(now, 'yyyy-MM-dd')}.json`;
  return { name, mimeType: 'application/json', parts };
}
