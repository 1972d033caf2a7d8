import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAllows, useBackup, useRecords } from '../../hooks/data/useAppState';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SnowflakeIcon } from '../ui/icons';
import { useOpenFile } from '../files/useOpenFile';

function SignInLink(): ReactElement {
  const signIn = useSignIn();
  return (
    <Button kind="link" label={t('home.signInToRestore')} onPress={() => void signIn('backUp')} />
  );
}

function ReturningUserLink(): ReactElement {
  const navigation = useNavigation();
  if (useAllows({ to: 'backUp' })) return <SignInLink />;
  return (
    <Button
      kind="link"
      label={t('home.restoreFirst')}
      onPress={() => navigation.navigate('Pro', { for: 'backup' })}
    />
  );
}

export function EmptyHome(): ReactElement {
  const isNew = useRecords((state) => state.totals.urges === 0);
  const isSignedOut = useBackup((state) => state.account === null);
  const openFile = useOpenFile();
  return (
    <EmptyState
      glyph={SnowflakeIcon}
      title={t('home.empty')}
      help={isNew ? t('home.howItWorks') : undefined}>
      {isNew && <Button kind="link" label={t('files.openCopy')} onPress={openFile} />}
      {isNew && isSignedOut && <ReturningUserLink />}
    </EmptyState>
  );
}
