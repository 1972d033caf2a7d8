import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import type { BackupState } from '../../store/backup/types';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import { Row } from './Row';

const WORD_IN_ANY_LANGUAGE = 'DELETE';

function whatIsErased({ account, owner }: BackupState): string {
  if (account) return t('deleteAll.bodySignedIn', { email: account.email });
  return owner ? t('deleteAll.bodySignedOut', { email: owner.email }) : t('deleteAll.body');
}

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { deleteAllData } = useApp();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const signIn = useSignIn();
  const backup = useBackup((state) => state);
  const [typed, setTyped] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const [isWorking, setIsWorking] = useState(false);
  const word = t('deleteAll.word');
  const matches = [word, WORD_IN_ANY_LANGUAGE].includes(typed.normalize().trim());

  async function confirm(): Promise<void> {
    setWasTried(true);
    if (!matches || isWorking) return;
    setIsWorking(true);
    const isDeleted = await runAction(deleteAllData());
    onClose();
    if (isDeleted) navigation.navigate('Tabs', { screen: 'Home' });
  }

  async function reachCloud(): Promise<void> {
    // The screen's own message about a failed sign-in would be behind the dialog.
    if ((await signIn('delete')) !== 'signedIn') onClose();
  }

  return (
    <Dialog title={t('deleteAll.title')} body={whatIsErased(backup)} onClose={onClose}>
      {!backup.account && backup.owner && (
        <Button kind="tinted" label={t('deleteAll.reachCloud')} onPress={() => void reachCloud()} />
      )}
      <TextField
        label={t('deleteAll.label', { word })}
        error={wasTried && !matches ? t('deleteAll.mismatch', { word }) : undefined}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void confirm()}
      />
      <Button kind="secondary" className="mt-sm" label={t('common.cancel')} onPress={onClose} />
      <Button
        kind="danger"
        label={t('deleteAll.confirm')}
        busy={isWorking}
        onPress={() => void confirm()}
      />
    </Dialog>
  );
}

export function DeleteAllRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row tone="danger" label={t('settings.deleteAll')} onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAllDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
