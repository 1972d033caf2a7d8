import Bowser from 'bowser';

const MAX_LENGTH = 60;

/** Such as "Firefox on Windows", from the browser that signs in. Nothing else of it is kept. */
export function deviceName(userAgent: string | undefined, redirectUri: string): string | null {
  if (!userAgent) return null;
  const { browser, os, platform } = Bowser.parse(userAgent);
  const system = os.name === 'iOS' ? (platform.model ?? os.name) : os.name;
  const program = redirectUri.startsWith('http') ? browser.name : 'The app';
  return system && program ? `${program} on ${system}`.slice(0, MAX_LENGTH) : null;
}
