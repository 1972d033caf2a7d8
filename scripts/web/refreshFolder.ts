import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const STAMP_FILE = '.fingerprint';

/**
 * Has `fill` make the folder anew, unless it was last made from the same fingerprint. The new
 * contents are moved in only when complete, so a failure leaves the last good build in place.
 */
export async function refreshFolder(
  folder: string,
  fingerprint: string,
  fill: (emptyFolder: string) => Promise<void>
): Promise<void> {
  const stamp = path.join(folder, STAMP_FILE);
  if (existsSync(stamp)) {
    if ((await readFile(stamp, 'utf8')) === fingerprint) return;
  } else if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} holds files that are not a build. Empty it or name another folder.`);
  }

  await mkdir(path.dirname(folder), { recursive: true });
  // Beside the folder, because a rename cannot cross file systems.
  const scratch = await mkdtemp(`${folder}.tmp-`);
  const next = path.join(scratch, 'next');
  try {
    await mkdir(next);
    await fill(next);
    await writeFile(path.join(next, STAMP_FILE), fingerprint);
    if (existsSync(folder)) await rename(folder, path.join(scratch, 'previous'));
    await rename(next, folder);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
