import { randomUUID } from 'node:crypto';

import { createTestServer, type TestServer, type TestServerOptions } from './server';
import type { Credentials } from './visitor';

export interface Suite extends TestServer {
  /** The server's clock, which stands still until a test moves it. */
  time: { now: number };
}

/** One server for the enclosing `describe`, filled in before its first test. */
export function suiteServer(options: TestServerOptions = {}): Suite {
  const time = { now: Date.parse('2027-02-01T12:00:00.000Z') };
  const suite = { time } as Suite;
  beforeAll(async () => {
    Object.assign(suite, await createTestServer({ clock: () => time.now, ...options }));
  });
  afterAll(() => suite.close());
  return suite;
}

export function newCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'a quiet long password' };
}

export async function syncStatus({ app }: TestServer, token: string): Promise<number> {
  const headers = { authorization: `Bearer ${token}` };
  return (await app.inject({ url: '/sync', headers })).statusCode;
}
