import type { ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import type { BackupNotice } from '../../store/backup/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

function wordsFor(notice: BackupNotice): string {
  switch (notice.kind) {
    case 'decisionReplaced':
      return t(
        notice.decision.status === 'kept'
          ? 'backup.notice.replacedKept'
          : 'backup.notice.replacedBought',
        { name: notice.name }
      );
    case 'wipedElsewhere':
      return t('backup.notice.wipedElsewhere');
    default:
      return t(`backup.notice.${notice.kind}`, { count: notice.count });
  }
}

export function BackupNotices(): ReactElement[] {
  const { backup } = useApp();
  const runAction = useRunAction();
  return useBackup((state) => state.notices).map((notice) => (
    <Banner
      key={notice.id}
      text={wordsFor(notice)}
      onDismiss={() => void runAction(backup.dismissNotice(notice.id))}>
      {notice.kind === 'decisionReplaced' && (
        <Button
          kind="secondary"
          label={t('backup.notice.putBack')}
          about={notice.name}
          onPress={() => void runAction(backup.restoreDecision(notice.id))}
        />
      )}
    </Banner>
  ));
}
