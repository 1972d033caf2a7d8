import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Environment } from '../settings';
import { createPostgresDatabase } from './database';

export interface ServerProcess {
  /** The address that it printed. */
  url: string;
  pid: number;
  output(): string;
  /** Gives the exit code, or null if the signal itself ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a server on a free loopback port. Rejects with its output if it ends first. */
export function startProcess(
  env: Environment,
  entry = path.join(__dirname, 'main.ts'),
  wrapper: string[] = []
): Promise<ServerProcess> {
  const [command, ...args] = [...wrapper, process.execPath, '--import', 'tsx', entry];
  const child = spawn(command, args, {
    env: { NODE_ENV: 'production', PATH: process.env.PATH, PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };
  return new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const url = /running at (\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, pid: Number(child.pid), output: () => output, stop });
    });
    closed.then(() => reject(new Error(`Exit code ${child.exitCode}: ${output}`)), reject);
  });
}

export interface Storage {
  location: { dataDir: string; databaseUrl: string | null };
  env: Environment;
  remove(): Promise<void>;
}

/** Lasting storage for server processes: PostgreSQL with TEST_DATABASE_URL, or else a folder. */
export async function createStorage(): Promise<Storage> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'pause-server-'));
  const postgres = process.env.TEST_DATABASE_URL ? await createPostgresDatabase() : null;
  return {
    location: { dataDir, databaseUrl: postgres?.url ?? null },
    env: { DATA_DIR: dataDir, DATABASE_URL: postgres?.url },
    async remove() {
      await postgres?.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}
