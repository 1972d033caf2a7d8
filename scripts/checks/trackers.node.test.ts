import path from 'node:path';

import { buildSync } from 'esbuild';

import { tempFolder } from '../__fixtures__/tempFolder';
import { findTrackers } from './trackers';

/** A minified bundle, with its source map, of an app that imports one package. */
function exportOf(packageName: string, appCode = '') {
  const project = tempFolder({
    [`node_modules/${packageName}/index.js`]: 'globalThis.started = true;',
    'app.js': `import '${packageName}';${appCode}`,
  });
  const outdir = path.join(project, 'out');
  const entryPoints = [path.join(project, 'app.js')];
  buildSync({ entryPoints, outdir, bundle: true, minify: true, sourcemap: true });
  return outdir;
}

it.each([
  '@sentry/react-native',
  '@react-native-firebase/crashlytics',
  'react-native-google-mobile-ads',
  'expo-insights',
  'posthog-js',
])('finds %s', async (name) => {
  expect(await findTrackers(exportOf(name))).toEqual([`${name} in app.js`]);
});

it('finds a pasted snippet by its host', async () => {
  const out = exportOf('zustand', `globalThis.src = 'https://www.googletagmanager.com/gtag/js';`);
  expect(await findTrackers(out)).toEqual(['googletagmanager.com in app.js']);
});

it.each(['unicode-segmenter', 'threads'])('passes %s', async (name) => {
  expect(await findTrackers(exportOf(name))).toEqual([]);
});

it('fails when it has nothing to read', async () => {
  await expect(findTrackers(tempFolder())).rejects.toThrow('no bundle');
  await expect(findTrackers(tempFolder({ 'app.hbc': '' }))).rejects.toThrow('app.hbc.map');
});
