import { LINK_SCHEME } from '../../../../shared/api/oauth';
import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';
import { filesOf } from './fileSystem';

interface Sharing {
  /** The files that the app has offered to the share sheet. */
  sent: { uri: string; mimeType?: string; text: string }[];
  /** What another app has shared to this one. It stays until the app clears it. */
  received: { value: string; shareType: 'text' | 'url'; mimeType: string }[];
}

export const sharingOf = stateOf<Phone, Sharing>(() => ({ sent: [], received: [] }));

/** Picks the app in another app's share sheet. Android joins the parts, and gives no page title. */
export async function shareToApp(phone: Phone, ...parts: string[]): Promise<void> {
  sharingOf(phone).received = (phone.os === 'ios' ? parts : [parts.join(' ')]).map((value) => {
    const isUrl = /^https?:\S+$/.test(value);
    const mimeType = isUrl && phone.os === 'ios' ? 'text/html' : 'text/plain';
    return { value, shareType: isUrl ? 'url' : 'text', mimeType };
  });
  await phone.openLink(`${LINK_SCHEME}://expo-sharing`);
}

export const standIn: StandIn = (app) => {
  const sharing = sharingOf(app.phone);
  return {
    expo: {
      ExpoSharing: {
        isAvailableAsync: undefined,
        shareAsync: (uri: string, { mimeType }: { mimeType?: string }) =>
          app.later(() => {
            const file = filesOf(app.phone).get(uri);
            if (!file) throw new Error(`${uri} does not exist`);
            sharing.sent.push({ uri, mimeType, text: file.toString() });
          }),
        getSharedPayloads: () => sharing.received,
        clearSharedPayloads: () => void (sharing.received = []),
      },
    },
  };
};
