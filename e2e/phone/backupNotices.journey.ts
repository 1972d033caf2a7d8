import { toIso } from '../../shared/time';
import { aHistory, anUrge, diskWith } from '../../src/__fixtures__/records';
import { StoredRecords } from '../../src/services/storage/storedRecords';
import { BLANK_STATE, type StoredNotice } from '../../src/services/sync/savedBackupState';
import type { PhoneDriver } from './runner/driver';
import { worded } from './runner/finding';
import { storageOf } from './runner/modules/asyncStorage';
import { networkOf } from './runner/modules/networking';
import { launchSignedIn, newEmail, setOnline, test } from './support/backup';
import { HOME, NOW } from './support/journey';
import { locale, words } from './support/language';

test.use({ locale });
const { backup, common } = words;

const NOTICES: StoredNotice[] = [
  { kind: 'wipedElsewhere' },
  { kind: 'sparedByWipe' },
  { kind: 'accountDeleted' },
  { kind: 'accountWipedAndDeleted' },
  { kind: 'serverRestored', at: toIso(NOW) },
  { kind: 'oldAppSeen', at: toIso(NOW) },
  { kind: 'rejected', count: 1 },
  { kind: 'unreadable', count: 1 },
];

test('each stored notice is shown and dismissed', async ({ phone }) => {
  const disk = await diskWith({});
  const records = new StoredRecords(disk.connect());
  await records.open();
  await records.updateDocument('backup', () => ({
    ...BLANK_STATE,
    deviceId: 'a',
    notices: NOTICES,
  }));
  const lost = { groups: ['priceMinor'], values: { priceMinor: 4000, currency: 'USD' } };
  await records.write(
    [1, 2, 3, 4].map(() => ({ kind: 'urge', record: anUrge(NOW), queued: false, sync: { lost } }))
  );
  storageOf(phone).values = new Map(disk.values);
  await phone.launch();
  for (const { kind } of NOTICES) {
    await phone.lookAt(backup.notice[kind] ?? backup.notice[`${kind}_one`], kind);
    await phone.tap(common.dismiss);
  }
  await phone.lookAt(backup.lost.price, 'A price that lost');
  await phone.lookAt(backup.lost.more_one, 'More changes that lost');
});

const SLOW_MS = 2500;

async function waitFor(phone: PhoneDriver, wording: string) {
  for (let step = 0; step < 40 && !phone.has(worded(wording)); step++) {
    await phone.advance(SLOW_MS / 5);
  }
}

test('a long backup, and a restore that is cut off', async ({ phone, newPhone, server }) => {
  const [email, other] = [newEmail(), newPhone()];
  networkOf(phone).latencyMs = SLOW_MS;
  Object.assign(networkOf(other), { server: server.app, latencyMs: SLOW_MS });
  await launchSignedIn(phone, aHistory({ urges: 200, now: NOW, waiting: 1 }), email, 'create');
  await waitFor(phone, backup.uploading);
  await phone.lookAt(backup.uploading, 'Backing up');
  await waitFor(phone, backup.lastBackup);

  await launchSignedIn(other, {}, email, 'sign-in');
  await other.tap(HOME);
  await other.lookAt(backup.downloading, 'Restoring');
  await setOnline(other, false);
  await waitFor(other, backup.attention.restoreUnfinished);
  await other.lookAt(backup.attention.restoreUnfinished, 'A restore that was cut off');
});
