import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from '../expo';

/** Writes ios/ and android/ anew from app.config.ts. It needs neither platform's SDK. */
export async function generateNativeProjects(root: string): Promise<void> {
  // Prebuild lists Expo and React Native under "dependencies", where everyone who installs the
  // server would have to download them.
  const manifestFile = path.join(root, 'package.json');
  const manifest = await readFile(manifestFile);
  // The template inside the installed Expo, so that nothing is fetched.
  const template = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
  try {
    await runExpo(['prebuild', '--clean', '--no-install', '--template', template], {
      cwd: root,
      env: { ...process.env, EXPO_NO_GIT_STATUS: '1' },
    });
  } finally {
    await writeFile(manifestFile, manifest);
  }
}
