import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Handlebars from 'handlebars';

import { paletteFor } from '../../shared/palette';
import * as en from '../../src/i18n/locales/en';

const VALUES = {
  words: { ...en.app, web: en.pages.web },
  light: paletteFor('lime', 'light'),
  dark: paletteFor('lime', 'dark'),
};

const fillHtml = (html: string): string => Handlebars.compile(html, { strict: true })(VALUES);

const fillJson = (json: string): string =>
  JSON.stringify(JSON.parse(json), (_key, value: unknown) =>
    typeof value === 'string'
      ? Handlebars.compile(value, { strict: true, noEscape: true })(VALUES)
      : value
  );

const FILES = {
  'index.html': fillHtml,
  'auth-callback.html': fillHtml,
  'manifest.webmanifest': fillJson,
};

/** Puts the app's wording and colours into the files that came from public/. */
export async function fillPages(webDir: string): Promise<void> {
  for (const [name, fill] of Object.entries(FILES)) {
    const file = path.join(webDir, name);
    await writeFile(file, fill(await readFile(file, 'utf8')));
  }
}
