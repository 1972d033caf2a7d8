// npm runs this after every install, including ones without tsx, so it is plain JavaScript.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// npm sets this while it makes a package from a git URL, where it runs "prepare" but not "prepack".
if (process.env._PACOTE_NO_PREPARE_) {
  execSync('npm run prepack --global=false', { stdio: 'inherit' });
} else if (existsSync('.git') && existsSync('node_modules/husky')) {
  const { default: installHooks } = await import('husky');
  installHooks();
}
