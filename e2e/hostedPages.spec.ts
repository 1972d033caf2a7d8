import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { Flow } from '../backend/__fixtures__/visitor';

const PASSWORD = 'a quiet long password';

function press(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function fillNewAccount(page: Page): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  return email;
}

async function expectUsable(page: Page, heading: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  await expect(page.locator('main')).toHaveCSS('display', 'grid');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const measured = await page.evaluate(() => {
    const targets = [...document.querySelectorAll('a, button, input:not([type=hidden])')];
    const tooSmall = targets.filter((target) => target.getBoundingClientRect().height < 48);
    document.documentElement.style.fontSize = '200%';
    return { tooSmall: tooSmall.length, widthWithLargeText: document.documentElement.scrollWidth };
  });
  expect(measured).toEqual({ tooSmall: 0, widthWithLargeText: 320 });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every hosted page is accessible in ${colorScheme} mode`, async ({ page, context }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });
    const flow = new Flow();

    await page.goto(flow.url());
    await expectUsable(page, 'Back up your progress');
    await press(page, 'Sign in');
    await expect(page.getByLabel('Email')).toBeFocused();
    await expect(page.getByLabel('Email')).toHaveAccessibleDescription('Enter your email.');
    await expectUsable(page, 'Back up your progress');
    const email = await fillNewAccount(page);
    await press(page, 'Create account');
    await expectUsable(page, 'Save your recovery code');

    await page.goto(flow.url());
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await expectUsable(page, 'Reset your password');

    await page.goto(flow.url('/auth/account'));
    await expectUsable(page, 'Manage your account');
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Current password').fill(PASSWORD);
    await press(page, 'Sign out other devices');
    await expectUsable(page, 'Devices signed out');

    await context.clearCookies();
    await press(page, 'Continue');
    await expectUsable(page, 'That page had expired');

    await page.goto('/auth/authorize');
    await expectUsable(page, 'This link can’t sign you in');
  });
}

test('a double tap makes one account, and Continue may leave the origin', async ({
  page,
  baseURL,
}) => {
  const redirect_uri = `${baseURL?.replace('localhost', '127.0.0.1')}/auth/callback`;
  await page.goto(new Flow({ redirect_uri }).url());
  await fillNewAccount(page);
  const blocked = await page.getByRole('button', { name: 'Create account' }).evaluate((button) => {
    const outcomes: boolean[] = [];
    addEventListener('submit', (event) => outcomes.push(event.defaultPrevented));
    (button as HTMLElement).click();
    (button as HTMLElement).click();
    return outcomes;
  });
  expect(blocked).toEqual([false, true]);

  const returned = page.waitForRequest((request) => request.url().startsWith(redirect_uri));
  await press(page, 'Continue');
  expect(new URL((await returned).url()).searchParams.has('code')).toBe(true);
});
