import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from '../../../scripts/runCommand';
import { buildBundle } from './bundles';
import { DEVICES } from './devices';
import { photographContactSheets, PICTURES_DIR } from './pictures/contactSheet';

/** `--png` is ours. Every other argument is Playwright's, whose projects are the devices. */
runCommand(async () => {
  const args = process.argv.slice(2).filter((arg) => arg !== '--png');
  const words = args.flatMap((arg) => arg.split('='));
  const devices = Object.entries(DEVICES).filter(
    ([name]) => !words.includes('--project') || words.includes(name)
  );
  for (const os of new Set(devices.map(([, device]) => device.os))) await buildBundle(os);

  await rm(PICTURES_DIR, { recursive: true, force: true });
  const config = path.join(__dirname, '..', 'playwright.config.ts');
  const command = [require.resolve('@playwright/test/cli'), 'test', '--config', config, ...args];
  process.exitCode = spawnSync(process.execPath, command, { stdio: 'inherit' }).status ?? 1;

  const pictures = process.argv.includes('--png')
    ? await photographContactSheets()
    : [PICTURES_DIR];
  console.log(`Pictures:\n${pictures.join('\n')}`);
});
