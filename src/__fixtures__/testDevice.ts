import { randomUUID } from 'node:crypto';

import type { Urge } from '../../shared/records';
import { createLocalBilling } from '../services/billing/localBilling';
import { createDeviceInstallation } from '../services/files/deviceInstallation';
import { createApp, type App, type AppParts } from '../store/createApp';
import { createLocale } from '../store/locale';
import { FakeFiles, FakeNotifier, memoryLanguageChoice, memorySecrets } from './fakeParts';
import { MemoryDisk } from './memoryStorage';
import { anUrge } from './records';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const START = Date.parse('2027-01-01T12:00:00Z');

/** An urge whose wait ended a day before `START`. */
export const ready = (changes: Partial<Urge> = {}) => anUrge(START - 4 * DAY, changes);

/** A phone: its disk, keychain, clock and notifications outlive each launch of the real app. */
export class TestDevice {
  now = START;
  disk = new MemoryDisk();
  secrets = memorySecrets();
  languageChoice = memoryLanguageChoice();
  notifier = new FakeNotifier();
  files = new FakeFiles();
  haptics: string[] = [];
  app!: App;
  billing!: ReturnType<typeof createLocalBilling>;

  private resumeListeners = new Set<() => void>();

  constructor(public overrides: Partial<AppParts> = {}) {}

  /** Builds the app without starting it, as a second tab or a screen test needs. */
  build() {
    const storage = this.disk.connect();
    this.billing = createLocalBilling(storage, this.secrets);
    return createApp({
      locale: createLocale({
        device: { languageTag: 'en-US', decimalMark: '.', weekStartsOn: 0 },
        onDeviceChange: () => () => undefined,
        choice: this.languageChoice,
        announce: () => undefined,
      }),
      storage,
      secrets: this.secrets,
      billing: this.billing,
      notifier: this.notifier,
      files: this.files,
      installation: createDeviceInstallation(),
      loadFileTasks: () => import('../store/files/fileTasks'),
      haptics: {
        celebrate: () => this.haptics.push('celebrate'),
        acknowledge: () => this.haptics.push('acknowledge'),
      },
      clock: { now: () => this.now },
      onResume: (listener) => {
        this.resumeListeners.add(listener);
        return () => this.resumeListeners.delete(listener);
      },
      regionCurrency: 'USD',
      newId: randomUUID,
      openSignInPopup: () => null,
      loadBackupLink: () => Promise.reject(new Error('This device has no network')),
      ...this.overrides,
    });
  }

  /** Kills the app if it is running, starts it, and waits for every record. */
  async launch() {
    this.kill();
    this.app = this.build();
    await this.app.start();
    await this.app.records.whenLoaded().catch(() => undefined);
    return this.app;
  }

  kill() {
    this.app?.stop();
    this.disk.cutPower();
  }

  resume() {
    for (const listener of this.resumeListeners) listener();
  }

  get state() {
    return this.app.recordsStore.getState();
  }

  park(details: Partial<Parameters<App['urges']['park']>[0]> = {}) {
    return this.app.urges.park({
      name: 'Sneakers',
      priceMinor: 8999,
      currency: 'USD',
      categoryId: null,
      note: null,
      coolHours: 72,
      ...details,
    });
  }
}
