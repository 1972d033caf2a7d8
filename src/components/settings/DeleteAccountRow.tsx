import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useScreenProblem } from '../../hooks/data/useScreenProblem';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from './Row';

export function DeleteAccountRow(): ReactElement {
  const { backup } = useApp();
  const signIn = useSignIn();
  const { show } = useScreenProblem();
  const email = useBackup((state) => state.account?.email);
  const needsSignIn = useBackup((state) => state.account === null || state.needsSignIn);
  const [isAsking, setIsAsking] = useState(false);

  async function ask(): Promise<void> {
    setIsAsking(!needsSignIn || (await signIn('delete')) === 'signedIn');
  }

  async function remove(): Promise<void> {
    show(t(`backup.deletion.${await backup.deleteAccount()}`));
  }

  return (
    <>
      <Row
        tone="danger"
        label={t('backup.deleteAccount')}
        help={email === undefined ? t('backup.deleteAccountSignedOut') : undefined}
        onPress={() => void ask()}
      />
      {isAsking && email !== undefined && (
        <ConfirmDialog
          title={t('backup.deleteAccountTitle')}
          body={t('backup.deleteAccountBody', { email })}
          onConfirm={() => void remove()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
