import { serve } from '../backend/serve';
import { readSettings } from '../backend/settings';
import { DATA_DIR, WEB_DIR } from './paths';
import { runCommand } from './runCommand';
import { buildWeb } from './web/build';

runCommand(async () => {
  // A wrong setting is reported now, not after a build.
  readSettings(process.env, DATA_DIR);
  await buildWeb(WEB_DIR);
  await serve({ env: process.env, webDir: WEB_DIR, defaultDataDir: DATA_DIR });
});
