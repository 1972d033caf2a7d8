import type { Installation } from './installation';

interface InstallOffer extends Event {
  prompt(): Promise<unknown>;
}

export function createDeviceInstallation(): Installation {
  // Only Chromium sends it, and each can be used once.
  let offer: InstallOffer | undefined;
  addEventListener('beforeinstallprompt', (event) => (offer = event as InstallOffer));
  return {
    async mayBeEvicted() {
      if (matchMedia('(display-mode: standalone)').matches) return false;
      // Over plain HTTP there is no `navigator.storage`, and so no promise to keep anything.
      return !(isSecureContext && (await navigator.storage.persisted()));
    },
    async prompt() {
      const used = offer;
      offer = undefined;
      await used?.prompt();
      return used !== undefined;
    },
  };
}
