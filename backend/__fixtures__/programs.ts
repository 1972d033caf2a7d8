import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { globSync } from 'tinyglobby';

// Throwaway copies of the programs that a server is hosted with, from Debian's packages.

/** PostgreSQL and PgBouncer must not run as root. */
const OWNER = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : null;

export const POSTGRES_BIN = path.dirname(
  globSync('/usr/lib/postgresql/*/bin/initdb', { absolute: true }).at(-1) ?? ''
);

/**
 * Goes before a command, to run it with a disk of `megabytes` at `folder`. The mount is in a namespace
 * of the command's own, which needs no rights and ends with it.
 */
export function onSmallDisk(folder: string, megabytes: number): string[] {
  const mount = `mount -t tmpfs -o size=${megabytes}m,mode=700 tmpfs "$0"`;
  const asOrdinaryUser = 'unshare --map-user=1000 --map-group=1000';
  return ['unshare', '-rm', 'sh', '-c', `${mount} && exec ${asOrdinaryUser} "$@"`, folder];
}

/** Takes all the room on such a disk, and gives the way to free it. */
export function fillDisk(pid: number, folder: string): () => void {
  const file = `/proc/${pid}/root${folder}/filler`;
  const { uid, gid } = statSync(path.dirname(file));
  const { stderr } = spawnSync('dd', ['if=/dev/zero', `of=${file}`, 'bs=4k', 'count=8k'], {
    uid,
    gid,
  });
  if (!stderr.includes('No space left')) throw new Error(`The disk did not fill: ${stderr}`);
  return () => void execFileSync('rm', [file], { uid, gid });
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export interface Program {
  port: number;
  pid: number;
  folder: string;
  stop(): Promise<void>;
}

async function startProgram(
  ready: RegExp,
  prepare: (place: { port: number; folder: string; run(...words: string[]): void }) => string[]
): Promise<Program> {
  const folder = mkdtempSync(path.join(tmpdir(), 'pause-program-'));
  if (OWNER) chownSync(folder, OWNER.uid, OWNER.gid);
  const options = {
    ...OWNER,
    cwd: folder,
    env: { NODE_ENV: 'test', PATH: process.env.PATH } as const,
  };
  const port = await freePort();
  const run = (name = '', ...args: string[]): void =>
    void execFileSync(name, args, { ...options, stdio: 'pipe' });
  const [name = '', ...args] = prepare({ port, folder, run });

  const child = spawn(name, args, options);
  const closed = once(child, 'close');
  let output = '';
  await new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => ready.test((output += chunk)) && resolve(null));
    closed.then(() => reject(new Error(`${name} ended: ${output}`)), reject);
  });
  async function stop(): Promise<void> {
    child.kill('SIGQUIT');
    await closed;
    rmSync(folder, { recursive: true });
  }
  return { port, pid: Number(child.pid), folder, stop };
}

/** It trusts the user `pause`, has a self-signed certificate, and a disk of 16 MB at `small/`. */
export function startPostgres(): Promise<Program> {
  return startProgram(/ready to accept connections/, ({ port, folder, run }) => {
    run(`${POSTGRES_BIN}/initdb`, '--no-sync', '-A', 'trust', '-U', 'pause', '-E', 'UTF8', 'data');
    const newCertificate = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=elsewhere.example';
    const files = '-keyout data/server.key -out data/server.crt';
    run('openssl', ...`${newCertificate} ${files}`.split(' '));
    run('mkdir', 'small');
    return [
      ...onSmallDisk(path.join(folder, 'small'), 16),
      ...`${POSTGRES_BIN}/postgres -D data -h 127.0.0.1 -p ${port} --ssl=on --fsync=off`.split(' '),
      '--unix-socket-directories=',
    ];
  });
}

/** With its defaults, which pool by session. */
export function startPgBouncer(postgres: Program): Promise<Program> {
  return startProgram(/process up/, ({ port, folder }) => {
    const settings = `[databases]
* = host=127.0.0.1 port=${postgres.port} user=pause
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
`;
    writeFileSync(path.join(folder, 'pgbouncer.ini'), settings);
    return ['/usr/sbin/pgbouncer', 'pgbouncer.ini'];
  });
}
