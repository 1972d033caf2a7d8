import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { suiteServer } from '../__fixtures__/suite';

const BUNDLE = '_expo/static/js/web/index-0a1b.js';
const NAVIGATION = { accept: 'text/html,*/*', 'accept-encoding': 'gzip, deflate, br' };

const folder = mkdtempSync(path.join(tmpdir(), 'pause-web-'));
const webDir = path.join(folder, 'web');
mkdirSync(path.dirname(path.join(webDir, BUNDLE)), { recursive: true });
const FILES = ['index.html', 'auth-callback.html', 'sw.js', '.env', '../outside.txt', BUNDLE];
for (const file of [...FILES, `${BUNDLE}.br`, `${BUNDLE}.gz`]) {
  writeFileSync(path.join(webDir, file), `content of ${file}`);
}
afterAll(() => rmSync(folder, { recursive: true }));

const server = suiteServer({ webDir });
const get = (url: string, headers: Record<string, string> = NAVIGATION) =>
  server.app.inject({ url, headers });

test.each([
  ['/', 'index.html'],
  ['/park', 'index.html'],
  ['/urge/6f1c/edit', 'index.html'],
  ['/settings/account?from=a.b', 'index.html'],
  ['/auth/callback?code=abc&state=def', 'auth-callback.html'],
  ['/sw.js', 'sw.js'],
])('%s is %s, checked on every load', async (url, file) => {
  const { statusCode, body, headers } = await get(url);
  expect([statusCode, body]).toEqual([200, `content of ${file}`]);
  expect(headers['cache-control']).toBe('no-cache');
  expect(headers['content-security-policy']).toMatch(/script-src 'self' 'sha256-[^' ]+';/);
  expect(headers).not.toHaveProperty('cross-origin-opener-policy');
  expect(headers).not.toHaveProperty('etag');
});

test('the policy allows an empty style element and nothing else inline', async () => {
  const policy = (await get('/')).headers['content-security-policy'];
  expect(policy).toContain(`style-src 'self' 'sha256-${createHash('sha256').digest('base64')}';`);
  expect(policy).not.toMatch(/unsafe|http|\*/);
});

test.each([
  ['br, gzip', 'br', '.br'],
  ['gzip', 'gzip', '.gz'],
  ['identity', undefined, ''],
])('a hashed file is kept for good, and sent to %s as %s', async (accepted, encoding, suffix) => {
  const { body, headers } = await get(`/${BUNDLE}`, { 'accept-encoding': accepted });
  expect([body, headers['content-encoding']]).toEqual([`content of ${BUNDLE}${suffix}`, encoding]);
  expect(headers).toMatchObject({
    'content-type': expect.stringContaining('javascript'),
    'cache-control': 'max-age=31536000, immutable',
    vary: 'accept-encoding',
  });
});

test.each([
  '/_expo/static/js/web/index-gone.js',
  '/assets/gone',
  '/favicon.ico',
  '/sync/all',
  '/auth/unknown',
  '/account/none',
  '/.env',
])('%s is not found', async (url) => {
  const { statusCode, headers } = await get(url);
  expect([statusCode, headers['cache-control']]).toEqual([404, undefined]);
});

test('only a navigation gets the app in place of a 404', async () => {
  expect((await get('/park', { accept: 'application/json' })).statusCode).toBe(404);
  const posted = await server.app.inject({ method: 'POST', url: '/park', headers: NAVIGATION });
  expect(posted.statusCode).toBe(404);
});

test.each(['/..%2foutside.txt', '/%00', `/${'a'.repeat(5_000)}.js`])(
  'a path outside the build is refused (%#)',
  async (url) => {
    expect([400, 403, 404]).toContain((await get(url)).statusCode);
  }
);
