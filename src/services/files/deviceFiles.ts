import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { CSV_FILE_NAME, CSV_MIME_TYPE, type FileSharer } from './fileSharer';

// The cache is left out of the phone's own backup.
const csvFile = (): File => new File(Paths.cache, CSV_FILE_NAME);

export const deviceFiles: FileSharer = {
  async shareCsv(parts) {
    const file = csvFile();
    file.write(parts.join(''));
    // The file stays, as an Android app may read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType: CSV_MIME_TYPE });
  },
  async discard() {
    const file = csvFile();
    if (file.exists) file.delete();
  },
};
