import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { JSONReport } from '@playwright/test/reporter';

import { scripts } from '../package.json';
import { findUnrunTests } from './checks/unrunTests';
import { ROOT } from './paths';
import { runCommand } from './runCommand';

/** Asks the runner behind an npm script which files it would run. */
function filesRunBy(script: string, command: string): string[] {
  const ask = (options: string): string =>
    execSync(`npm run --silent --ignore-scripts ${script} -- ${options}`, {
      cwd: ROOT,
      maxBuffer: 1e8,
    }).toString();
  if (command.includes('jest')) return JSON.parse(ask('--listTests --json'));
  const { config, suites }: JSONReport = JSON.parse(ask('--list --reporter json'));
  return suites.map(({ file }) => path.join(config.rootDir, file));
}

runCommand(async () => {
  const ci = readFileSync(path.join(ROOT, '.ci', 'run'), 'utf8');
  const inCi = new Set(ci.match(/(?<=npm (run )?)test[\w:]*/g));
  const run = Object.entries(scripts).flatMap(([script, command]) =>
    inCi.has(script) ? filesRunBy(script, command) : []
  );
  const unrun = await findUnrunTests(ROOT, new Set(run));
  if (unrun.length > 0) throw new Error(`Nothing in .ci/run runs these:\n${unrun.join('\n')}`);
  console.log(`CI runs all ${new Set(run).size} test files.`);
});
