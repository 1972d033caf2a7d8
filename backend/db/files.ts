import { closeSync, fsyncSync, openSync } from 'node:fs';
import path from 'node:path';

function flush(target: string, flags: string): void {
  const descriptor = openSync(target, flags);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Makes a file, and its place in its folder, outlast a power cut. */
export function flushToDisk(file: string): void {
  flush(file, 'r+');
  // Windows cannot open a folder.
  if (process.platform !== 'win32') flush(path.dirname(file), 'r');
}
