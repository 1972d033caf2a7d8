import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import { LINK_SCHEME } from '../../shared/api/oauth';
import { MAX_SHARED_LENGTH } from '../../shared/limits';
import { PARK_LINK } from '../../shared/parkLink';
import type { StackRoutes } from './routes';

/** What expo-sharing opens the app with, once it has stored what was shared. */
const SHARE_LINK = `${LINK_SCHEME}://expo-sharing`;

/** Turns a share into the link that fills Park. */
function withShare(link: string): string {
  if (!link.startsWith(SHARE_LINK)) return link;
  // Not the resolved payloads: to resolve an address, the library fetches it.
  const parts = getSharedPayloads().filter(
    ({ shareType }) => shareType === 'text' || shareType === 'url'
  );
  clearSharedPayloads();
  // One character past the limit is enough for the form to refuse it.
  const text = parts
    .map(({ value }) => value)
    .join('\n')
    .slice(0, MAX_SHARED_LENGTH + 1);
  return `${PARK_LINK}?${new URLSearchParams({ text })}`;
}

/** The library reports it for as long as the process lives, but it should open Park once. */
let launchShortcut = QuickActions.initial;

/** Links, shares and the shortcut on the app's icon, all as links. */
export const incomingLinks: Pick<LinkingOptions<StackRoutes>, 'getInitialURL' | 'subscribe'> = {
  async getInitialURL() {
    const shortcut = launchShortcut?.id;
    launchShortcut = undefined;
    // Only expo-linking remembers the link that withShortcutLinks opens as iOS launches the app.
    const link = shortcut ?? (await Linking.getInitialURL()) ?? getLinkingURL();
    return link && withShare(link);
  },

  subscribe(open) {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => open(withShare(url))),
      QuickActions.addListener(({ id }) => open(id)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
