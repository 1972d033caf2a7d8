import { ensureUsable, MAX_FILE_BYTES, UnusableFile, type FileProblem } from './fileProblem';

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

const WORKBOOK = /\.(?:xls[xmb]?|ods|numbers)$/i;
const TEXT = /\.(?:[ct]sv|txt|json)$/i;

function whyNotText({ name }: PickedFile): FileProblem {
  if (WORKBOOK.test(name)) return 'workbook';
  return TEXT.test(name) ? 'notUtf8' : 'notText';
}

/** Any other encoding is refused, since a wrong guess would garble names unseen. */
export async function textOf(file: PickedFile): Promise<string> {
  ensureUsable(file.size <= MAX_FILE_BYTES, 'tooLarge');
  const bytes = await file.bytes();
  // UTF-16, and some files that are not text at all, can pass for UTF-8 full of zeros.
  ensureUsable(bytes.subarray(0, 100).filter((byte) => byte === 0).length < 4, whyNotText(file));
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnusableFile(whyNotText(file));
  }
}
