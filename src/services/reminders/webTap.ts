import type { ReminderTap } from './notifier';

/** How the service worker tells an open page that a reminder was tapped. */
export interface TapMessage {
  tap: ReminderTap;
}

/** The parameters that carry a tap when it has to open a new page. */
const PARAMETERS = { id: 'reminder', action: 'reminderAction', basis: 'reminderBasis' };

export function addressOfTap({ id, action, basis }: ReminderTap): string {
  const query = { [PARAMETERS.id]: id, [PARAMETERS.action]: action, [PARAMETERS.basis]: basis };
  return `/?${new URLSearchParams(query)}`;
}

/** Takes the tap out of `address`. */
export function takeTapFrom({ searchParams }: URL): ReminderTap | null {
  const read = (name: keyof ReminderTap): string => {
    const value = searchParams.get(PARAMETERS[name]) ?? '';
    searchParams.delete(PARAMETERS[name]);
    return value;
  };
  if (!searchParams.has(PARAMETERS.id)) return null;
  return { id: read('id'), action: read('action'), basis: read('basis') };
}
