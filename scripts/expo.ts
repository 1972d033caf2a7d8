import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT } from './paths';

/** Runs Expo's CLI with no telemetry and no calls to Expo's servers. */
export async function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...options.env },
  });
  const stop = (): boolean => child.kill();
  process.once('exit', stop);
  const [code] = await once(child, 'close').finally(() => process.off('exit', stop));
  if (code !== 0) throw new Error(`"expo ${args[0]}" failed. Its output gives the reason.`);
}
