import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { useApp, useFormats } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { BackupBanner } from './BackupBanner';
import { BackupNotices } from './BackupNotices';

/** Trouble that Settings shows in its status, once it matters to what Home shows or could lose. */
function StalledBackup(): ReactElement | null {
  const { backup } = useApp();
  const formats = useFormats();
  const { isRestoring, waitingSince, waitingChanges, syncState, needsSignIn } = useBackup(
    (state) => state
  );
  const isOverdue = useNow((now) => now - (waitingSince ?? now) > millisecondsInDay);
  if (!isRestoring && !isOverdue) return null;

  const date = formats.time(waitingSince ?? 0, 'day');
  const text = isRestoring
    ? t('backup.attention.restoreUnfinished')
    : t('backup.attention.overdue', { count: waitingChanges, date });
  return (
    <BackupBanner text={text}>
      {!needsSignIn && (
        <Button
          kind="secondary"
          label={t('backup.attention.tryAgain')}
          busy={syncState === 'syncing'}
          onPress={() => void backup.syncNow()}
        />
      )}
    </BackupBanner>
  );
}

export function BackupOnHome(): ReactElement {
  const isStalled = useBackup((state) => state.isStalled && state.syncState !== 'off');
  return (
    <>
      {isStalled && <StalledBackup />}
      <BackupNotices />
    </>
  );
}
