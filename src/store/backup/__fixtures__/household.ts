import { START } from '../../../__fixtures__/testDevice';
import { MemoryCloud } from '../../../services/sync/__fixtures__/memoryCloud';
import type { AppParts } from '../../createApp';
import { ANNA, CloudDevice } from './cloudDevice';

/** Lets everything finish that needs no time to pass. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Devices and their cloud, on fake timers and one clock. */
export class Household {
  now = START;
  cloud = new MemoryCloud(() => this.now);
  devices: CloudDevice[] = [];

  get annas() {
    return this.cloud.backupOf(ANNA);
  }

  async freeDevice(overrides: Partial<AppParts> = {}) {
    const device = new CloudDevice(this.cloud, overrides);
    device.now = this.now;
    this.devices.push(device);
    await device.launch();
    return device;
  }

  async proDevice(overrides: Partial<AppParts> = {}) {
    const device = await this.freeDevice(overrides);
    await device.app.pro.buy();
    return device;
  }

  async signedInDevice(person = ANNA) {
    const device = await this.proDevice();
    await device.signIn(person);
    return device;
  }

  /** Moves every clock on, and fires no timer. */
  pass(milliseconds: number) {
    this.now += milliseconds;
    for (const device of this.devices) device.now += milliseconds;
  }

  /** Syncs the devices in turn, a moment apart. */
  async sync(...devices: CloudDevice[]) {
    for (const device of devices) {
      this.pass(1);
      await device.sync();
    }
    this.pass(1);
  }
}

/** Gives each test in the file a household of its own. */
export function eachTestHasHousehold(receive: (household: Household) => void) {
  let household: Household;
  beforeEach(() => {
    jest.useFakeTimers();
    household = new Household();
    receive(household);
  });
  afterEach(() => {
    for (const device of household.devices) device.kill();
    jest.useRealTimers();
  });
}
