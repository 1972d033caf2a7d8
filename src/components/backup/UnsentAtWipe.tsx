import type { ReactElement } from 'react';

import { useApp, useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { BackupBanner } from './BackupBanner';

const ANSWERS = ['keep', 'erase'] as const;

export function UnsentAtWipe({ count }: { count: number }): ReactElement {
  const { backup } = useApp();
  const { number } = useFormats();
  const runAction = useRunAction();
  const all = useRecords(({ totals, categoryByMember }) => totals.urges + categoryByMember.size);
  return (
    <BackupBanner text={t('backup.unsentAtWipe.question', { count })}>
      {all > count && (
        <Text variant="caption" tone="muted">
          {t('backup.unsentAtWipe.others', { others: number(all - count) })}
        </Text>
      )}
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          kind={answer === 'keep' ? 'secondary' : 'danger'}
          label={t(`backup.unsentAtWipe.${answer}`, { count })}
          onPress={() => void runAction(backup.answerAboutUnsent(answer))}
        />
      ))}
    </BackupBanner>
  );
}
