import { Linking } from 'react-native';

import { LANGUAGE_PARAMETER } from '../../../../shared/languageTags';
import { readApiUrl } from '../../../config/apiUrl';
import { languageInUse } from '../../../i18n';

/** The server's page for changing a password and signing devices out. */
export async function openAccountPage(): Promise<void> {
  await Linking.openURL(`${readApiUrl()}/auth/account?${LANGUAGE_PARAMETER}=${languageInUse()}`);
}
