import { WEB_DIR } from './paths';
import { runCommand } from './runCommand';
import { buildWeb } from './web/build';

runCommand(async () => {
  const outDir = process.argv[2] ?? WEB_DIR;
  await buildWeb(outDir);
  console.log(`The web app in ${outDir} is up to date.`);
});
