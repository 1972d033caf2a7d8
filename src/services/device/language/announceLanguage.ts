import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { PARK_LINK } from '../../../../shared/parkLink';
import { t } from '../../../i18n';

/** Puts what the system shows for the app into its language: here, the shortcut on its icon. */
export function announceLanguage(_language: string): void {
  const icon = Platform.select({ ios: 'add', android: 'ic_launcher' });
  // Android refuses while the app is in the background. The last launch's shortcut then stays.
  QuickActions.setItems([{ id: PARK_LINK, title: t('park.title'), icon }]).catch(() => undefined);
}
