import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useScreenProblem } from '../../hooks/data/useScreenProblem';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import type { DeleteAccountOutcome } from '../../store/backup/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from './Row';

function DeleteAccountDialog({ email, onClose }: { email: string; onClose(): void }): ReactElement {
  const { backup } = useApp();
  const signIn = useSignIn();
  const { show } = useScreenProblem();
  const [problem, setProblem] = useState<Exclude<DeleteAccountOutcome, 'deleted'> | null>(null);
  const [isWorking, setIsWorking] = useState(false);

  async function remove(): Promise<void> {
    setIsWorking(true);
    const outcome = await backup.deleteAccount();
    setIsWorking(false);
    if (outcome !== 'deleted') return setProblem(outcome);
    onClose();
    show(t('backup.deletion.deleted'));
  }

  async function signInAgain(): Promise<void> {
    // The screen's own message about a failed sign-in would be behind the dialog.
    if ((await signIn('delete')) === 'signedIn') setProblem(null);
    else onClose();
  }

  return (
    <Dialog
      title={t('backup.deleteAccountTitle')}
      body={t('backup.deleteAccountBody', { email })}
      onClose={onClose}>
      {problem && <Banner isError text={t(`backup.deletion.${problem}`)} />}
      {!isWorking && <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
      {problem === 'needsSignIn' ? (
        <Button label={t('backup.signIn')} onPress={() => void signInAgain()} />
      ) : (
        <Button
          kind="danger"
          label={t('common.delete')}
          busy={isWorking}
          onPress={() => void remove()}
        />
      )}
    </Dialog>
  );
}

export function DeleteAccountRow(): ReactElement {
  const signIn = useSignIn();
  const email = useBackup((state) => state.account?.email);
  const needsSignIn = useBackup((state) => state.account === null || state.needsSignIn);
  const [isAsking, setIsAsking] = useState(false);
  // So that a later sign-in does not find the question still open.
  if (isAsking && email === undefined) setIsAsking(false);

  async function ask(): Promise<void> {
    setIsAsking(!needsSignIn || (await signIn('delete')) === 'signedIn');
  }

  return (
    <>
      {email === undefined ? (
        <Button
          kind="quietLink"
          label={t('backup.deleteAccount')}
          accessibilityHint={t('backup.deleteAccountSignedOut')}
          onPress={() => void ask()}
        />
      ) : (
        <Row tone="danger" label={t('backup.deleteAccount')} onPress={() => void ask()} />
      )}
      {isAsking && email !== undefined && (
        <DeleteAccountDialog email={email} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
