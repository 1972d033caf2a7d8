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
  if (!progress) return null;
  const { direction, done, total } = progress;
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
