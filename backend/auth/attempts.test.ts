import { newCredentials, suiteServer, type Suite } from '../__fixtures__/suite';
import { Flow, signInThroughPage, Visitor, type Credentials } from '../__fixtures__/visitor';
import { ATTEMPT_LIMITS, ATTEMPT_WINDOW, createAttempts, networkOf } from './attempts';

const { perEmailAndNetwork, perEmail, perNetwork } = ATTEMPT_LIMITS;

async function signIn({ app }: Suite, credentials: Credentials, forwardedFor = '192.0.2.1') {
  const visitor = new Visitor(app, { 'x-forwarded-for': forwardedFor });
  await visitor.open(new Flow().url());
  return visitor.submit({ ...credentials, intent: 'sign-in' });
}

async function guess(
  server: Suite,
  { email }: Credentials,
  count: number,
  from = (_index: number) => '192.0.2.1'
) {
  const guesses = Array.from({ length: count }, (_, index) =>
    signIn(server, { email, password: `guess ${index}` }, from(index))
  );
  return (await Promise.all(guesses)).filter(({ status }) => status === 400).length;
}

async function newOwner({ app }: Suite) {
  const credentials = newCredentials();
  const { recoveryCode = '' } = await signInThroughPage(app, credentials, 'create');
  return { ...credentials, recoveryCode };
}

describe('with no proxy', () => {
  const server = suiteServer();

  test('parallel guesses stop at the limit, whatever address they claim', async () => {
    const owner = await newOwner(server);
    expect(await guess(server, owner, 20, (index) => `192.0.2.${index}`)).toBe(perEmailAndNetwork);

    const refused = await signIn(server, owner);
    expect([refused.status, refused.headers['retry-after']]).toEqual([429, '900']);
    expect(refused.text).toContain('Try again in 15 minutes');
    server.time.now += ATTEMPT_WINDOW;
    expect((await signIn(server, owner)).status).toBe(303);
  });

  test('the right password clears the mistypes before it', async () => {
    const owner = await newOwner(server);
    await guess(server, owner, perEmailAndNetwork - 1);
    await signIn(server, owner);
    expect(await guess(server, owner, perEmailAndNetwork)).toBe(perEmailAndNetwork);
  });

  test('someone who is locked out can reset their password and sign in at once', async () => {
    const owner = await newOwner(server);
    await guess(server, owner, perEmailAndNetwork);
    const visitor = new Visitor(server.app);
    await visitor.open('/auth/recover');
    await visitor.submit({ ...owner, newPassword: 'remembered this time' });
    expect((await signIn(server, { ...owner, password: 'remembered this time' })).status).toBe(303);
  });
});

describe('behind a trusted proxy', () => {
  const server = suiteServer({ env: { TRUST_PROXY: 'loopback' } });

  test('a stranger is stopped by the address that the proxy saw, and the owner is not', async () => {
    const owner = await newOwner(server);
    const claimedThenSeen = (index: number) => `192.0.2.${index}, 198.51.100.7`;
    expect(await guess(server, owner, perEmail + 1, claimedThenSeen)).toBe(perEmailAndNetwork);
    expect((await signIn(server, owner, '203.0.113.9')).status).toBe(303);
  });

  test.each([
    (port: number) => `198.51.100.8:${port}`,
    (port: number) => `[2001:db8:5::1]:${port}`,
    (port: number) => `198.51.100.9:${port}, 127.0.0.1:${port}`,
  ])('an address is one network whatever port the proxy adds (%#)', async (from) => {
    const owner = await newOwner(server);
    expect(await guess(server, owner, 12, (index) => from(5000 + index))).toBe(perEmailAndNetwork);
    expect((await signIn(server, owner, '203.0.113.9:1, 127.0.0.1:2')).status).toBe(303);
  });

  test('guesses from many networks stop too', async () => {
    const owner = await newOwner(server);
    expect(await guess(server, owner, perEmail + 5, (index) => `192.0.2.${index}`)).toBe(perEmail);
  });

  test('one network cannot try email after email, and is forgotten afterwards', async () => {
    const attempts = createAttempts(server.db, () => server.time.now);
    const waits = [];
    for (let index = 0; index <= perNetwork; index += 1) {
      const email = `${index}@example.com`;
      waits.push(await attempts.admit({ secret: 'password', email, ip: '2001:db8::1' }));
    }
    expect(waits).toEqual([...Array(perNetwork).fill(0), ATTEMPT_WINDOW]);
    server.time.now += 4 * ATTEMPT_WINDOW;
    await attempts.dropExpired();
    expect(await server.db.selectFrom('attempts').selectAll().execute()).toEqual([]);
  });
});

async function signUp({ app }: Suite, forwardedFor = '192.0.2.1') {
  const visitor = new Visitor(app, { 'x-forwarded-for': forwardedFor });
  await visitor.open(new Flow().url());
  return visitor.submit({ ...newCredentials(), intent: 'create' });
}

describe('sign-ups', () => {
  const server = suiteServer({ env: { TRUST_PROXY: 'loopback', SIGN_UPS_PER_HOUR: '3' } });

  test('from one network stop at the limit, for an hour', async () => {
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(server)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429]);
    expect((await signUp(server)).text).toContain('from this network. Try again in 60 minutes');
    expect((await signUp(server, '192.0.2.2')).status).toBe(200);
    server.time.now += 4 * ATTEMPT_WINDOW;
    expect((await signUp(server)).status).toBe(200);
  });
});

describe('with sign-up closed', () => {
  const server = suiteServer({ env: { SIGN_UPS_PER_HOUR: '0' } });

  test('no account is made or offered, and those that exist sign in', async () => {
    const { status, text } = await signUp(server);
    expect([status, text.includes('Create account')]).toEqual([403, false]);
    expect(text).toContain('takes no new accounts');
    expect(await server.db.selectFrom('accounts').select('id').execute()).toEqual([]);

    const owner = newCredentials();
    await server.services.accounts.create(owner.email, owner.password, 'CODE');
    expect((await signIn(server, owner)).status).toBe(303);
  });
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0:0001:a:b:c:d', '2001:db8:0:1'],
  ['2001:db8::1:a:b:c:d', '2001:db8:0:1'],
  ['2001:db8::', '2001:db8:0:0'],
  ['::1', '0:0:0:0'],
])('%s is on the network %s', (ip, network) => {
  expect(networkOf(ip)).toBe(network);
});
