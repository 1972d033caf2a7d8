export const CSV_FILE_NAME = 'urges.csv';
export const CSV_MIME_TYPE = 'text/csv';

/** Hands the export to the user: the share sheet on phones, a download on the web. */
export interface FileSharer {
  shareCsv(parts: readonly string[]): Promise<void>;
  /** Removes the copy that sharing left on the device. */
  discard(): Promise<void>;
}
