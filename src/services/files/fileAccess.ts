import type { PickedFile } from '../../domain/files/fileText';

export const CSV_FILE_NAME = 'urges.csv';
export const COPY_FILE_START = 'impulse-spending-pause-';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  parts: readonly string[];
}

export interface FileAccess {
  /** Hands a file to the user: the share sheet on phones, a download on the web. */
  share(file: OutgoingFile): Promise<void>;
  /** Null if the user chose none. `release` drops what the picker made to hand it over. */
  pick(): Promise<(PickedFile & { release(): void }) | null>;
  /** Removes the copies that sharing and picking left on the device. */
  discard(): Promise<void>;
}
