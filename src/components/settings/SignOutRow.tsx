import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from './Row';

export function SignOutRow(): ReactElement {
  const { backup } = useApp();
  const runAction = useRunAction();
  const count = useBackup(({ account, owner, waitingChanges }) =>
    account?.userId === owner?.userId ? waitingChanges : 0
  );
  const [isAsking, setIsAsking] = useState(false);
  const signOut = (): void => void runAction(backup.signOut());
  return (
    <>
      <Row
        label={t('backup.signOut')}
        help={t('backup.signOutHelp')}
        onPress={() => (count > 0 ? setIsAsking(true) : signOut())}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('backup.signOutTitle')}
          body={count > 0 ? t('backup.signOutWaiting', { count }) : t('backup.signOutHelp')}
          confirmLabel={t('backup.signOutAnyway')}
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
