import type { ReactElement } from 'react';

import { yearOf, type Month } from '../../domain/history/months';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { MonthButtons } from '../progress/MonthButtons';
import { useKeptInYear } from '../progress/useKeptInYear';
import { YearStepper } from '../progress/YearStepper';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface Props {
  decided: readonly DecidedUrge[];
  current: Month | undefined;
  onChoose(month: Month): void;
  onClose(): void;
}

export function MonthDialog({ decided, current, onChoose, onClose }: Props): ReactElement | null {
  const shown = useKeptInYear(
    decided,
    useSetting('currency'),
    current ? yearOf(current) : undefined
  );
  if (!shown) return null;
  return (
    <Dialog
      title={t('history.jump')}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}>
      <YearStepper {...shown} />
      <MonthButtons months={shown.months} onOpen={onChoose} />
    </Dialog>
  );
}
