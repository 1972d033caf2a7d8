import { glob } from 'tinyglobby';

import { LANGUAGE_CODES, type Language } from '../../src/i18n/languages';

export async function byLanguage<Value>(
  valueFor: (language: Language) => Value | Promise<Value>
): Promise<Record<string, Value>> {
  const entries = LANGUAGE_CODES.map(async (language) => [language, await valueFor(language)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Metro names a chunk after its file. */
export async function scriptOf(chunk: Language | 'lazyModules', webDir: string): Promise<string> {
  const [script] = await glob(`_expo/**/${chunk}-*.js`, { cwd: webDir });
  if (!script) throw new Error(`The build has no script for ${chunk}.`);
  return script;
}
