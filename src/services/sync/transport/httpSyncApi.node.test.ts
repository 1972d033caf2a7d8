import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpSyncApi } from './httpSyncApi';
import { SignInRequired } from './syncApi';

const caller = { token: 'token' };
const NO_CHANGES = { urges: [], categories: [], settings: null };

let server: Server;

async function apiServedBy(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpSyncApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('gives up on a silent server after 15 s', async () => {
  const api = await apiServedBy(() => undefined);
  const failure = await api
    .pull({ since: null, checkpoint: null }, caller)
    .catch((error: unknown) => error);
  expect(failure).toMatchObject({ message: 'timeout of 15000ms exceeded' });
});

test('a 503 is a failure that asks for no sign-in', async () => {
  const api = await apiServedBy((_request, response) => response.writeHead(503).end());
  const failure = await api
    .pull({ since: null, checkpoint: null }, caller)
    .catch((error: unknown) => error);
  expect(failure).toMatchObject({ status: 503 });
  expect(failure).not.toBeInstanceOf(SignInRequired);
});

test('a Wi-Fi login page passes for no answer', async () => {
  const api = await apiServedBy((_request, response) => response.end('<h1>Accept the terms</h1>'));
  const outcomes = await Promise.allSettled([
    api.pull({ since: null, checkpoint: null }, caller),
    api.push(NO_CHANGES, caller),
    api.deleteAll('2027-01-01T00:00:00.000Z', caller),
    api.deleteAccount(caller),
    api.countRecords(caller),
    api.revoke(caller),
    api.serverNow(),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(Array(7).fill('rejected'));
});
