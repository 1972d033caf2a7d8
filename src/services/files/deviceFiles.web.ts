import { CSV_FILE_NAME, CSV_MIME_TYPE, type FileSharer } from './fileSharer';

/** Kept until the next export, as a browser may read it only once the user confirms the download. */
let lastDownload: string | null = null;

async function discard(): Promise<void> {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = null;
}

export const deviceFiles: FileSharer = {
  async shareCsv(parts) {
    await discard();
    lastDownload = URL.createObjectURL(new Blob([...parts], { type: CSV_MIME_TYPE }));
    const link = document.createElement('a');
    link.href = lastDownload;
    link.download = CSV_FILE_NAME;
    link.click();
  },
  discard,
};
