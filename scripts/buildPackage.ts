import { build } from 'esbuild';

import { bin, dependencies } from '../package.json';
import { ROOT, WEB_DIR } from './paths';
import { runCommand } from './runCommand';
import { buildWeb } from './web/build';

runCommand(async () => {
  await buildWeb(WEB_DIR);
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['scripts/cli.ts'],
    outfile: bin['impulse-spending-pause'],
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Only native modules are installed. The rest is bundled, at the versions that were tested.
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
});
