import { randomUUID } from 'node:crypto';

import { TestDevice } from '../../../__fixtures__/testDevice';
import { park } from '../../../domain/urges/urges';
import type { MemoryCloud } from '../../../services/sync/__fixtures__/memoryCloud';
import { MemorySyncApi } from '../../../services/sync/__fixtures__/memorySyncApi';
import { startEngine, type Outside } from '../../../services/sync/engine/engine';
import type { AppParts } from '../../createApp';
import type { SignInPurpose } from '../types';

export const ANNA = 'anna@example.com';
export const BEN = 'ben@example.com';

/** A test device with the real engine, joined to a cloud in memory. */
export class CloudDevice extends TestDevice {
  api: MemorySyncApi;
  /** Who signs in on the page. Null closes it. */
  person: string | null = ANNA;
  linkLoads = 0;

  private reconnectListeners = new Set<() => void>();

  constructor(cloud: MemoryCloud, overrides: Partial<AppParts> = {}) {
    super();
    this.api = new MemorySyncApi(cloud);
    const outside: Outside = {
      api: this.api,
      authorize: async () => (this.person ? cloud.authorize(this.person) : null),
      onReconnect: (listener) => {
        this.reconnectListeners.add(listener);
        return () => this.reconnectListeners.delete(listener);
      },
    };
    this.overrides = {
      loadBackupLink: async () => {
        this.linkLoads += 1;
        return { startEngine: (needs) => startEngine(outside, needs) };
      },
      ...overrides,
    };
  }

  get backup() {
    return this.app.backup.store.getState();
  }

  get urgeNames() {
    return [...this.state.urges.values()].map(({ name }) => name).sort();
  }

  /** The urge as this device has it now. */
  urge({ id }: { id: string }) {
    const urge = this.state.urges.get(id);
    if (!urge) throw new Error('This device does not have that urge');
    return urge;
  }

  async giveHistory(count: number) {
    const details = { name: 'Old', priceMinor: 100, categoryId: null, note: null, coolHours: 72 };
    const entries = Array.from({ length: count }, () => ({
      kind: 'urge' as const,
      record: park({ ...details, id: randomUUID(), currency: 'USD' }, this.now),
      queued: true,
    }));
    await this.app.records.write(entries);
  }

  /** Signs in and waits for the first sync. */
  async signIn(person = ANNA, purpose: SignInPurpose = 'backUp') {
    this.person = person;
    const outcome = await this.app.backup.signIn(purpose);
    if (purpose === 'backUp') await this.sync();
    return outcome;
  }

  sync() {
    return this.app.backup.syncNow();
  }

  goOffline() {
    this.api.failure = 'unreachable';
  }

  goOnline() {
    this.api.failure = null;
    for (const listener of this.reconnectListeners) listener();
  }
}
