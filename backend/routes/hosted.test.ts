import { newCredentials, suiteServer, syncStatus } from '../__fixtures__/suite';
import { Flow, send, signInThroughPage, Visitor } from '../__fixtures__/visitor';
import type { Credentials, SignedIn } from '../__fixtures__/visitor';
import { createAccounts, type Account } from '../auth/accounts';
import { createGrants, LIFETIMES } from '../auth/grants';

const NEW_PASSWORD = 'another long password';

const server = suiteServer();
let owner: Credentials;
let device: SignedIn;
let flow: Flow;
let visitor: Visitor;
beforeEach(async () => {
  owner = newCredentials();
  device = await signInThroughPage(server.app, owner, 'create');
  flow = new Flow();
  visitor = new Visitor(server.app);
});

async function post(path: string, fields: Record<string, string>) {
  await visitor.open(flow.url(path));
  return visitor.submit(fields);
}

async function signsIn(credentials: Credentials) {
  const { status } = await post('/auth/authorize', { ...credentials, intent: 'sign-in' });
  return status === 303;
}

async function continueToApp() {
  return flow.exchange(server.app, (await visitor.submit()).headers.location);
}

const recover = (recoveryCode = '') =>
  post('/auth/recover', { email: owner.email, recoveryCode, newPassword: NEW_PASSWORD });

describe('the sign-in form', () => {
  test('a new account is shown its recovery code once', async () => {
    expect(device.recoveryCode).toMatch(/^(\w{4}-){4}\w{4}$/);
    const again = await signInThroughPage(server.app, owner);
    expect(again).toMatchObject({ user_id: device.user_id, recoveryCode: undefined });
  });

  test.each([
    ['Ann.Lee@Example.COM', ' ann.lee@example.com\u200b '],
    ['zoë@bücher.example', 'ZOE\u0308@xn--bcher-kva.example'],
  ])('%j and %j are one email', async (first, second) => {
    const created = { email: first, password: 'pässword one' };
    const { user_id } = await signInThroughPage(server.app, created, 'create');
    const typed = { email: second, password: created.password.normalize('NFD') };
    const email = first.toLowerCase();
    expect(await signInThroughPage(server.app, typed)).toMatchObject({ user_id, email });
  });

  test.each([
    ['sign-in', { email: '' }, 'email', /Enter your email/],
    ['sign-in', { email: 'ann' }, 'email', /like name@example.com/],
    ['create', { email: 'a\u0000b@example.com' }, 'email', /like name@example.com/],
    ['create', { email: `${'a'.repeat(250)}@example.com` }, 'email', /like name@example.com/],
    ['sign-in', { password: '' }, 'password', /Enter your password/],
    ['sign-in', { password: 'not\u0000it' }, 'password', /don’t match/],
    ['sign-in', { email: 'nobody@example.com' }, 'password', /don’t match/],
    ['create', { password: 'short' }, 'password', /at least 8/],
    ['create', { password: 'x'.repeat(257) }, 'password', /at most 256/],
    ['create', { password: NEW_PASSWORD }, 'email', /already has an account/],
  ])('%s with a bad field (%#) says so beside it', async (intent, bad, field, message) => {
    const fields = { ...owner, ...bad };
    const { status } = await post('/auth/authorize', { ...fields, intent });
    expect(status).toBe(400);
    expect(visitor.errorBeside(field)).toMatch(message);
    expect([visitor.typedIn('email'), visitor.typedIn('password')]).toEqual([fields.email, '']);
    expect((await visitor.submit({ ...owner, intent: 'sign-in' })).status).toBe(303);
  });

  test('what was typed stays text', async () => {
    const { text } = await post('/auth/authorize', { email: '"><b>{{title}}', intent: 'create' });
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;{{title}}"');
  });

  test('a post that names no button is asked for one', async () => {
    expect((await post('/auth/authorize', { ...owner })).text).toContain(
      'Choose one of the buttons'
    );
  });

  test('Continue waits longer than a code would, and works once', async () => {
    const page = await post('/auth/authorize', { ...newCredentials(), intent: 'create' });
    expect(page.headers['cache-control']).toBe('no-store');
    server.time.now += LIFETIMES.ticket - 1;
    expect(await syncStatus(server, (await continueToApp()).access_token)).toBe(200);
    visitor.page = page;
    await visitor.submit();
    expect(visitor.heading).toBe('Sign in to finish');
  });
});

