import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { useAllows, useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import { AccountQuestion } from '../backup/AccountQuestion';
import { BackupNotices } from '../backup/BackupNotices';
import { Row } from './Row';
import { Section } from './Section';
import { SignOutRow } from './SignOutRow';
import { SyncStatus } from './SyncStatus';

export function BackupSection(): ReactElement {
  const { backup, openAccountPage } = useApp();
  const runAction = useRunAction();
  const signIn = useSignIn();
  const canBackUp = useAllows({ to: 'backUp' });
  const isSignedIn = useBackup((state) => state.account !== null);
  return (
    <View className="gap-sm">
      <Section title={t('backup.title')}>
        <SyncStatus />
        {!isSignedIn && (
          <Row
            label={t('backup.signIn')}
            help={t('backup.signInHelp')}
            locked={!canBackUp}
            onPress={() => void signIn('backUp')}
          />
        )}
        {isSignedIn && canBackUp && (
          <Row label={t('backup.syncNow')} onPress={() => void backup.syncNow()} />
        )}
        {isSignedIn && (
          <Row
            label={t('backup.manage')}
            help={t('backup.manageHelp')}
            onPress={() => void runAction(openAccountPage())}
          />
        )}
        {isSignedIn && <SignOutRow />}
      </Section>
      <BackupNotices />
      <AccountQuestion />
    </View>
  );
}
