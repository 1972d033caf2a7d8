import type { ReactElement } from 'react';

import type { Formats } from '../../domain/formats';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import type { StoredNotice } from '../../store/backup/types';
import { BackupBanner } from './BackupBanner';
import { LostChanges } from './LostChanges';
import { QueuedWipe } from './QueuedWipe';
import { SignInAgain } from './SignInAgain';
import { SyncProgress } from './SyncProgress';
import { UnsentAtWipe } from './UnsentAtWipe';

function wordsFor(notice: StoredNotice, formats: Formats): string {
  if ('at' in notice) {
    return t(`backup.notice.${notice.kind}`, { date: formats.time(notice.at, 'momentWithYear') });
  }
  return 'count' in notice
    ? t(`backup.notice.${notice.kind}`, { count: notice.count })
    : t(`backup.notice.${notice.kind}`);
}

/** What backup has to tell or ask, on Home and in Settings. */
export function BackupNotices(): ReactElement {
  const { backup } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const notices = useBackup((state) => state.notices);
  const unsentAtWipe = useBackup((state) => state.unsentAtWipe);
  const needsSignIn = useBackup((state) => state.needsSignIn && state.queuedWipe !== 'thisAccount');
  return (
    <>
      {needsSignIn && <SignInAgain />}
      <QueuedWipe />
      {unsentAtWipe > 0 && <UnsentAtWipe count={unsentAtWipe} />}
      {notices.map((notice) => (
        <BackupBanner
          key={notice.kind}
          text={wordsFor(notice, formats)}
          onDismiss={() => void runAction(backup.dismissNotice(notice.kind))}
        />
      ))}
      <LostChanges />
      <SyncProgress />
    </>
  );
}
