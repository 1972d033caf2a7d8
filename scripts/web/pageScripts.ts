import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';
import { getManifest } from 'workbox-build';

import { EARLY_SCRIPT, LOCALE_DATA_FILE } from '../../shared/earlyScript';
import { languageFile } from '../../src/i18n/languageFile';
import { manifestFile } from '../../src/services/device/language/manifestFile';
import { WORKER_FILE } from '../../src/services/device/offline/workerFile';
import { ROOT } from '../paths';
import { byLanguage, scriptOf } from './chunks';

const FOR_BROWSERS = {
  absWorkingDir: ROOT,
  bundle: true,
  minify: true,
  target: 'es2020',
  resolveExtensions: ['.web.ts', '.web.js', '.ts', '.js'],
} satisfies BuildOptions;

/** Ahead of the style sheets, which a script in the page would wait for. */
export async function addEarlyScript(webDir: string): Promise<void> {
  await build({
    ...FOR_BROWSERS,
    entryPoints: ['src/services/device/language/loadLocaleData.web.ts'],
    outfile: path.join(webDir, LOCALE_DATA_FILE),
  });
  const scripts = {
    ...(await byLanguage((language) => scriptOf(language, webDir))),
    later: await scriptOf('lazyModules', webDir),
  };
  const data = Object.entries(scripts).map(([name, file]) => ` data-${name}="/${file}"`);
  const tag = `<script${data.join('')}>${EARLY_SCRIPT}</script>`;
  const file = path.join(webDir, 'index.html');
  const page = await readFile(file, 'utf8');
  await writeFile(
    file,
    page.replace('</title>', (title) => title + tag)
  );
}

/** The script of public/auth-callback.html, where the sign-in popup lands. */
export async function writeSignInScript(webDir: string): Promise<void> {
  const words = await byLanguage((language) => languageFile(language).pages.web.returning);
  await build({
    ...FOR_BROWSERS,
    entryPoints: ['src/services/sync/account/completeSignIn.web.ts'],
    outfile: path.join(webDir, 'auth-callback.js'),
    define: { PAGE_WORDS: JSON.stringify(words) },
  });
}

/** Lists every file now in the folder for the worker to cache, with each language's apart. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is in the path of libraries' images.
    globIgnores: ['auth-callback.*', `${WORKER_FILE}*`, '**/*.{br,gz}'],
    dontCacheBustURLsMatching: /^_expo\/static\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const languageFiles = await byLanguage(async (language) => {
    const names = [await scriptOf(language, webDir), manifestFile(language)];
    return manifestEntries.filter(({ url }) => names.includes(url));
  });
  const ofAnyLanguage = new Set(Object.values(languageFiles).flat());
  const buildId = createHash('sha256')
    .update(JSON.stringify(manifestEntries))
    .digest('hex')
    .slice(0, 16);
  await build({
    ...FOR_BROWSERS,
    entryPoints: ['src/services/device/offline/serviceWorker.ts'],
    outfile: path.join(webDir, WORKER_FILE),
    define: {
      BUILD_FILES: JSON.stringify(manifestEntries.filter((entry) => !ofAnyLanguage.has(entry))),
      LANGUAGE_FILES: JSON.stringify(languageFiles),
      BUILD_ID: JSON.stringify(buildId),
    },
  });
}
