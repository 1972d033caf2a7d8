import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';

import { PRELOAD_LANGUAGE } from '../../shared/preloadLanguage';
import { LANGUAGE_CODES, type Language } from '../../src/i18n/languages';

export async function byLanguage<Value>(
  valueFor: (language: Language) => Value | Promise<Value>
): Promise<Record<string, Value>> {
  const entries = LANGUAGE_CODES.map(async (language) => [language, await valueFor(language)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Metro names a chunk after its file. */
export async function scriptOf(language: Language, webDir: string): Promise<string> {
  const [script] = await glob(`_expo/**/${language}-*.js`, { cwd: webDir });
  if (!script) throw new Error(`The build has no script for the language ${language}.`);
  return script;
}

/** Ahead of the style sheets, which a script in the page would wait for. */
export async function addLanguagePreload(webDir: string): Promise<void> {
  const scripts = await byLanguage((language) => scriptOf(language, webDir));
  const data = Object.entries(scripts).map(([language, file]) => ` data-${language}="/${file}"`);
  const tag = `<script${data.join('')}>${PRELOAD_LANGUAGE}</script>`;
  const file = path.join(webDir, 'index.html');
  const page = await readFile(file, 'utf8');
  await writeFile(
    file,
    page.replace('</title>', (title) => title + tag)
  );
}
