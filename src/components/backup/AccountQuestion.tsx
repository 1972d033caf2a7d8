import type { ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { offersToReplace } from '../../store/backup/prompts';
import type { AccountAnswer } from '../../store/backup/types';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { BackupCounts } from './BackupCounts';

export function AccountQuestion(): ReactElement | null {
  const { backup } = useApp();
  const runAction = useRunAction();
  const question = useBackup((state) => state.accountQuestion);
  const count = useBackup((state) => state.waitingChanges);
  if (!question) return null;
  const answer = (choice: AccountAnswer): void =>
    void runAction(backup.answerAccountQuestion(choice));
  return (
    <Dialog
      title={t('backup.question.title')}
      body={t('backup.question.body', { ...question })}
      onClose={() => answer('cancel')}>
      <BackupCounts {...question} />
      {count > 0 && (
        <Text variant="caption">
          {t('backup.question.unsent', { count, previousEmail: question.previousEmail })}
        </Text>
      )}
      <Button kind="secondary" label={t('common.cancel')} onPress={() => answer('cancel')} />
      <Button label={t('backup.question.add')} onPress={() => answer('add')} />
      {offersToReplace(question) && (
        <>
          <Button
            kind="danger"
            label={t('backup.question.replace')}
            onPress={() => answer('replace')}
          />
          <Text variant="small" tone="muted" className="text-center">
            {t('backup.question.replaceHelp')}
          </Text>
        </>
      )}
    </Dialog>
  );
}
