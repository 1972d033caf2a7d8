import { millisecondsInDay } from 'date-fns/constants';

import { newCredentials, suiteServer, syncStatus } from '../__fixtures__/suite';
import { Flow, PHONE_REDIRECT, send, signInThroughPage, Visitor } from '../__fixtures__/visitor';
import { runUpkeep } from '../upkeep';
import { LIFETIMES } from './grants';

const EXPO_REDIRECT = 'exp://127.0.0.1:8081/--/auth/callback';

const server = suiteServer({ env: { EXTRA_REDIRECT_URIS: EXPO_REDIRECT } });
const credentials = newCredentials();
beforeAll(() => signInThroughPage(server.app, credentials, 'create'));

async function authorize(flow: Flow) {
  const visitor = new Visitor(server.app);
  await visitor.open(flow.url());
  return (await visitor.submit({ ...credentials, intent: 'sign-in' })).headers.location;
}

async function newTokenForm() {
  const flow = new Flow();
  return flow.tokenForm(await authorize(flow));
}

async function exchange(form: Record<string, string>) {
  const { status, text } = await send(server.app, '/auth/token', form);
  return { status, ...JSON.parse(text) };
}

describe('asking to sign in', () => {
  test.each([
    [PHONE_REDIRECT, 'impulse-spending-pause:'],
    ['http://localhost:4000/auth/callback', 'http://localhost:4000'],
    ['http://127.0.0.1:4000/auth/callback', 'http://127.0.0.1:4000'],
    [EXPO_REDIRECT, 'exp:'],
  ])('returns to %s with a code and the state', async (redirect_uri, formTarget) => {
    const flow = new Flow({ redirect_uri });
    const { headers } = await send(server.app, flow.url());
    expect(headers['content-security-policy']).toContain(`form-action 'self' ${formTarget}`);
    const location = String(await authorize(flow));
    expect(location.split('?')[0]).toBe(redirect_uri);
    expect(new URL(location).searchParams.get('state')).toBe(flow.params.state);
    expect(await flow.exchange(server.app, location)).toMatchObject({ email: credentials.email });
  });

  test.each([
    ['redirect_uri', 'https://other.example/auth/callback'],
    ['redirect_uri', 'http://localhost:4001/auth/callback'],
    ['redirect_uri', `${PHONE_REDIRECT}/more`],
    ['redirect_uri', `${PHONE_REDIRECT}?next=1`],
    ['client_id', 'another-app'],
    ['response_type', 'token'],
    ['code_challenge', ''],
    ['code_challenge_method', 'plain'],
    ['state', 'a\u0000b'],
  ])('refuses %s=%j with no form and no redirect', async (name, value) => {
    const host = { host: 'other.example', 'x-forwarded-host': 'other.example' };
    const url = new Flow({ [name]: value }).url();
    for (const form of [undefined, { ...credentials, intent: 'sign-in' }]) {
      const { status, headers, text } = await send(server.app, url, form, host);
      expect([status, headers.location]).toEqual([400, undefined]);
      expect(text).toContain(`${name}: `);
      expect(text).not.toContain('<form');
    }
  });

  describe.each([
    ['https://pause.example.com', true],
    ['http://192.168.1.5:4000', false],
  ])('with PUBLIC_URL=%s', (PUBLIC_URL, isSecure) => {
    const hosted = suiteServer({ env: { PUBLIC_URL } });
    const open = (redirect_uri: string) => send(hosted.app, new Flow({ redirect_uri }).url());

    test('returns only there and to the phone app', async () => {
      const uris = [PHONE_REDIRECT, 'http://localhost:4000/auth/callback', EXPO_REDIRECT];
      const answers = await Promise.all([`${PUBLIC_URL}/auth/callback`, ...uris].map(open));
      expect(answers.map(({ status }) => status)).toEqual([200, 200, 400, 400]);
    });

    test(`insists on HTTPS: ${isSecure}`, async () => {
      const { headers } = await open(PHONE_REDIRECT);
      expect(/^__Host-.*; Secure/.test(String(headers['set-cookie']))).toBe(isSecure);
      expect('strict-transport-security' in headers).toBe(isSecure);
      expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
      expect(headers['cross-origin-opener-policy']).toBeUndefined();
    });
  });
});

