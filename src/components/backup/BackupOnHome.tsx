import type { ReactElement } from 'react';

import { useBackup } from '../../hooks/data/useAppState';
import { BackupNotices } from './BackupNotices';
import { SignInAgain } from './SignInAgain';
import { SyncProgress } from './SyncProgress';

export function BackupOnHome(): ReactElement {
  const needsSignIn = useBackup((state) => state.needsSignIn);
  return (
    <>
      {needsSignIn && <SignInAgain />}
      <BackupNotices />
      <SyncProgress />
    </>
  );
}
