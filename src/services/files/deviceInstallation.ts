import type { Installation } from './installation';

/** A phone keeps an app's data for as long as the app is installed. */
export function createDeviceInstallation(): Installation {
  return { mayBeEvicted: async () => false, prompt: async () => false };
}
