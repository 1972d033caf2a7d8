import { Linking } from 'react-native';

import { readApiUrl } from '../../../config/apiUrl';

/** The server's page for changing a password and signing devices out. */
export async function openAccountPage(): Promise<void> {
  await Linking.openURL(`${readApiUrl()}/auth/account`);
}
