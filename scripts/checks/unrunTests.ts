import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';

const NAMED_AS_TEST = /\.(test|spec|journey|postgres)\.[cm]?[jt]sx?$/;
const DECLARES_TEST = /^(describe|it|test)(\.(each|describe|fail|only|skip))?\(/m;
const GENERATED = ['**/node_modules/**', '{dist,ios,android,coverage,test-results}/**'];

/** The files under `root` that are named as tests or declare some, and are not among `run`. */
export async function findUnrunTests(root: string, run: Set<string>): Promise<string[]> {
  const unrun: string[] = [];
  for (const file of await glob('**/*.{js,jsx,mjs,cjs,ts,tsx}', { cwd: root, ignore: GENERATED })) {
    const absolute = path.join(root, file);
    if (run.has(absolute)) continue;
    if (NAMED_AS_TEST.test(file) || DECLARES_TEST.test(await readFile(absolute, 'utf8'))) {
      unrun.push(file);
    }
  }
  return unrun.sort();
}
