import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { pullFrom, pushTo } from './__fixtures__/client';
import { createStorage, startProcess } from './__fixtures__/process';
import type { ServerProcess, Storage } from './__fixtures__/process';
import { anUrge } from './__fixtures__/records';
import { newCredentials } from './__fixtures__/suite';
import { Flow, send, signInThroughPage } from './__fixtures__/visitor';
import type { Environment } from './settings';

let storage: Storage;
let running: ServerProcess[];
beforeEach(async () => {
  storage = await createStorage();
  running = [];
});
afterEach(async () => {
  await Promise.all(running.map(({ stop }) => stop('SIGKILL')));
  await storage.remove();
});

async function start(env: Environment = {}) {
  const server = await startProcess({ ...storage.env, ...env });
  running.push(server);
  return server;
}

test('on a free port, sign-in returns to either name of this machine', async () => {
  const { url, output } = await start();
  expect(output()).toMatch(/^Impulse Spending Pause is running at http:\/\/localhost:\d+\n$/);
  for (const origin of [url, url.replace('localhost', '127.0.0.1')]) {
    const flow = new Flow({ redirect_uri: `${origin}/auth/callback` });
    expect((await send(origin, flow.url())).status).toBe(200);
  }
});

test('an answered write outlives a kill', async () => {
  const first = await start();
  const device = await signInThroughPage(first.url, newCredentials(), 'create');
  const urge = anUrge();
  await pushTo(first.url, device, { urges: [urge] });
  await first.stop('SIGKILL');
  expect((await pullFrom((await start()).url, device)).urges).toEqual([urge]);
});

test.each(['SIGTERM', 'SIGINT'] as const)(
  '%s lets a request finish, and waits for no silent connection',
  async (signal) => {
    const { url, stop } = await start();
    const { headers } = await signInThroughPage(url, newCredentials(), 'create');
    const { port } = new URL(url);
    const silent = connect(Number(port), '127.0.0.1');
    const push = request(`http://127.0.0.1:${port}/sync`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(push, 'continue');

    const stopped = stop(signal);
    const isListening = () =>
      fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false
      );
    while (await isListening()) await setTimeout(10);
    if (signal === 'SIGINT') void stop(signal);
    push.end(JSON.stringify({ urges: [anUrge()] }));
    const [response] = await once(push, 'response');
    expect([response.statusCode, await stopped]).toEqual([200, 0]);
    silent.destroy();
  }
);

test('a new RESTORE_ID ends every sign-in once, and keeps the data', async () => {
  const owner = newCredentials();
  const urge = anUrge();
  const original = await start();
  const before = await signInThroughPage(original.url, owner, 'create');
  await pushTo(original.url, before, { urges: [urge] });
  await original.stop();

  const restored = await start({ RESTORE_ID: 'march' });
  await expect(pullFrom(restored.url, before)).rejects.toThrow(/^401/);
  const after = await signInThroughPage(restored.url, owner);
  await restored.stop();

  const restarted = await start({ RESTORE_ID: 'march' });
  expect((await pullFrom(restarted.url, after)).urges).toEqual([urge]);
});

test('says why it cannot start', async () => {
  const { port } = new URL((await start()).url);
  await expect(start({ PORT: port })).rejects.toThrow(/Exit code 1: .*port is in use/);
  await expect(start({ PORT: 'any' })).rejects.toThrow(/Exit code 1: PORT must be/);
  await expect(start({ DATABASE_URL: '', DATA_DIR: __filename })).rejects.toThrow(
    /Exit code 1: Cannot open the database in DATA_DIR/
  );
  // No PostgreSQL has its socket in the test's own folder.
  const DATABASE_URL = `postgres://me:hunter2@/pause?host=${storage.location.dataDir}`;
  await expect(start({ DATABASE_URL })).rejects.toThrow(
    /^Exit code 1: Cannot open the database at DATABASE_URL: (?!.*hunter2)/
  );
});
