import { rm } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from '../expo';
import { ROOT } from '../paths';
import { addCompileHints } from './compileHints';
import { fillPages } from './fillPages';
import { fingerprint } from './fingerprint';
import { addEarlyScript, writeServiceWorker, writeSignInScript } from './pageScripts';
import { precompress } from './precompress';
import { refreshFolder } from './refreshFolder';

/** Makes `outDir` hold the production web app. Does nothing if it already does. */
export async function buildWeb(outDir: string): Promise<void> {
  await refreshFolder(path.resolve(outDir), await fingerprint(ROOT, process.env), async (dir) => {
    console.error('Building the web app. This takes a minute or two.');
    // Expo's progress goes to stderr, as `npm pack` gives its result on stdout.
    await runExpo(['export', '--platform', 'web', '--output-dir', dir], {
      stdio: ['ignore', process.stderr, process.stderr],
    });
    // It describes phone bundles for Expo's update service.
    await rm(path.join(dir, 'metadata.json'));
    await fillPages(dir);
    await addEarlyScript(dir);
    await addCompileHints(dir);
    await writeSignInScript(dir);
    await writeServiceWorker(dir);
    await precompress(dir);
  });
}
