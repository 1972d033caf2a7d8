import type { ReactElement } from 'react';

import { useApp, useFormats } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { attentionNeeded } from '../../store/backup/prompts';
import { Button } from '../ui/Button';
import { BackupBanner } from './BackupBanner';
import { BackupNotices } from './BackupNotices';

function StalledBackup(): ReactElement | null {
  const { backup } = useApp();
  const formats = useFormats();
  const state = useBackup((all) => all);
  const attention = useNow((now) => attentionNeeded(state, now));
  if (!attention) return null;

  const { waitingSince, waitingChanges, syncState, needsSignIn } = state;
  const date = formats.time(waitingSince ?? 0, 'day');
  const text =
    attention === 'restoreUnfinished'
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
  const isStalled = useBackup((state) => state.isStalled);
  return (
    <>
      {isStalled && <StalledBackup />}
      <BackupNotices />
    </>
  );
}
