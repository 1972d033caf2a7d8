import { emitFromExpo, type StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';
import { launchLinksOf } from './linking';

interface Shortcut {
  id: string;
  title: string;
}

const shortcutsOf = stateOf<Phone, { items: Shortcut[]; launchedBy?: Shortcut }>(() => ({
  items: [],
}));

/** Holds the app's icon and picks one of its shortcuts. */
export async function pickShortcut(phone: Phone, title: string): Promise<void> {
  const shortcuts = shortcutsOf(phone);
  const shortcut = shortcuts.items.find((item) => item.title === title);
  if (!shortcut) throw new Error(`The app's icon has no shortcut "${title}".`);
  if (phone.isRunning) {
    // On iOS, withShortcutLinks opens it as a link, and the library never hears of it.
    if (phone.os === 'ios') return phone.openLink(shortcut.id);
    emitFromExpo(phone.app, 'ExpoQuickActions', 'onQuickAction', shortcut);
    return phone.returnToApp();
  }
  if (phone.os === 'ios') launchLinksOf(phone).openedEarly = shortcut.id;
  else shortcuts.launchedBy = shortcut;
  await phone.launch();
}

export const standIn: StandIn = ({ phone }) => {
  const shortcuts = shortcutsOf(phone);
  const initial = shortcuts.launchedBy ?? null;
  shortcuts.launchedBy = undefined;
  return {
    expo: {
      ExpoQuickActions: {
        initial,
        maxCount: 4,
        isSupported: async () => true,
        setItems: async (items: Shortcut[]) => void (shortcuts.items = items),
      },
    },
  };
};
