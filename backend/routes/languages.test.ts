import { pages as de } from '../../src/i18n/locales/de';
import { pages as pl } from '../../src/i18n/locales/pl';
import { newCredentials, suiteServer } from '../__fixtures__/suite';
import { Flow, signInThroughPage, Visitor } from '../__fixtures__/visitor';
import { readDeviceName } from '../auth/deviceName';

const server = suiteServer();

test.each([
  ['cs, de-CH;q=0.8, en;q=0.5', '', 'de'],
  ['en;q=0.2, pl', '', 'pl'],
  ['de', '?lang=pl', 'pl'],
  ['de', '?lang=constructor', 'de'],
  ['de', '?lang=pl&lang=fr', 'de'],
  ['ja', '', 'en'],
  ['*', '', 'en'],
  [';;;', '', 'en'],
])('a browser that reads %j, at %j, gets %s', async (reads, query, language) => {
  const visitor = new Visitor(server.app, { 'accept-language': reads });
  expect((await visitor.open(`/auth/account${query}`)).text).toContain(`<html lang="${language}">`);
});

test('the app’s language outlasts links, errors and the next page', async () => {
  const visitor = new Visitor(server.app, { 'accept-language': 'en' });
  const { text } = await visitor.open(new Flow({ lang: 'pl' }).url('/auth/authorize'));
  expect(text.match(/href="\/auth[^"]*lang&#x3D;pl"/g)).toHaveLength(2);
  await visitor.submit({ ...newCredentials(), password: 'short', intent: 'create' });
  expect(visitor.errorBeside('password')).toBe(
    pl.formProblem.passwordTooShort.replace('{{shortest}}', '8')
  );
  await visitor.submit({ ...newCredentials(), intent: 'create' });
  expect(visitor.heading).toBe(pl.done.created.title);
  expect((await visitor.submit()).headers.location).not.toContain('lang');
});

test('the account page, opened by itself in a language, offers no way on to the app', async () => {
  const owner = newCredentials();
  await signInThroughPage(server.app, owner, 'create');
  const visitor = new Visitor(server.app);
  await visitor.open('/auth/account?lang=de');
  const { text } = await visitor.submit({ ...owner });
  expect(text).toContain(de.manage.lastSeenLately);
  expect(text).toContain(de.manage.signOutAll);
  expect(text).not.toContain(de.manage.continue);
});

test.each([
  ['Firefox on Windows', { browser: 'Firefox', system: 'Windows' }],
  ['The app on iPhone', { browser: null, system: 'iPhone' }],
])('the stored name %j is taken apart for translation', (name, parts) => {
  expect(readDeviceName(name)).toEqual(parts);
});
