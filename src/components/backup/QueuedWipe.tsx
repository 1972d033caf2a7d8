import type { ReactElement } from 'react';

import { useApp, useFormats } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import type { BackupState, WipeAnswer } from '../../store/backup/types';
import { Button } from '../ui/Button';
import { BackupBanner } from './BackupBanner';
import { BackupCounts } from './BackupCounts';
import { SignInButton } from './SignInAgain';

/** Null while the wipe is simply on its way. */
function obstacleTo(state: BackupState): 'thisAccount' | 'needsSignIn' | 'earlierAccount' | null {
  if (state.queuedWipe !== 'thisAccount') return state.queuedWipe;
  if (state.needsSignIn) return 'needsSignIn';
  return state.isStalled ? 'thisAccount' : null;
}

/** A "Delete all data" that has not reached the cloud copy. It can always be given up. */
export function QueuedWipe(): ReactElement | null {
  const { backup } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const question = useBackup((state) => state.wipeQuestion);
  const obstacle = useBackup(obstacleTo);
  const answer = (choice: WipeAnswer): void => void runAction(backup.answerAboutWipe(choice));
  const giveUp = (
    <Button kind="secondary" label={t('backup.queuedWipe.keep')} onPress={() => answer('keep')} />
  );

  if (question) {
    const date = formats.time(question.tappedAt, 'moment');
    return (
      <BackupBanner text={t('backup.queuedWipe.confirm', { date })}>
        <BackupCounts {...question} />
        {giveUp}
        <Button
          kind="danger"
          label={t('backup.queuedWipe.erase')}
          onPress={() => answer('erase')}
        />
      </BackupBanner>
    );
  }
  if (!obstacle) return null;
  return (
    <BackupBanner text={t(`backup.queuedWipe.${obstacle}`)}>
      {obstacle !== 'thisAccount' && <SignInButton purpose="delete" />}
      {giveUp}
    </BackupBanner>
  );
}
