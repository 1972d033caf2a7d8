import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';

const INPUTS = [
  '{assets,public,shared,src,scripts/web}/**',
  '*.{ts,tsx,js,json}',
  '.env*',
  '!**/*.test.*',
  '!**/__fixtures__/**',
];

/** Changes whenever a build would. It reads contents, as a checkout does not keep dates. */
export async function fingerprint(
  root: string,
  env: Record<string, string | undefined>
): Promise<string> {
  const inlinedSettings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlinedSettings.sort()));
  for (const file of (await glob(INPUTS, { cwd: root })).sort()) {
    hash.update(`\0${file}\0`).update(await readFile(path.join(root, file)));
  }
  return hash.digest('hex');
}
