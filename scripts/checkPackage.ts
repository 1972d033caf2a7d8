import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { globSync } from 'tinyglobby';

import { name, version } from '../package.json';
import { CALLBACK_PATH } from '../shared/api/oauth';
import { WORKER_FILE } from '../src/services/device/offline/workerFile';
import { ROOT } from './paths';
import { runCommand } from './runCommand';

const SERVER_TIMEOUT_MS = 60_000;

function npm(args: string[], cwd: string): void {
  execFileSync('npm', args, { cwd, env: { ...process.env, HUSKY: '0' }, stdio: 'inherit' });
}

async function textAt(url: string): Promise<string> {
  const response = await fetch(url, { headers: { accept: 'text/html' } });
  assert.equal(response.status, 200, `${url} answered ${response.status}`);
  return response.text();
}

async function checkServes(command: string, home: string): Promise<void> {
  const server = spawn(command, {
    cwd: tmpdir(),
    env: { NODE_ENV: 'production', PATH: process.env.PATH, HOME: home, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: SERVER_TIMEOUT_MS,
  });
  const closed = once(server, 'close');
  try {
    const [firstLine] = await Promise.race([once(createInterface(server.stdout), 'line'), closed]);
    const url = /http:\S+/.exec(String(firstLine))?.[0];
    assert.ok(url, 'The command printed no address.');
    assert.match(await textAt(`${url}/settings`), /<script src=/);
    // One file left out of the package would stop the service worker from installing.
    const worker = await textAt(`${url}/${WORKER_FILE}`);
    const files = [...worker.matchAll(/\burl:"([^"]+)"/g)].map(([, file]) => file);
    assert.ok(files.includes('index.html'), 'The service worker lists no page.');
    for (const file of [...files, CALLBACK_PATH, 'health']) await textAt(`${url}/${file}`);
  } finally {
    server.kill();
  }
  assert.deepEqual(await closed, [0, null], 'The server did not stop cleanly.');
  const databases = globSync(`**/${name}/*.sqlite`, { cwd: home, dot: true });
  assert.equal(databases.length, 1, "The data is not in the user's data folder.");
}

function checkCopies(command: string, home: string): void {
  const run = (...args: string[]): string =>
    execFileSync(command, args, {
      cwd: home,
      env: { NODE_ENV: 'production', PATH: process.env.PATH, HOME: home },
      encoding: 'utf8',
    });
  assert.match(run('backup', 'pause.sqlite'), /^Copied 0 accounts to /);
  assert.match(run('restore', 'pause.sqlite'), /^Restored 0 accounts .*\n.* is kept as /);
}

async function checkInstall(source: string, home: string): Promise<void> {
  console.log(`Installing ${source}`);
  const prefix = path.join(home, 'programs');
  mkdirSync(prefix, { recursive: true });
  npm(['install', '--global', '--prefix', prefix, source], home);
  const phoneCode = globSync('**/node_modules/{expo,react-native}/package.json', { cwd: prefix });
  assert.deepEqual(phoneCode, [], 'The install brought Expo or React Native with it.');

  const command = path.join(prefix, 'bin', name);
  assert.equal(execFileSync(command, ['--version'], { encoding: 'utf8' }), `${version}\n`);
  assert.match(execFileSync(command, ['--help'], { encoding: 'utf8' }), /^Usage: /);
  assert.equal(spawnSync(command, ['--no-such-option']).status, 1);
  await checkServes(command, home);
  checkCopies(command, home);
}

runCommand(async () => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'pause-package-'));
  try {
    npm(['pack', '--pack-destination', scratch], ROOT);
    const tarball = path.join(scratch, `${name}-${version}.tgz`);
    await checkInstall(tarball, path.join(scratch, 'from-tarball'));
    await checkInstall(`git+${pathToFileURL(ROOT)}`, path.join(scratch, 'from-git'));
  } finally {
    rmSync(scratch, { recursive: true });
  }
  console.log('Both installs give a working command.');
});
