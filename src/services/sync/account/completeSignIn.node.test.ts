const ORIGIN = 'https://pause.example.com';
const RETURNED = `${ORIGIN}/auth/callback?code=the-code&state=the-state`;

const mockResumeListeners: ((state: string) => void)[] = [];
jest.mock('expo-modules-core', () => ({ CodedError: Error }));
jest.mock('react-native', () => ({
  AppState: {
    addEventListener(_event: string, listener: (state: string) => void) {
      mockResumeListeners.push(listener);
      return { remove: () => mockResumeListeners.pop() };
    },
  },
}));

/** Starts a sign-in with expo-web-browser's real web code, and lands its popup on our script. */
async function signInWithPopup(hasOpener: boolean) {
  const stored = new Map<string, string>();
  const listeners: ((event: object) => void)[] = [];
  const popup = { focus: jest.fn(), close: jest.fn() };
  const opener = {
    postMessage(data: object, origin: string) {
      for (const listener of listeners) listener({ data, origin, isTrusted: true });
    },
  };
  Object.assign(globalThis, {
    window: {
      screen: { width: 1_000, height: 800 },
      location: new URL(RETURNED),
      opener: hasOpener ? opener : null,
      open: () => popup,
      addEventListener: (_event: string, listener: () => void) => listeners.push(listener),
      removeEventListener: () => listeners.pop(),
      localStorage: {
        getItem: (key: string) => stored.get(key) ?? null,
        setItem: (key: string, value: string) => stored.set(key, value),
        removeItem: (key: string) => stored.delete(key),
      },
    },
  });

  jest.resetModules();
  const browser = jest.requireActual('expo-web-browser/build/ExpoWebBrowser.web').default;
  const page = `${ORIGIN}/auth/authorize?state=the-state`;
  const session = browser.openAuthSessionAsync(page, `${ORIGIN}/auth/callback`);
  await new Promise(setImmediate);
  await import('./completeSignIn.web');
  if (!hasOpener) mockResumeListeners[0]?.('active');
  return { result: await session, popup, stored };
}

test.each([
  ['through its opener', true],
  ['when the app is next in front, if it has no opener', false],
])('the popup hands its address to the app %s', async (_how, hasOpener) => {
  const { result, popup, stored } = await signInWithPopup(hasOpener);

  expect(result).toEqual({ type: 'success', url: RETURNED });
  expect(popup.close).toHaveBeenCalled();
  expect([...stored]).toEqual([]);
});

export {};
