import { tempFolder } from '../__fixtures__/tempFolder';
import { fingerprint } from './fingerprint';

const PROJECT = { 'App.tsx': 'app', 'src/screens/Home.tsx': 'home', 'package-lock.json': '{}' };

const fingerprintWith = (files: Record<string, string> = {}, env = {}) =>
  fingerprint(tempFolder({ ...PROJECT, ...files }), env);

it.each([
  'App.tsx',
  'src/screens/Home.tsx',
  'shared/new.ts',
  'public/index.html',
  'package-lock.json',
  'tailwind.config.js',
  '.env.local',
])('changes with %s', async (file) => {
  expect(await fingerprintWith({ [file]: 'changed' })).not.toBe(await fingerprintWith());
});

it.each(['src/screens/Home.test.tsx', 'src/__fixtures__/a.ts', 'backend/app.ts', 'data/x.sqlite'])(
  'ignores %s',
  async (file) => {
    expect(await fingerprintWith({ [file]: 'changed' })).toBe(await fingerprintWith());
  }
);

it('follows the settings that are compiled in, and no others', async () => {
  const plain = await fingerprintWith();
  expect(await fingerprintWith({}, { PORT: '5000' })).toBe(plain);
  expect(await fingerprintWith({}, { EXPO_PUBLIC_API_URL: 'https://a.example' })).not.toBe(plain);
});
