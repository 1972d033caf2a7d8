import type { ReactElement } from 'react';

import { useFormats } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

export function SyncProgress(): ReactElement | null {
  const formats = useFormats();
  const progress = useBackup((state) => state.progress);
  const isRestoring = useBackup(
    (state) => state.isRestoring && state.syncState === 'syncing' && !state.isStalled
  );
  if (!progress && !isRestoring) return null;
  const { direction, done, total } = progress ?? { direction: 'down', done: 0, total: null };
  return (
    <Card className="gap-sm">
      <Text variant="caption" tabular>
        {t(direction === 'up' ? 'backup.uploading' : 'backup.downloading', {
          done: formats.number(done),
          total: formats.number(total ?? done),
        })}
      </Text>
      {total !== null && <Meter thin percent={(100 * done) / total} />}
    </Card>
  );
}
