import { millisecondsInDay } from 'date-fns/constants';

import { anUrge } from '../__fixtures__/records';
import { newCredentials, suiteServer, syncStatus } from '../__fixtures__/suite';
import { Flow, PHONE_REDIRECT, send, signInThroughPage, Visitor } from '../__fixtures__/visitor';
import type { Credentials, SignedIn } from '../__fixtures__/visitor';
import { createAccounts, type Account } from '../auth/accounts';
import { createGrants, LIFETIMES } from '../auth/grants';
import { digest } from '../auth/secrets';

const NEW_PASSWORD = 'another long password';

const server = suiteServer({ env: { SIGN_UPS_PER_HOUR: '1000' } });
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
    ['İpek@example.com', 'ipek@example.com'],
    ['ışık@example.com', 'IŞIK@example.com'],
    ['groß@example.com', 'GROSS@example.com'],
  ])('%j and %j are one email', async (first, second) => {
    const created = { email: first, password: 'pässword one' };
    const { user_id } = await signInThroughPage(server.app, created, 'create');
    const typed = { email: second, password: created.password.normalize('NFD') };
    const email = first.toLowerCase();
    expect(await signInThroughPage(server.app, typed)).toMatchObject({ user_id, email });
    await post('/auth/authorize', { ...typed, intent: 'create' });
    expect(visitor.errorBeside('email')).toMatch(/already has an account/);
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

test.each(['/auth/authorize', '/auth/recover', '/auth/account', '/auth/manage', '/auth/continue'])(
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
  async function manage(intent: string, fields = {}) {
    await post('/auth/account', { ...owner });
    return visitor.submit({ newPassword: NEW_PASSWORD, intent, ...fields });
  }
  const devicesListed = () =>
    [...visitor.page.text.matchAll(/<li>(.*?)<button name="device" value="([^"]+)"/gs)].map(
      ([, about = '', id = '']) => ({ id, about: about.replace(/(<[^>]*>|\s)+/g, ' ').trim() })
    );

  test('needs the password, and offers the way to reset it', async () => {
    const { text } = await post('/auth/account', { ...owner, password: 'a wrong guess' });
    expect(visitor.errorBeside('password')).toMatch(/don’t match/);
    expect(text).toMatch(/href="\/auth\/recover[^"]*">Forgot your password/);
  });

  test.each(['change-password', 'replace-code', 'sign-out'])(
    '%s needs a page that was opened lately',
    async (intent) => {
      await manage(intent, { session: device.access_token });
      expect(visitor.page.text).toContain('That page had expired');
      await visitor.submit({ ...owner });
      server.time.now += LIFETIMES.session;
      await visitor.submit({ intent, newPassword: NEW_PASSWORD });
      expect(visitor.page.text).toContain('That page had expired');
      expect(await syncStatus(server, device.access_token)).toBe(200);
      expect((await recover(device.recoveryCode)).status).toBe(200);
    }
  );

  test('lists the devices by when they were last seen, and signs out one', async () => {
    const signInFrom = async (userAgent: string, redirect_uri: string) => {
      const [itsFlow, browser] = [
        new Flow({ redirect_uri }),
        new Visitor(server.app, { 'user-agent': userAgent }),
      ];
      await browser.open(itsFlow.url());
      const { headers } = await browser.submit({ ...owner, intent: 'sign-in' });
      return (await itsFlow.exchange(server.app, headers.location)).access_token;
    };
    const laptop = await signInFrom(
      'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
      'http://localhost:4000/auth/callback'
    );
    const phone = await signInFrom(
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
      PHONE_REDIRECT
    );
    server.time.now += millisecondsInDay;
    await syncStatus(server, phone);
    server.time.now += 2 * millisecondsInDay;
    await syncStatus(server, laptop);

    await post('/auth/account', { ...owner });
    const listed = devicesListed();
    expect(listed.map(({ about }) => about)).toEqual([
      'Firefox on Windows Last seen within the last hour Signed in 3 days ago',
      'The app on iPhone Last seen 2 days ago Signed in 3 days ago',
      'Unnamed device Last seen 3 days ago Signed in 3 days ago',
    ]);

    await visitor.submit({ intent: 'sign-out-device', device: String(listed[1]?.id) });
    expect(devicesListed()).toEqual([listed[0], listed[2]]);
    expect([await syncStatus(server, phone), await syncStatus(server, laptop)]).toEqual([401, 200]);
    const { headers } = await visitor.submit({ intent: 'continue' });
    expect((await flow.exchange(server.app, headers.location)).user_id).toBe(device.user_id);
  });

  test('says which device runs the old app, until it is updated', async () => {
    const headers = { authorization: `Bearer ${device.access_token}` };
    const accountPage = async () => (await post('/auth/account', { ...owner })).text;
    await server.app.inject({ method: 'POST', url: '/sync', headers, body: { urges: [anUrge()] } });
    expect(await accountPage()).toContain('An old version of the app');

    await server.app.inject({ url: '/sync?checkpoint=', headers });
    expect(await accountPage()).not.toContain('An old version of the app');
  });

  test('cannot sign out another account’s device', async () => {
    const stranger = await server.addAccount();
    await manage('sign-out-device', { device: digest(stranger.token) });
    expect(await syncStatus(server, stranger.token)).toBe(200);
  });

  test('a new password that is too short can be corrected on the spot', async () => {
    await manage('change-password', { newPassword: 'short' });
    expect(visitor.errorBeside('newPassword')).toMatch(/at least 8/);
    await visitor.submit({ intent: 'change-password', newPassword: NEW_PASSWORD });
    expect(visitor.heading).toBe('Password changed');
  });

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
    await visitor.submit({ ...owner });
    const { text } = await visitor.submit({ intent: 'sign-out' });
    expect(visitor.heading).toBe('Devices signed out');
    expect(text).not.toContain('<form');
    expect(await syncStatus(server, device.access_token)).toBe(401);
  });
});

test.each(['created', 'recovered', 'replaced'])(
  'reloading the page of a %s code shows the same code, and it works',
  async (how) => {
    const { recoveryCode = '' } = device;
    if (how === 'created') owner = newCredentials();
    if (how === 'replaced') await post('/auth/account', { ...owner });
    else await visitor.open(flow.url(how === 'created' ? '/auth/authorize' : '/auth/recover'));
    const form = visitor.page;
    const intent = how === 'created' ? 'create' : 'replace-code';
    const fields = { ...owner, recoveryCode, newPassword: NEW_PASSWORD, intent };
    await visitor.submit(fields);
    const shown = visitor.recoveryCode;

    visitor.page = form;
    await visitor.submit(fields);
    expect(visitor.recoveryCode).toBe(shown);
    expect(await syncStatus(server, (await continueToApp()).access_token)).toBe(200);
    expect((await recover(shown)).status).toBe(200);
  }
);

test('the right password on another form does not show the recovery code again', async () => {
  await post('/auth/authorize', { ...owner, intent: 'create' });
  expect(visitor.errorBeside('email')).toMatch(/already has an account/);
  await post('/auth/recover', { ...owner, recoveryCode: 'A', newPassword: owner.password });
  expect(visitor.errorBeside('recoveryCode')).toMatch(/don’t match/);
});
