import type { ReactElement } from 'react';

import type { Urge } from '../../../shared/records';
import { xpForKeeping } from '../../domain/progress/levels';
import { priceOf } from '../../domain/money/amounts';
import { isDecided } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function useDeletingEffect(urge: Urge): string {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  if (!isDecided(urge)) return t('deleteUrge.waiting');
  if (urge.status === 'kept') {
    return t('urge.comesOffTotal', {
      amount: formats.money(priceOf(urge)),
      xp: xpForKeeping(urge),
    });
  }
  return category && urge.decidedAt >= category.cleanSince
    ? t('deleteUrge.boughtInStreak', { category: category.name })
    : t('deleteUrge.bought');
}

interface Props {
  urge: Urge;
  onClose(): void;
}

export function DeleteUrgeDialog({ urge, onClose }: Props): ReactElement {
  const { urges } = useApp();
  const runAction = useRunAction();
  return (
    <ConfirmDialog
      title={t('deleteUrge.title', { name: urge.name })}
      body={useDeletingEffect(urge)}
      onConfirm={() => void runAction(urges.remove(urge))}
      onClose={onClose}
    />
  );
}
