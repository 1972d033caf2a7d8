import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Text } from '../ui/Text';

export function PlainHttpNote(): ReactElement | null {
  // Phones leave it undefined.
  if (globalThis.isSecureContext !== false) return null;
  return (
    <Text tone="muted" className="px-md py-[12px]">
      {t('storage.offlineNeedsHttps')}
    </Text>
  );
}
