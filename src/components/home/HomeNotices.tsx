import type { ReactElement } from 'react';

import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useDamageNotice } from './useDamageNotice';
import { t } from '../../i18n';
import { BackupNotices } from '../backup/BackupNotices';
import { SignInAgain } from '../backup/SignInAgain';
import { SyncProgress } from '../backup/SyncProgress';
import { Banner } from '../ui/Banner';

export function HomeNotices(): ReactElement {
  const runAction = useRunAction();
  const [hasDamage, acknowledgeDamage] = useDamageNotice();
  const needsSignIn = useBackup((state) => state.needsSignIn);
  return (
    <>
      {hasDamage && (
        <Banner
          isError
          text={t('storage.damaged')}
          onDismiss={() => void runAction(acknowledgeDamage())}
        />
      )}
      {needsSignIn && <SignInAgain />}
      <BackupNotices />
      <SyncProgress />
    </>
  );
}
