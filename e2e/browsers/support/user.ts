import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import type { Browser, Tab } from './browser';
import { startFirefox } from './firefox';
import { startWebKit } from './webkit';

/** Runs in the page: the middle of the control with this name, once a click there would reach it. */
const LOCATE = `(name) => {
  for (const control of document.querySelectorAll('button, input, [role=button], [role=tab]')) {
    const label = (control.ariaLabel ?? (control.labels?.[0] ?? control).innerText).trim();
    if (label !== name && !label.startsWith(name + ',')) continue;
    control.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const point = [x + width / 2, y + height / 2];
    const isStill = document.getAnimations().every(({ playState }) => playState !== 'running');
    if (isStill && control.contains(document.elementFromPoint(...point))) return point;
  }
  return null;
}`;

/** One tab in a user's words. Each step waits for what it needs. */
export class User {
  constructor(readonly tab: Tab) {}

  async tap(...names: string[]) {
    for (const name of names) {
      let point: [number, number] | null = null;
      const locate = async () =>
        (point = await this.tab.evaluate(`(${LOCATE})(${JSON.stringify(name)})`));
      await expect
        .poll(locate, { message: `"${name}" can be tapped`, intervals: [50] })
        .toBeTruthy();
      await this.tab.click(...point!);
    }
  }

  async type(field: string, text: string) {
    await this.tap(field);
    await this.tab.type(text);
  }

  async sees(text: string | RegExp, testId?: string) {
    const part = JSON.stringify(testId ? `[data-testid=${testId}]` : 'body');
    const shown = () => this.tab.evaluate(`document.querySelector(${part})?.innerText ?? ''`);
    await expect.poll(shown, { intervals: [50] }).toMatch(text);
  }

  async isAt(pathname: string) {
    await expect.poll(() => this.tab.evaluate('location.pathname')).toBe(pathname);
  }

  async park(name: string, price: string) {
    await this.tap('Park an urge');
    await this.type('Name', name);
    await this.type('Price', price);
    await this.tap('Save');
    await this.isAt('/');
  }

  async buyPro() {
    await this.tap('Settings', 'Get Pro', 'Buy');
    await this.sees('Pro is on');
    await this.isAt('/settings');
  }
}

/** The sign-in page, once its popup has opened. */
export async function signInPopup(browser: Browser) {
  await expect.poll(browser.popups, { message: 'A popup opens', intervals: [50] }).toHaveLength(1);
  const [popup] = await browser.popups();
  const user = new User(popup);
  await user.isAt('/auth/authorize');
  return user;
}

/** WebKit takes its language from the C library's locale, so this makes one with that name. */
async function localeNamed(name: string, folder: string) {
  await mkdir(folder, { recursive: true });
  await symlink('/usr/lib/locale/C.utf8', path.join(folder, name));
  return { LOCPATH: folder, LC_ALL: name };
}

export const test = base.extend<{ systemLocale: string; realBrowser: Browser; user: User }>({
  systemLocale: ['en_US', { option: true }],
  realBrowser: async ({ systemLocale }, provide, { project }) => {
    const browser =
      project.name === 'firefox'
        ? await startFirefox()
        : await startWebKit(await localeNamed(systemLocale, test.info().outputPath('locales')));
    await provide(browser);
    await browser.quit();
  },
  user: async ({ realBrowser, baseURL }, provide) => {
    await realBrowser.main.open(baseURL!);
    await provide(new User(realBrowser.main));
  },
});

export { expect };
