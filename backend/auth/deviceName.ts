import Bowser from 'bowser';

const MAX_LENGTH = 60;
const PHONE_APP = 'The app';

/** Such as "Firefox on Windows", from the browser that signs in. Nothing else of it is kept. */
export function deviceName(userAgent: string | undefined, redirectUri: string): string | null {
  if (!userAgent) return null;
  const { browser, os, platform } = Bowser.parse(userAgent);
  const system = os.name === 'iOS' ? (platform.model ?? os.name) : os.name;
  const program = redirectUri.startsWith('http') ? browser.name : PHONE_APP;
  return system && program ? `${program} on ${system}`.slice(0, MAX_LENGTH) : null;
}

/** The parts of a stored name, for a page to put into its own language. */
export function readDeviceName(name: string): { browser: string | null; system: string } | null {
  const [, program, system] = /^(.+) on (.+)$/.exec(name) ?? [];
  return program && system ? { browser: program === PHONE_APP ? null : program, system } : null;
}
