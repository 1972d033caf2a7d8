import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { authorizeInBrowser } from './authorizeInBrowser';

const SERVER = 'https://pause.example.com';
const REDIRECT = 'impulse-spending-pause://auth/callback';

// expo-auth-session and expo-linking are real. The browser and the phone's crypto are not.
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'impulse-spending-pause' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm: string, text: string, { encoding = 'hex' }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const browser = jest.mocked(openAuthSessionAsync);

function pageAnswers(query: (state: string | null) => string) {
  browser.mockImplementationOnce(async (url) => ({
    type: 'success',
    url: `${REDIRECT}?${query(new URL(url).searchParams.get('state'))}`,
  }));
}

test('opens the hosted page with a PKCE challenge, and returns the code with its verifier', async () => {
  pageAnswers((state) => `code=the-code&state=${state}`);

  const result = await authorizeInBrowser(SERVER, null);

  const opened = new URL(browser.mock.lastCall![0]);
  expect(opened.origin + opened.pathname).toBe(`${SERVER}/auth/authorize`);
  expect(result).toMatchObject({ code: 'the-code', redirectUri: REDIRECT });
  expect(Object.fromEntries(opened.searchParams)).toEqual({
    client_id: 'impulse-spending-pause',
    lang: 'en',
    response_type: 'code',
    redirect_uri: REDIRECT,
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(result!.codeVerifier).digest('base64url'),
    state: expect.any(String),
  });
});

test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'gives null when the browser says %s',
  async (type) => {
    browser.mockResolvedValueOnce({ type });
    expect(await authorizeInBrowser(SERVER, null)).toBeNull();
  }
);

test.each([
  ['another sign-in’s state', () => 'code=the-code&state=other'],
  ['an error', (state: string | null) => `error=server_error&state=${state}`],
  ['no code', (state: string | null) => `state=${state}`],
])('fails on a redirect with %s', async (_name, query) => {
  pageAnswers(query);
  await expect(authorizeInBrowser(SERVER, null)).rejects.toThrow('refused');
});

describe('in a popup', () => {
  const channel = { onmessage: (_event: { data: string }) => undefined, close: jest.fn() };
  const newPopup = () => ({ location: { href: '' }, closed: false, close: jest.fn() });
  beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(globalThis, { BroadcastChannel: jest.fn(() => channel) });
  });
  afterEach(() => jest.useRealTimers());

  test('takes its own answer and not another tab’s, then closes the popup', async () => {
    const popup = newPopup();
    const result = authorizeInBrowser(SERVER, popup);
    await jest.advanceTimersByTimeAsync(0);
    const state = new URL(popup.location.href).searchParams.get('state');

    channel.onmessage({ data: `${SERVER}/auth/callback?code=another&state=another` });
    channel.onmessage({ data: `${SERVER}/auth/callback?code=the-code&state=${state}` });

    expect(await result).toMatchObject({ code: 'the-code' });
    expect(popup.close).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('gives null once the user has closed it', async () => {
    const result = authorizeInBrowser(SERVER, { ...newPopup(), closed: true });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await result).toBeNull();
  });
});
