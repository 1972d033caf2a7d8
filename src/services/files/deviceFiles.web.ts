import { getDocumentAsync } from 'expo-document-picker';

import type { FileAccess } from './fileAccess';

/** Kept until the next download, as a browser may read it only once the user confirms it. */
let lastDownload: string | null = null;

async function discard(): Promise<void> {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = null;
}

export const deviceFiles: FileAccess = {
  async share({ name, mimeType, parts }) {
    await discard();
    lastDownload = URL.createObjectURL(new Blob([...parts], { type: mimeType }));
    const link = document.createElement('a');
    link.href = lastDownload;
    link.download = name;
    link.click();
  },
  async pick() {
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked?.file) return null;
    const { file, uri } = picked;
    return {
      name: file.name,
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
  discard,
};
