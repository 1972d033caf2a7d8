import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Script } from 'node:vm';

import { runExpo } from '../../../scripts/expo';
import { ROOT } from '../../../scripts/paths';
import { fingerprint } from '../../../scripts/web/fingerprint';
import { refreshFolder } from '../../../scripts/web/refreshFolder';
import type { Os } from './devices';

/** Compiled into the bundles. Requests to it are answered in this process. */
export const API_URL = 'https://backup.test';

const folderOf = (os: Os): string => path.join(ROOT, 'dist', 'phone', os);

/** Exports the release bundle as readable JavaScript, unless its sources are unchanged. */
export async function buildBundle(os: Os): Promise<void> {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: API_URL };
  await refreshFolder(folderOf(os), await fingerprint(ROOT, env), (folder) => {
    console.log(`Building the ${os} bundle.`);
    const args = ['--platform', os, '--no-bytecode', '--no-minify', '--output-dir', folder];
    return runExpo(['export', ...args], { env, stdio: ['ignore', 'ignore', 'inherit'] });
  });
}

const compiled: Partial<Record<Os, Script>> = {};

export function loadBundle(os: Os): Script {
  const read = (file: string): string => readFileSync(file, 'utf8');
  const { fileMetadata } = JSON.parse(read(path.join(folderOf(os), 'metadata.json')));
  const filename = path.join(folderOf(os), fileMetadata[os].bundle);
  return (compiled[os] ??= new Script(read(filename), { filename }));
}
