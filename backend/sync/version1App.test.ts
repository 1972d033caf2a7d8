import { millisecondsInDay } from 'date-fns/constants';
import type { InjectOptions } from 'fastify';

import { UNTOUCHED } from '../../shared/records';
import { toIso } from '../../shared/time';
import type { TestAccount } from '../__fixtures__/accounts';
import { suiteServer } from '../__fixtures__/suite';
import recording from '../__fixtures__/version-1/app.json';

// The requests of version 1.0.0's app, as it restored `backup`, then renamed the first urge, let the
// second go, deleted the third, parked another, renamed the category and changed the theme.
const { backup, requests } = recording;

const server = suiteServer();

test('the version 1 app syncs, and erases none of the fields that it does not know', async () => {
  const { id, headers } = await server.addAccount();
  await server.backups.push(id, backup);
  expect(JSON.stringify(requests)).not.toMatch(/link|firstParkedAt|colour|colorMode|edits/);

  for (const request of requests) {
    const answer = await server.app.inject({ ...(request as InjectOptions), headers });
    expect(answer.statusCode).toBe(200);
    if (request.body) expect(answer.json().rejected).toEqual([]);
  }

  const newer = { link: 'https://shop.example/boots', firstParkedAt: '2026-12-20T09:00:00.000Z' };
  expect(await server.backups.pull(id)).toMatchObject({
    urges: [
      { ...newer, name: 'Brown boots', edits: { link: { by: 'phone' } } },
      { ...newer, name: 'Lamp', status: 'kept' },
      { name: 'Scarf' },
    ],
    removed: [backup.urges[2]?.id],
    categories: [{ name: 'Espresso', colour: 'teal' }],
    settings: { themeId: 'teal', colorMode: 'dark' },
  });
});

type Ending = (old: TestAccount) => unknown;

test.each<[string, Ending]>([
  ['it is updated', ({ headers }) => server.app.inject({ url: '/sync?checkpoint=', headers })],
  ['it signs out', ({ token }) => server.services.grants.revoke('token', token)],
  ['30 days have passed', () => (server.time.now += 30 * millisecondsInDay)],
])('other devices are told that it has pushed, until %s', async (_when, end) => {
  const old = await server.addAccount();
  const { headers } = await server.addDevice(old);
  const plainPushAt = async () =>
    (await server.app.inject({ url: '/sync?checkpoint=', headers })).json().plainPushAt;
  await server.app.inject({
    method: 'POST',
    url: '/sync',
    headers,
    body: { ...backup, since: UNTOUCHED },
  });
  expect(await plainPushAt()).toBeUndefined();

  for (const request of requests)
    await server.app.inject({ ...(request as InjectOptions), headers: old.headers });
  expect(await plainPushAt()).toBe(toIso(server.time.now));

  await end(old);
  expect(await plainPushAt()).toBeUndefined();
});
