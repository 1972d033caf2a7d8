import { damage, keyOf, storedText } from '../../services/storage/__fixtures__/disks';
import { randomUUID } from 'node:crypto';

import type { CloudDevice } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';
import type { BackupState } from './types';

let home: Household;
eachTestHasHousehold((household) => (home = household));

function watchProgress(device: CloudDevice) {
  const seen: BackupState['progress'][] = [];
  device.app.backup.store.subscribe(({ progress }, before) => {
    if (progress !== before.progress) seen.push(progress);
  });
  return seen;
}

describe('a long history', () => {
  test('goes up and comes down in parts, with progress', async () => {
    const [old, fresh] = [await home.proDevice(), await home.proDevice()];
    await old.giveHistory(2_499);
    const [up, down] = [watchProgress(old), watchProgress(fresh)];

    await old.signIn();
    await fresh.signIn();

    expect(fresh.state.urges).toEqual(old.state.urges);
    expect(up.length).toBeGreaterThan(3);
    expect([up[0], up.at(-1)]).toEqual([{ direction: 'up', done: 0, total: 2_500 }, null]);
    expect(down).toEqual([
      ...[1_000, 2_000].map((done) => ({ direction: 'down', done, total: null })),
      null,
    ]);
  });

  test('is written only once more by its first backup', async () => {
    const device = await home.proDevice();
    await device.giveHistory(2_000);
    device.disk.log = [];
    await device.signIn();
    const written = device.disk.log.reduce((sum, { bytes }) => sum + bytes, 0);
    expect(written).toBeLessThan(1.5 * device.disk.usedBytes);
  });

  test('is not read again by a sync with one change or none', async () => {
    const device = await home.proDevice();
    await device.giveHistory(500);
    await device.signIn();
    await device.park();
    const bucketsRead = new Set<string>();
    device.disk.fault = (operation, key) => {
      if (operation === 'read' && key.includes('/urge/')) bucketsRead.add(key);
    };
    const all = jest.spyOn(device.app.records, 'all');

    await home.sync(device, device);

    expect(bucketsRead.size).toBe(1);
    expect(all).not.toHaveBeenCalled();
  });

  test('is backed up whole, at whichever write storage refuses', async () => {
    for (let writesLeft = 0, wasRefused = true; wasRefused; writesLeft += 3) {
      const device = await home.proDevice();
      await device.giveHistory(300);
      device.person = `${writesLeft}@example.com`;
      await device.app.backup.signIn('backUp');
      let countdown = writesLeft;
      device.disk.fault = (operation) => {
        if (operation === 'write' && countdown-- === 0) throw new Error('Disk full');
      };
      await settle();
      wasRefused = countdown < 0;
      device.disk.fault = () => undefined;

      await device.launch();
      await device.sync();

      expect(device.api.pushes.length).toBeGreaterThan(1);
      expect(home.cloud.backupOf(device.person).urges).toHaveLength(300);
      expect(device.backup.waitingChanges).toBe(0);
    }
  });

  test('is restored whole, at whichever write the app is stopped', async () => {
    const old = await home.proDevice();
    await old.giveHistory(5);
    await old.signIn();
    home.cloud.pageSize = 2;

    let stops = 0;
    for (let wasStopped = true; wasStopped; stops += 1) {
      const fresh = await home.proDevice();
      fresh.api.only = 'pull';
      fresh.goOffline();
      await fresh.signIn();
      let countdown = stops;
      fresh.disk.fault = (operation) => {
        if (operation !== 'read' && countdown-- === 0) fresh.kill();
      };
      fresh.goOnline();
      await settle();
      wasStopped = countdown < 0;
      fresh.disk.fault = () => undefined;

      await fresh.launch();
      await fresh.sync();
      expect(fresh.state.urges).toEqual(old.state.urges);
    }
    expect(stops).toBeGreaterThan(6);
  });
});

