import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { Flow, signInThroughPage } from '../backend/__fixtures__/visitor';
import { violations } from './support/accessibility';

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

async function openAccount(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('Current password').press('Enter');
}

async function expectUsable(page: Page, heading: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  await expect(page.locator('main')).toHaveCSS('display', 'grid');
  expect(await violations(page)).toEqual([]);
  const measured = await page.evaluate(() => {
    const targets = [...document.querySelectorAll('a, button, input:not([type=hidden], [hidden])')];
    const tooSmall = targets.filter((target) => target.getBoundingClientRect().height < 48);
    document.documentElement.style.fontSize = '200%';
    return { tooSmall: tooSmall.length, widthWithLargeText: document.documentElement.scrollWidth };
  });
  expect(measured).toEqual({ tooSmall: 0, widthWithLargeText: 320 });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every hosted page is accessible in ${colorScheme} mode`, async ({
    page,
    context,
    baseURL,
  }) => {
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

    for (let devices = 0; devices < 2; devices += 1) {
      await signInThroughPage(String(baseURL), { email, password: PASSWORD });
    }
    await page.goto(flow.url('/auth/account'));
    await expectUsable(page, 'Manage your account');
    await openAccount(page, email);
    await expectUsable(page, 'Your account');
    await page
      .getByRole('button', { name: /^Sign out Unnamed device Last seen/ })
      .first()
      .click();
    await expect(page.getByRole('status')).toHaveText('That device is signed out.');
    await expect(page.getByRole('listitem')).toHaveCount(1);
    await expectUsable(page, 'Your account');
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

test('a reload keeps the recovery code, which a signed-in user can reach and use', async ({
  page,
}) => {
  const code = page.locator('#recovery-code');
  await page.goto(new Flow().url());
  const email = await fillNewAccount(page);
  await press(page, 'Create account');
  const shown = await code.innerText();
  await page.reload();
  await expect(code).toHaveText(shown);

  await page.goto('/auth/account');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Recovery code').fill(shown);
  await page.getByLabel('New password').fill('remembered this time');
  await press(page, 'Reset password');
  const next = await code.innerText();
  expect(next).not.toBe(shown);
  await page.reload();
  await expect(code).toHaveText(next);
});

test('Enter in a password field sends the form that it belongs to', async ({ page, baseURL }) => {
  const email = `${randomUUID()}@example.com`;
  await signInThroughPage(String(baseURL), { email, password: PASSWORD }, 'create');
  await page.goto('/auth/account');
  await openAccount(page, email);
  await expect(page.getByRole('listitem')).toContainText('Last seen within the last hour');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.getByLabel('New password').fill('another long password');
  await page.getByLabel('New password').press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Password changed');
});
