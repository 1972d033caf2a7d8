import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { dismissDamage, unseenDamage } from '../../store/records/damage';
import { Banner } from '../ui/Banner';

export function DamageNotice(): ReactElement | null {
  const { records } = useApp();
  const runAction = useRunAction();
  const subjects = useRecords(useShallow(() => unseenDamage(records)));
  if (subjects.length === 0) return null;
  const sentences = [t('storage.damaged'), ...subjects.map((kind) => t(`storage.lost.${kind}`))];
  return (
    <Banner
      isError
      text={sentences.join('\n')}
      onDismiss={() => void runAction(dismissDamage(records))}
    />
  );
}
