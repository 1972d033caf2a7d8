import { cp, rm } from 'node:fs/promises';

import { administer } from '../../backend/__fixtures__/database';
import { createStorage, startProcess, type Storage } from '../../backend/__fixtures__/process';
import { WEB_DIR } from '../../scripts/paths';
import type { Contents } from '../../src/__fixtures__/records';
import { expect, newEmail, test as base, type AppPage } from './app';

interface Server {
  url: string;
  /** Copies the database behind the server's back. Resolves to a function that puts it back. */
  takeCopy(): Promise<() => Promise<void>>;
}

/** `from` and `to` are suffixes of the database's own name. */
async function moveDatabase({ location }: Storage, from: string, to: string) {
  if (location.databaseUrl) {
    const name = new URL(location.databaseUrl).pathname.slice(1);
    await administer(`drop database if exists ${name}${to}`);
    await administer(`create database ${name}${to} template ${name}${from}`);
    if (from) await administer(`drop database ${name}${from}`);
  } else {
    await rm(location.dataDir + to, { recursive: true, force: true });
    await cp(location.dataDir + from, location.dataDir + to, { recursive: true });
    if (from) await rm(location.dataDir + from, { recursive: true });
  }
}

/** Each test has a real server of its own: on PostgreSQL with TEST_DATABASE_URL, or else SQLite. */
export const test = base.extend<{ server: Server }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const storage = await createStorage();
    const env = { ...storage.env, WEB_DIR: process.env.E2E_WEB_DIR ?? WEB_DIR };
    let running = await startProcess(env);
    const { url } = running;
    async function whileStopped(from: string, to: string) {
      await running.stop();
      await moveDatabase(storage, from, to);
      running = await startProcess({ ...env, PORT: new URL(url).port });
    }
    await provide({
      url,
      takeCopy: () => whileStopped('', '_copy').then(() => () => whileStopped('_copy', '')),
    });
    await running.stop();
    await storage.remove();
  },
  baseURL: ({ server }, provide) => provide(server.url),
});

/** Signs both in to a new account that holds `contents`, and gives its email. */
export async function shareAccount(a: AppPage, b: AppPage, contents: Contents) {
  const email = newEmail();
  await a.open({ ...contents, isPro: true });
  await a.startBackingUp(email, 'Create account');
  await b.open({ isPro: true });
  await b.startBackingUp(email, 'Sign in');
  await b.tab('Home');
  await expect(b.id('urge-row')).toHaveCount(contents.urges?.length ?? 0);
  await b.tab('Settings');
  return email;
}

export async function goOffline(device: AppPage) {
  await device.page.context().setOffline(true);
  await device.tab('Home');
}

export const goOnline = (device: AppPage) => device.page.context().setOffline(false);

/** Syncs the devices in turn, and leaves each on Home. */
export async function sync(...devices: AppPage[]) {
  for (const device of devices) {
    await goOnline(device);
    await device.syncNow();
    await device.tab('Home');
  }
}

export const notice = (device: AppPage, text: string | RegExp) =>
  device.id('backup-notice').filter({ hasText: text });
