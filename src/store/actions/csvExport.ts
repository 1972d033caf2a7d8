import { CSV_HEADER, csvLines } from '../../domain/history/csv';
import type { FileSharer } from '../../services/files/fileSharer';
import type { RecordsState } from '../records/recordsStore';

const URGES_PER_STEP = 500;

const letTheScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export async function shareCsv(
  { urgeIndex, categoryByMember }: RecordsState,
  files: FileSharer,
  now: number
): Promise<void> {
  const urges = [...urgeIndex.decided, ...urgeIndex.waiting];
  const categoryName = (id: string): string | undefined => categoryByMember.get(id)?.name;
  const parts = [CSV_HEADER];
  for (let first = 0; first < urges.length; first += URGES_PER_STEP) {
    if (first > 0) await letTheScreenDraw();
    parts.push(csvLines(urges.slice(first, first + URGES_PER_STEP), categoryName, now));
  }
  await files.shareCsv(parts);
}
