import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Formats } from '../../domain/formats';
import { useFormats } from '../../hooks/data/useApp';
import { useAllows, useBackup } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import type { BackupState } from '../../store/backup/types';
import { Text } from '../ui/Text';

function lastBackupText({ lastSyncAt }: BackupState, formats: Formats): string {
  return lastSyncAt
    ? t('backup.lastBackup', { time: formats.time(lastSyncAt, 'moment') })
    : t('backup.never');
}

function statusText(backup: BackupState, formats: Formats, canBackUp: boolean): string {
  if (!backup.account) return t('backup.off');
  if (backup.wipeQuestion || backup.unsentAtWipe > 0) return t('backup.needsAnswer');
  if (backup.syncState === 'idle') return lastBackupText(backup, formats);
  if (backup.syncState !== 'off') return t(`backup.${backup.syncState}`);
  return t(canBackUp ? 'backup.notStarted' : 'backup.needsPro');
}

export function SyncStatus(): ReactElement {
  const formats = useFormats();
  const canBackUp = useAllows({ to: 'backUp' });
  const backup = useBackup((state) => state);
  const { account, syncState, waitingChanges } = backup;
  const details = [
    account && syncState !== 'idle' && syncState !== 'syncing' && lastBackupText(backup, formats),
    account && waitingChanges > 0 && t('backup.waiting', { count: waitingChanges }),
  ].filter((line) => typeof line === 'string');
  return (
    <View className="px-md py-[12px]">
      {account && <Text variant="strong">{account.email}</Text>}
      <Text testID="sync-status" role="status" tone="muted">
        {statusText(backup, formats, canBackUp)}
      </Text>
      {details.map((line) => (
        <Text key={line} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}
