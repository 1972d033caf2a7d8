import { randomUUID } from 'node:crypto';

import { createTestServer, type TestServer } from '../../../backend/__fixtures__/server';
import { Visitor } from '../../../backend/__fixtures__/visitor';
import type { Contents } from '../../../src/__fixtures__/records';
import { API_URL } from '../runner/bundles';
import type { PhoneDriver } from '../runner/driver';
import { networkOf } from '../runner/modules/networking';
import { browserOf } from '../runner/modules/webBrowser';
import { launchWith, SETTINGS, test as base } from './journey';
import { words } from './language';

const PASSWORD = 'a long enough password';
export const SYNC_MS = 3000;

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Fills in the hosted page that the app has just opened, and lets the first sync run. */
export async function finishSignIn(
  phone: PhoneDriver,
  email: string,
  intent: 'create' | 'sign-in'
) {
  const { page } = browserOf(phone);
  if (!page) throw new Error('The app has opened no page.');
  const visitor = new Visitor(networkOf(phone).server!);
  await visitor.open(page.url.slice(API_URL.length));
  await visitor.submit({ email, password: PASSWORD, intent });
  while (!visitor.page.headers.location?.includes('code=')) {
    const { location } = visitor.page.headers;
    if (location) await visitor.open(location);
    else if (visitor.recoveryCode) await visitor.submit();
    else throw new Error(`Sign-in stopped at "${visitor.heading}".`);
  }
  page.close(visitor.page.headers.location);
  await phone.advance(SYNC_MS);
}

export async function launchSignedIn(
  phone: PhoneDriver,
  contents: Contents,
  ...account: [email: string, intent: 'create' | 'sign-in']
) {
  await launchWith(phone, { ...contents, isPro: true });
  await phone.tap(SETTINGS, words.backup.signIn);
  await finishSignIn(phone, ...account);
}

export async function setOnline(phone: PhoneDriver, isOnline: boolean) {
  await phone.changeSettings({ isOnline });
  await phone.advance(SYNC_MS);
}

export async function deleteAllData(phone: PhoneDriver) {
  const { label, word, confirm } = words.deleteAll;
  await phone.tap(SETTINGS, words.settings.deleteAll);
  await phone.type(label.replace('{{word}}', word), word);
  await phone.tap(confirm);
  await phone.advance(SYNC_MS);
}

/** `server` is the real backup server, on `phone`'s clock and network. */
export const test = base.extend<{ server: TestServer }>({
  server: [
    async ({ phone }, provide) => {
      const server = await createTestServer({ clock: () => phone.now });
      networkOf(phone).server = server.app;
      await provide(server);
      await server.close();
    },
    { auto: true },
  ],
});
