import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from '../../../scripts/runCommand';
import { buildBundle } from './bundles';
import { DEVICES, type Os } from './devices';
import { photographContactSheets, PICTURES_DIR } from './pictures/contactSheet';

function runPlaywright(args: string[]): void {
  const config = path.join(__dirname, '..', 'playwright.config.ts');
  const command = [require.resolve('@playwright/test/cli'), 'test', '--config', config, ...args];
  process.exitCode = spawnSync(process.execPath, command, { stdio: 'inherit' }).status ?? 1;
}

/** The systems of the devices that `--project` names, or both. */
function systemsIn(args: string[]): Set<Os> {
  const words = args.flatMap((arg) => arg.split('='));
  const devices = Object.entries(DEVICES).filter(
    ([name]) => !words.includes('--project') || words.includes(name)
  );
  return new Set(devices.map(([, device]) => device.os));
}

// `--png` is ours. Every other argument is Playwright's, whose projects are the devices.
runCommand(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--list')) return runPlaywright(args);

  for (const os of systemsIn(args)) await buildBundle(os);
  await rm(PICTURES_DIR, { recursive: true, force: true });
  runPlaywright(args.filter((arg) => arg !== '--png'));
  const pictures = args.includes('--png') ? await photographContactSheets() : [PICTURES_DIR];
  console.log(`Pictures:\n${pictures.join('\n')}`);
});
