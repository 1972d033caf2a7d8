import { randomUUID } from 'node:crypto';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { anUrge, type Contents } from '../../src/__fixtures__/records';
import { seed } from './storage';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const NOW = Date.parse('2027-01-14T17:00:00Z');
export const EMPTY_HOME = 'Nothing on ice. Park your next urge.';
const PASSWORD = 'a long enough password';

export const readyUrge = (changes = {}) => anUrge(NOW - 4 * DAY, changes);
export const newEmail = () => `${randomUUID()}@example.com`;

/** The app in one tab, in a user's words. */
export class AppPage {
  constructor(readonly page: Page) {}

  async open(contents?: Contents, path = '/') {
    if (contents) await seed(this.page, contents);
    await this.page.goto(path);
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  radio(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Only what is on the screen in front. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  id(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  tab(name: 'Home' | 'Categories' | 'Progress' | 'Settings') {
    return this.page.getByRole('tab', { name }).click();
  }

  async park(name: string, price: string, category?: string) {
    await this.tap('Park an urge');
    await this.field('Name').fill(name);
    await this.field('Price').fill(price);
    if (category) await this.radio(category).click();
    await this.tap('Save');
    // The address follows the screen by a moment, and a reload before that would reopen the form.
    await expect(this.page).not.toHaveURL(/\/park/);
    await expect(this.field('Price')).toBeHidden();
  }

  /** Goes through the hosted page in its popup. */
  async signIn(
    email: string,
    way: 'Create account' | 'Sign in',
    opener: string | RegExp = 'Sign in'
  ) {
    const opening = this.page.waitForEvent('popup');
    await this.tap(opener);
    const popup = await opening;
    await popup.getByLabel('Email').fill(email);
    await popup.getByLabel('Password', { exact: true }).fill(PASSWORD);
    const closing = popup.waitForEvent('close');
    await popup.getByRole('button', { name: way }).click();
    if (way === 'Create account') await popup.getByRole('button', { name: 'Continue' }).click();
    await closing;
  }

  async startBackingUp(email: string, way: 'Create account' | 'Sign in') {
    await this.tab('Settings');
    await this.signIn(email, way);
    await expect(this.id('sync-status')).toHaveText(/^Backed up/);
  }

  async syncNow() {
    await this.tab('Settings');
    const pulled = this.page.waitForResponse(
      (answer) => answer.url().includes('/sync') && answer.request().method() === 'GET'
    );
    await this.tap('Sync now');
    await pulled;
    await expect(this.id('sync-status')).toHaveText(/^Backed up/);
  }

  async deleteAllData() {
    await this.tab('Settings');
    await this.tap('Delete all data');
    await this.field('Type DELETE to confirm').fill('DELETE');
    await this.tap('Delete everything');
    await expect(this.text(EMPTY_HOME)).toBeVisible();
  }
}

export const test = base.extend<{ app: AppPage; otherDevice: AppPage }>({
  app: async ({ page }, provide) => {
    await drive(page.context(), page, provide);
  },
  otherDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await drive(context, await context.newPage(), provide);
    await context.close();
  },
});

/** Runs a test on a faked clock, and fails it if the page throws. */
async function drive(
  context: BrowserContext,
  page: Page,
  provide: (app: AppPage) => Promise<void>
) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  // React reports a crash that an error boundary caught only to the console.
  page.on(
    'console',
    (message) => /^\w*Error\b/.test(message.text()) && errors.push(message.text())
  );
  await context.clock.install({ time: NOW });
  await provide(new AppPage(page));
  expect(errors).toEqual([]);
}

export { expect };