describe('a code', () => {
  test('gives one token, even to parallel requests', async () => {
    const form = await newTokenForm();
    const answers = await Promise.all([1, 2, 3, 4].map(() => exchange(form)));
    expect(answers.filter(({ status }) => status === 200)).toEqual([
      {
        status: 200,
        access_token: expect.any(String),
        token_type: 'Bearer',
        user_id: expect.any(String),
        email: credentials.email,
      },
    ]);
  });

  test('that comes again takes its token with it, and no other', async () => {
    const [form, otherForm] = [await newTokenForm(), await newTokenForm()];
    const [first, other] = [await exchange(form), await exchange(otherForm)];
    expect(await syncStatus(server, first.access_token)).toBe(200);
    expect(await exchange(form)).toMatchObject({ status: 400, error: 'invalid_grant' });
    expect(await syncStatus(server, first.access_token)).toBe(401);
    expect(await syncStatus(server, other.access_token)).toBe(200);
  });

  test('expires', async () => {
    const form = await newTokenForm();
    server.time.now += LIFETIMES.code;
    expect(await exchange(form)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  test.each([
    ['code_verifier', 'x'.repeat(43), 'invalid_grant'],
    ['code_verifier', '', 'invalid_grant'],
    ['redirect_uri', EXPO_REDIRECT, 'invalid_request'],
    ['client_id', 'another-app', 'invalid_client'],
    ['grant_type', 'password', 'invalid_client'],
    ['code', 'a\u0000b', 'invalid_request'],
  ])('is refused with %s=%j', async (name, value, error) => {
    const form = { ...(await newTokenForm()), [name]: value };
    expect(await exchange(form)).toMatchObject({ status: 400, error });
  });

  test('is no token, and a token is no code', async () => {
    const form = await newTokenForm();
    expect(await syncStatus(server, String(form.code))).toBe(401);
    const { token } = await server.addAccount();
    expect(await exchange({ ...form, code: token })).toMatchObject({ error: 'invalid_grant' });
  });
});

describe('a token', () => {
  test('lasts while it is used, and lapses when it is not', async () => {
    const used = await server.addAccount();
    const idle = await server.addDevice(used);
    server.time.now += 300 * millisecondsInDay;
    expect(await syncStatus(server, used.token)).toBe(200);
    await runUpkeep(server.services);
    server.time.now += 300 * millisecondsInDay;
    expect(await syncStatus(server, idle.token)).toBe(401);

    await runUpkeep(server.services);
    expect(await syncStatus(server, used.token)).toBe(200);
    expect(await server.db.selectFrom('grants').select('hash').execute()).toHaveLength(1);
  });

  test.each(['form', 'Bearer', 'bearer'])('is revoked alone, named in: %s', async (place) => {
    const leaving = await server.addAccount();
    const staying = await server.addDevice(leaving);
    const headers = { authorization: `${place} ${leaving.token}` };
    const revoke = async () =>
      place === 'form'
        ? (await send(server.app, '/auth/revoke', { token: leaving.token })).status
        : (await server.app.inject({ method: 'POST', url: '/auth/revoke', headers })).statusCode;
    expect([await revoke(), await revoke()]).toEqual([200, 200]);
    expect(await syncStatus(server, leaving.token)).toBe(401);
    expect(await syncStatus(server, staying.token)).toBe(200);
  });

  test('must be named to be revoked', async () => {
    expect((await send(server.app, '/auth/revoke', {})).status).toBe(400);
  });
});

test('the database holds no secret as it was given', async () => {
  const owner = newCredentials();
  const { access_token, recoveryCode } = await signInThroughPage(server.app, owner, 'create');
  const { code } = await newTokenForm();
  const tables = ['accounts', 'grants', 'attempts'] as const;
  const stored = JSON.stringify(
    await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()))
  );
  expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  const secrets = [
    owner.password,
    access_token,
    recoveryCode?.replaceAll('-', ''),
    recoveryCode,
    code,
  ];
  expect(secrets.filter((secret) => !secret || stored.includes(secret))).toEqual([]);
});