describe('bad records', () => {
  test('a refused one stays queued, blocks no other, and is told once', async () => {
    const device = await home.signedInDevice();
    home.cloud.refusedIds.add((await device.park({ name: 'Refused' })).id);
    await device.park({ name: 'Fine' });

    await device.sync();
    expect(home.annas.urges).toMatchObject([{ name: 'Fine' }]);
    expect(device.backup).toMatchObject({
      syncState: 'idle',
      waitingChanges: 1,
      notices: [{ kind: 'rejected', count: 1 }],
    });

    await device.app.backup.dismissNotice('rejected');
    await device.sync();
    expect(device.backup.notices).toEqual([]);

    home.cloud.refusedIds.clear();
    await device.sync();
    expect(home.annas.urges).toHaveLength(2);
  });

  test('an unreadable download is kept raw, blocks no other, and is told', async () => {
    const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
    const urge = await a.park({ name: 'Fine' });
    const strange = { ...urge, id: randomUUID(), name: 'From the future', coolHours: 9_000 };
    home.annas.put('urge', strange.id, strange);

    await home.sync(a, b, b);

    expect(b.urgeNames).toEqual(['Fine']);
    expect(storedText(b.disk)).toContain(JSON.stringify(JSON.stringify(strange)));
    expect(b.backup.notices).toMatchObject([{ kind: 'unreadable', count: 1 }]);
  });

  test('a removed id can erase only an urge or a category', async () => {
    const device = await home.signedInDevice();
    for (const id of ['settings', 'backup']) {
      home.annas.put('urge', id, { id, updatedAt: new Date().toISOString(), deleted: true });
    }

    await device.sync();

    expect(device.app.records.get('settings')).toBeDefined();
    expect(device.backup.account).not.toBeNull();
  });
});

describe('trouble on the device', () => {
  test('a download that storage refuses is fetched again after a restart', async () => {
    const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
    await a.park();
    b.disk.fault = (operation, key) => {
      if (operation === 'write' && key.includes('/urge/')) throw new Error('Disk full');
    };
    await home.sync(a, b, b);
    expect(b.backup.syncState).toBe('error');

    b.kill();
    b.disk.fault = () => undefined;
    await b.launch();
    await b.sync();

    expect(b.urgeNames).toEqual(['Sneakers']);
  });

  test('a damaged bucket is refilled from the backup, once', async () => {
    const device = await home.signedInDevice();
    await device.park();
    await device.sync();
    device.kill();
    damage(device.disk, keyOf(device.disk, 'urge/0'), () => 'not what was written');

    await device.launch();
    await device.sync();
    expect(device.urgeNames).toEqual(['Sneakers']);

    device.api.calls = [];
    await device.sync();
    expect(device.api.calls).toEqual(['pull']);
  });
});

describe('two tabs', () => {
  async function secondTab(device: CloudDevice) {
    const tab = device.build();
    await tab.start();
    await settle();
    return tab;
  }

  test('take turns, and send a change once', async () => {
    const device = await home.signedInDevice();
    const tab = await secondTab(device);
    await device.park();
    Object.assign(device.api, { delayMs: 100, calls: [] });

    void Promise.all([device.sync(), tab.backup.syncNow()]);
    await jest.advanceTimersByTimeAsync(99);
    expect(device.api.calls).toEqual(['pull']);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(device.api.calls.filter((call) => call === 'push')).toHaveLength(1);
  });

  test('share a sign-in and a sign-out', async () => {
    const device = await home.proDevice();
    const tab = await secondTab(device);

    await device.signIn();
    await settle();
    expect(tab.backup.store.getState().syncState).toBe('idle');
    await tab.backup.signOut();
    await settle();

    expect(device.backup).toMatchObject({ account: null, syncState: 'off' });
  });

  test('a tab that has not heard of the other’s wipe still drops its late answer', async () => {
    const [other, device] = [await home.signedInDevice(), await home.signedInDevice()];
    const tab = await secondTab(device);
    await other.park();
    await home.sync(other);
    device.api.delayMs = 100;
    void device.sync();
    await settle();
    device.app.records.close();

    device.goOffline();
    await tab.deleteAllData();
    await jest.advanceTimersByTimeAsync(100);

    expect([...device.disk.values.values()].join()).not.toContain('Sneakers');
  });

  test('a tab that has not heard of a replacement sends nothing of the old account', async () => {
    const device = await home.signedInDevice();
    const tab = await secondTab(device);
    await device.park();
    await settle();
    device.app.records.close();
    device.person = 'ben@example.com';
    await tab.backup.signIn('backUp');
    await tab.backup.answerAccountQuestion('replace');
    await settle();

    await device.sync();
    await settle();

    expect(home.cloud.backupOf('ben@example.com').recordCount).toBe(0);
  });
});
