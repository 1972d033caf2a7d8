import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import { Row } from './Row';

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { deleteAllData } = useApp();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isSignedIn = useBackup((state) => state.account !== null);
  const [typed, setTyped] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const [isWorking, setIsWorking] = useState(false);
  const matches = typed.trim() === t('deleteAll.word');

  async function confirm(): Promise<void> {
    setWasTried(true);
    if (!matches || isWorking) return;
    setIsWorking(true);
    const isDeleted = await runAction(deleteAllData());
    onClose();
    if (isDeleted) navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <Dialog
      title={t('deleteAll.title')}
      body={t(isSignedIn ? 'deleteAll.bodySignedIn' : 'deleteAll.body')}
      onClose={onClose}>
      <TextField
        label={t('deleteAll.label')}
        error={wasTried && !matches ? t('deleteAll.mismatch') : undefined}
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