test.each(['/auth/authorize', '/auth/recover', '/auth/account', '/auth/continue'])(
  '%s refuses a post from another site',
  async (path) => {
    const { text } = await new Visitor(server.app).open(flow.url());
    const theirToken = String(/name="_csrf" value="([^"]+)"/.exec(text)?.[1]);
    const form = { ...owner, intent: 'sign-out', _csrf: theirToken };
    await visitor.open(flow.url());
    expect((await send(server.app, flow.url(path), form)).status).toBe(403);
    expect((await visitor.open(flow.url(path), form)).status).toBe(403);
    expect(await syncStatus(server, device.access_token)).toBe(200);
  }
);

describe('a recovery code', () => {
  test('resets the password, ends other sign-ins and is replaced', async () => {
    await recover(device.recoveryCode);
    const nextCode = visitor.recoveryCode;
    expect((await continueToApp()).user_id).toBe(device.user_id);
    expect(await syncStatus(server, device.access_token)).toBe(401);
    expect(await signsIn(owner)).toBe(false);
    expect(await signsIn({ ...owner, password: NEW_PASSWORD })).toBe(true);
    expect((await recover(device.recoveryCode)).status).toBe(400);
    expect((await recover(nextCode)).status).toBe(200);
  });

  test('is read as people copy it', async () => {
    const copied = device.recoveryCode?.toLowerCase().replace(/-/g, ' ');
    expect((await recover(copied?.replace(/0/g, 'o').replace(/1/g, 'l'))).status).toBe(200);
  });

  test('opens only its own account', async () => {
    const { recoveryCode } = await signInThroughPage(server.app, newCredentials(), 'create');
    await recover(recoveryCode);
    expect(visitor.errorBeside('recoveryCode')).toMatch(/don’t match/);
    expect(visitor.typedIn('recoveryCode')).toBe(recoveryCode);
    expect(await signsIn(owner)).toBe(true);
  });
});

describe('managing an account', () => {
  const manage = (intent: string, password = owner.password) =>
    post('/auth/account', { email: owner.email, password, newPassword: NEW_PASSWORD, intent });

  test.each(['change-password', 'replace-code', 'sign-out'])(
    '%s needs the password',
    async (intent) => {
      await manage(intent, 'a wrong guess');
      expect(visitor.errorBeside('password')).toMatch(/don’t match/);
      expect(await syncStatus(server, device.access_token)).toBe(200);
      expect((await recover(device.recoveryCode)).status).toBe(200);
    }
  );

  test('a new password ends other sign-ins and keeps the recovery code', async () => {
    await manage('change-password');
    expect(await syncStatus(server, (await continueToApp()).access_token)).toBe(200);
    expect(await syncStatus(server, device.access_token)).toBe(401);
    expect(await signsIn(owner)).toBe(false);
    expect(await signsIn({ ...owner, password: NEW_PASSWORD })).toBe(true);
    expect((await recover(device.recoveryCode)).status).toBe(200);
  });

  test('a new recovery code replaces the old and signs nobody out', async () => {
    await manage('replace-code');
    const nextCode = visitor.recoveryCode;
    expect(await syncStatus(server, device.access_token)).toBe(200);
    expect((await recover(device.recoveryCode)).status).toBe(400);
    expect((await recover(nextCode)).status).toBe(200);
  });

  test('signing out other devices signs this one in, and spares other accounts', async () => {
    const stranger = await server.addAccount();
    await manage('sign-out');
    expect(await syncStatus(server, (await continueToApp()).access_token)).toBe(200);
    expect(await syncStatus(server, device.access_token)).toBe(401);
    expect(await syncStatus(server, stranger.token)).toBe(200);
  });

  test('a sign-in that was under way when the password changed gets nowhere', async () => {
    const underWay = await createAccounts(server.db).verify(owner.email, owner.password);
    await manage('change-password');
    const grants = createGrants(server.db, () => server.time.now);
    expect(await syncStatus(server, await grants.issue('token', underWay as Account))).toBe(401);
  });

  test('works from any browser, with no app to return to', async () => {
    await visitor.open('/auth/account');
    const { text } = await visitor.submit({ ...owner, intent: 'sign-out' });
    expect(visitor.heading).toBe('Devices signed out');
    expect(text).not.toContain('<form');
    expect(await syncStatus(server, device.access_token)).toBe(401);
  });
});
