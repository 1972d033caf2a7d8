import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Handlebars from 'handlebars';

import { paletteFor } from '../../shared/palette';
import { languageFile } from '../../src/i18n/languageFile';
import { LANGUAGE_CODES, type Language } from '../../src/i18n/languages';
import { manifestFile } from '../../src/services/device/language/manifestFile';
import { ROOT } from '../paths';

function valuesIn(language: Language): object {
  const { app, pages } = languageFile(language);
  return {
    language,
    words: { ...app, web: pages.web },
    light: paletteFor('lime', 'light'),
    dark: paletteFor('lime', 'dark'),
  };
}

const fillJson = (json: string, values: object): string =>
  JSON.stringify(JSON.parse(json), (_key, value: unknown) =>
    typeof value === 'string'
      ? Handlebars.compile(value, { strict: true, noEscape: true })(values)
      : value
  );

/** Puts the app's wording and colours into the files that came from public/. */
export async function fillPages(webDir: string): Promise<void> {
  const read = (name: string): Promise<string> => readFile(path.join(webDir, name), 'utf8');
  const write = (name: string, text: string): Promise<void> =>
    writeFile(path.join(webDir, name), text);

  const mark = await readFile(path.join(ROOT, 'assets', 'mark.svg'), 'utf8');
  // Their scripts change the language once they run.
  for (const page of ['index.html', 'auth-callback.html']) {
    const fill = Handlebars.compile(await read(page), { strict: true });
    await write(page, fill({ ...valuesIn('en'), mark }));
  }
  const manifest = await read(manifestFile('en'));
  for (const language of LANGUAGE_CODES) {
    await write(manifestFile(language), fillJson(manifest, valuesIn(language)));
  }
}
