import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import * as english from '../src/i18n/locales/en';
import { translationProblems } from './checks/translations';
import { ROOT } from './paths';
import { runCommand } from './runCommand';

const LOCALES = path.join(ROOT, 'src', 'i18n', 'locales');

const present = readdirSync(LOCALES).flatMap((file) => /^(.+)\.ts$/.exec(file)?.[1] ?? []);

async function problemsIn(language: string): Promise<string[]> {
  const file = path.join(LOCALES, `${language}.ts`);
  const { app = {}, pages = {} } = await import(pathToFileURL(file).href);
  return translationProblems({ app: english.app, pages: english.pages }, { app, pages }, language);
}

// Checks the languages named, or else all of them.
runCommand(async () => {
  const named = process.argv.slice(2);
  const languages = named.length > 0 ? named : present;
  const problems: string[] = [];
  for (const language of languages) {
    problems.push(...(await problemsIn(language)).map((problem) => `${language}: ${problem}`));
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log(`Complete: ${languages.join(', ')}.`);
});
