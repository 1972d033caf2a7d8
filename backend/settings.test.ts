import { readSettings } from './settings';

test('the defaults keep the server on this machine and trust no proxy', () => {
  expect(readSettings({ PORT: '', HOST: '  ' }, '/data')).toEqual({
    port: 4000,
    host: '127.0.0.1',
    dataDir: '/data',
    databaseUrl: null,
    publicUrl: null,
    trustedProxies: [],
    extraRedirectUris: [],
    signUpsPerHour: 50,
    restoreId: null,
  });
});

test('reads every setting', () => {
  const env = {
    PORT: '0',
    HOST: '::',
    DATA_DIR: '/srv/pause',
    DATABASE_URL: 'postgresql://pause@db/pause',
    PUBLIC_URL: 'https://Pause.Example.com:443/',
    TRUST_PROXY: 'loopback, 10.0.0.0/8,fd00::1',
    EXTRA_REDIRECT_URIS: 'exp://192.168.1.5:8081/--/auth/callback',
    SIGN_UPS_PER_HOUR: '0',
    RESTORE_ID: 'march',
  };
  expect(readSettings(env, '/data')).toEqual({
    port: 0,
    host: '::',
    dataDir: '/srv/pause',
    databaseUrl: 'postgresql://pause@db/pause',
    publicUrl: 'https://pause.example.com',
    trustedProxies: ['loopback', '10.0.0.0/8', 'fd00::1'],
    extraRedirectUris: ['exp://192.168.1.5:8081/--/auth/callback'],
    signUpsPerHour: 0,
    restoreId: 'march',
  });
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['HOST', 'http://localhost'],
  ['DATABASE_URL', 'mysql://db/pause'],
  ['PUBLIC_URL', 'pause.example.com'],
  ['PUBLIC_URL', 'https://example.com/pause'],
  ['PUBLIC_URL', 'https://user:secret@example.com'],
  ['SIGN_UPS_PER_HOUR', 'none'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['EXTRA_REDIRECT_URIS', 'exp://*'],
  ['EXTRA_REDIRECT_URIS', '/auth/callback'],
])('refuses %s=%s', (name, value) => {
  expect(() => readSettings({ [name]: value }, '')).toThrow(new RegExp(`^${name} must be `));
});

test('names every wrong setting at once, and quotes none', () => {
  const read = () => readSettings({ PORT: 'x', DATABASE_URL: 'mysql://me:hunter2@db' }, '');
  expect(read).toThrow(/^PORT .*\nDATABASE_URL .*$/);
  expect(read).not.toThrow(/hunter2/);
});
