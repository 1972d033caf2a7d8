import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { LINK_SCHEME } from '../../../shared/api/oauth';
import { diskWith, type Contents } from '../../../src/__fixtures__/records';
import { loadBundle } from '../runner/bundles';
import { DEVICES, type DeviceName } from '../runner/devices';
import { PhoneDriver } from '../runner/driver';
import { storageOf } from '../runner/modules/asyncStorage';
import { writeContactSheet } from '../runner/pictures/contactSheet';
import { drawScreen } from '../runner/pictures/drawScreen';

export { START_TIME as NOW } from '../runner/phone';
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const HOME = { testID: 'tab-home' };
export const SETTINGS = { testID: 'tab-settings' };

export const linkTo = (path: string) => `${LINK_SCHEME}://${path}`;

/** Fills the phone's storage through the app's own storage code, and starts the app. */
export async function launchWith(phone: PhoneDriver, contents: Contents, link?: string) {
  storageOf(phone).values = new Map((await diskWith(contents)).values);
  await phone.launch({ link });
}

export const test = base.extend<{ newPhone(): PhoneDriver; phone: PhoneDriver }>({
  newPhone: async ({ locale }, provide, { project, file, title }) => {
    const device = DEVICES[project.name as DeviceName];
    const phones: PhoneDriver[] = [];
    await provide(() => {
      const phone = new PhoneDriver(device, loadBundle(device.os));
      if (locale) phone.settings.locale = locale;
      phones.push(phone);
      return phone;
    });

    const pictures = phones.flatMap((phone) => phone.pictures);
    for (const phone of phones) {
      if (phone.isRunning && test.info().errors.length > 0) {
        pictures.push({ name: 'Where it failed', svg: drawScreen(phone) });
      }
      phone.kill();
    }
    const name = `${path.basename(file, '.journey.ts')}-${title}`.replace(/\W+/g, '-').slice(0, 60);
    if (pictures.length > 0) await writeContactSheet(path.join(project.name, name), pictures);
    const faults = new Set(phones.flatMap((phone) => [...phone.faults]));
    if (faults.size > 0) throw new Error(`The phone found faults:\n${[...faults].join('\n')}`);
  },
  phone: ({ newPhone }, provide) => provide(newPhone()),
});

export { expect };
