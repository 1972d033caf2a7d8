import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

import { paletteFor } from '../../shared/palette';
import { tempFolder } from '../__fixtures__/tempFolder';
import { ROOT } from '../paths';
import { fillPages } from './fillPages';

const COLOUR = /#[\da-f]{6}([\da-f]{2})?\b|['"]#[\da-f]{3}['"]|\b(rgb|hsl)a?\(/gi;
const read = (...parts: string[]) => readFileSync(path.resolve(ROOT, ...parts), 'utf8');
const folder = tempFolder();

test('the page and its manifest get their wording and colours from the app', async () => {
  cpSync(path.join(ROOT, 'public'), folder, { recursive: true });
  await fillPages(folder);
  expect(read(folder, 'index.html')).toContain(`content="${paletteFor('lime', 'light').page}"`);
  expect(read(folder, 'auth-callback.html')).toContain('<h1 id="heading">Back to the app</h1>');
  expect(JSON.parse(read(folder, 'manifest.webmanifest'))).toMatchObject({
    name: 'Impulse Spending Pause',
    theme_color: paletteFor('lime', 'dark').page,
    shortcuts: [{ name: 'Park an urge' }],
  });
});

test('no colour is written outside the palette', () => {
  const sources = globSync(
    ['{src,shared,backend,public}/**/*.{ts,tsx,css,html,webmanifest}', '*.{ts,tsx,js}'],
    { cwd: ROOT, ignore: ['**/*.test.*', 'shared/palette.ts'] }
  );
  expect(sources).toContain('src/theme/page.css');
  expect(sources.filter((file) => read(file).match(COLOUR))).toEqual([]);
});

test('the icons were drawn with today’s palette', () => {
  const { accent, page } = paletteFor('lime', 'dark');
  expect(read('public/icons/favicon.svg').match(COLOUR)).toEqual([accent, page]);
});
