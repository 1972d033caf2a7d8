import { networkInterfaces } from 'node:os';

import { serve } from '../backend/serve';
import { LINK_SCHEME } from '../shared/api/oauth';
import { runExpo } from './expo';
import { DATA_DIR } from './paths';
import { phoneNetwork } from './phone/network';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { host, metroPort, serverEnv } = phoneNetwork(process.env, networkInterfaces());
  const { url } = await serve({ env: serverEnv, defaultDataDir: DATA_DIR });
  console.log(
    'That is the backup server. A phone on the same network can sign in to it.\n' +
      'So can anyone else there, and nothing is encrypted: use a password made up for testing.'
  );
  await runExpo(['start', '--port', metroPort, '--scheme', LINK_SCHEME, ...process.argv.slice(2)], {
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  // Expo reads Ctrl+C as a key, so the server gets no signal of its own.
  process.emit('SIGTERM', 'SIGTERM');
});
