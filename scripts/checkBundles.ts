import { findTrackers } from './checks/trackers';
import { runExpo } from './expo';
import { BUNDLES_DIR, WEB_DIR } from './paths';
import { runCommand } from './runCommand';
import { buildWeb } from './web/build';

runCommand(async () => {
  await buildWeb(WEB_DIR);
  await runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', BUNDLES_DIR]);
  const trackers = await findTrackers(BUNDLES_DIR);
  if (trackers.length > 0) {
    throw new Error(`The app promises no tracking, but it holds:\n${trackers.join('\n')}`);
  }
  console.log('No analytics, ads or crash reporting in the iOS, Android or web bundles.');
});
