import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folders: string[] = [];

afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export function writeFiles(folder: string, files: Record<string, string>) {
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), text);
  }
}

/** Removed when the test file ends. */
export function tempFolder(files: Record<string, string> = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'pause-test-'));
  folders.push(folder);
  writeFiles(folder, files);
  return folder;
}
