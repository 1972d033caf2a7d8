import { startProcess, type ServerProcess } from '../../backend/__fixtures__/process';
import { Flow, PHONE_REDIRECT, Visitor } from '../../backend/__fixtures__/visitor';
import { tempFolder } from '../__fixtures__/tempFolder';
import { phoneNetwork } from './network';

const computerWith = (...addresses: string[]) => ({
  all: addresses.map((address) => ({ address })),
});

describe('the address', () => {
  it('is the home network before a VPN or a container bridge', () => {
    const interfaces = computerWith('127.0.0.1', '172.17.0.1', '10.8.0.2', '192.168.1.5');
    expect(phoneNetwork({}, interfaces).host).toBe('192.168.1.5');
  });

  it('is never a public one unless HOST says so', () => {
    const interfaces = computerWith('127.0.0.1', '203.0.113.7', 'fe80::1');
    expect(() => phoneNetwork({}, interfaces)).toThrow('no local network');
    expect(phoneNetwork({ HOST: '203.0.113.7' }, interfaces).host).toBe('203.0.113.7');
  });
});

describe('the backend', () => {
  let server: ServerProcess;

  beforeAll(async () => {
    const env = { HOST: '127.0.0.1', RCT_METRO_PORT: '8090', DATA_DIR: tempFolder() };
    server = await startProcess(phoneNetwork(env, {}).serverEnv);
  });
  afterAll(() => server.stop());

  it.each([
    ['expo-go', 'exp://127.0.0.1:8090/--/auth/callback'],
    ['development-build', PHONE_REDIRECT],
  ])('signs in from %s', async (name, redirect) => {
    const flow = new Flow({ redirect_uri: redirect });
    const visitor = new Visitor(server.url);
    const email = `${name}@example.com`;
    await visitor.open(flow.url());
    await visitor.submit({ email, password: 'a long test password', intent: 'create' });
    const { location } = (await visitor.submit()).headers;
    expect(location?.split('?')[0]).toBe(redirect);
    expect(await flow.exchange(server.url, location)).toMatchObject({ email });
  });

  it("refuses another dev server's address", async () => {
    const flow = new Flow({ redirect_uri: 'exp://127.0.0.1:8091/--/auth/callback' });
    const { status, headers } = await new Visitor(server.url).open(flow.url());
    expect([status, headers.location]).toEqual([400, undefined]);
  });
});
