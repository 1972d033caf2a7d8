import puppeteer, { type Page } from 'puppeteer-core';
import which from 'which';

import type { Browser, Tab } from './browser';

const tabOf = (page: Page): Tab => ({
  open: async (url) => void (await page.goto(url)),
  reload: async () => void (await page.reload()),
  evaluate: (expression) => page.evaluate(expression) as never,
  click: (x, y) => page.mouse.click(x, y),
  type: (text) => page.keyboard.type(text),
  close: () => page.close(),
});

export async function startFirefox(): Promise<Browser> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: process.env.FIREFOX_PATH || which.sync('firefox-esr'),
    defaultViewport: { width: 390, height: 844 },
    // Automation turns the popup blocker off.
    extraPrefsFirefox: { 'dom.disable_open_during_load': true, 'intl.accept_languages': 'en-US' },
  });
  const [main] = await browser.pages();
  return {
    main: tabOf(main),
    popups: async () => (await browser.pages()).filter((page) => page !== main).map(tabOf),
    quit: () => browser.close(),
  };
}
