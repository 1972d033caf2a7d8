import type { Secrets } from './secrets';

const keyFor = (name: string): string => `impulse-spending-pause/${name}`;

/** Browsers have no keychain. The content security policy keeps other scripts off this origin. */
export const deviceSecrets: Secrets = {
  read: async (name) => localStorage.getItem(keyFor(name)),
  write: async (name, value) => localStorage.setItem(keyFor(name), value),
  remove: async (name) => localStorage.removeItem(keyFor(name)),
};
