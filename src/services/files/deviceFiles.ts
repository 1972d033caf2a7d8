import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { COPY_FILE_START, CSV_FILE_NAME, type FileAccess } from './fileAccess';

/** Where expo-document-picker puts its copies. */
const PICKER_FOLDER = 'DocumentPicker';

function removeFromCache(...names: string[]): void {
  for (const entry of Paths.cache.list()) {
    if (names.some((name) => entry.name.startsWith(name))) entry.delete();
  }
}

export const deviceFiles: FileAccess = {
  async share({ name, mimeType, parts }) {
    removeFromCache(CSV_FILE_NAME, COPY_FILE_START);
    // The cache is left out of the phone's own backup.
    const file = new File(Paths.cache, name);
    file.write(parts.join(''));
    // The file stays, as an Android app may read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType });
  },
  async pick() {
    // Any type, since Android apps disagree about what a CSV's is.
    const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!picked) return null;
    const file = new File(picked.uri);
    return {
      name: picked.name,
      size: file.size,
      bytes: () => file.bytes(),
      release: () => removeFromCache(PICKER_FOLDER),
    };
  },
  discard: async () => removeFromCache(CSV_FILE_NAME, COPY_FILE_START, PICKER_FOLDER),
};
