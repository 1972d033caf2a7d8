import type { ReactElement } from 'react';

import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Text } from '../ui/Text';

/** What a question that can erase data has at stake on each side. */
export function BackupCounts(counts: { onDevice: number; inBackup: number }): ReactElement {
  const { number } = useFormats();
  const [onDevice, inBackup] = [number(counts.onDevice), number(counts.inBackup)];
  return <Text variant="caption">{t('backup.counts', { onDevice, inBackup })}</Text>;
}
