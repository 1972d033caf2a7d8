import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { firstMomentOf, type Day } from '../../domain/days/days';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Touchable } from '../ui/Touchable';
import { UrgeSummary } from '../urge/UrgeSummary';

interface Props {
  categoryId: string;
  day: Day;
  isClean: boolean;
  decided: readonly DecidedUrge[];
  onClose(): void;
}

/** What happened in a category on one day, with the way to add to it. */
export function DayDialog({ categoryId, day, isClean, decided, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const nothing = t(isClean ? 'calendar.cleanDay' : 'calendar.beforeStart');
  return (
    <Dialog
      title={formats.time(firstMomentOf(day), 'date')}
      body={decided.length === 0 ? nothing : undefined}
      onClose={onClose}>
      {decided.map((urge) => (
        <Touchable
          key={urge.id}
          className="rounded-button pb-sm"
          onPress={() => {
            onClose();
            navigation.navigate('Urge', { id: urge.id });
          }}>
          <UrgeSummary urge={urge} caption={t(`urge.status.${urge.status}`)} />
        </Touchable>
      ))}
      <Button
        kind="tinted"
        label={t('calendar.recordPurchase')}
        onPress={() => {
          onClose();
          navigation.navigate('Purchase', { id: categoryId, day });
        }}
      />
      <Button kind="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
