import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { firstMomentOf, type Day } from '../../domain/days/days';
import { priceOf } from '../../domain/money/amounts';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { BagIcon, SparklesIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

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
          className="flex-row flex-wrap items-center gap-x-[12px] rounded-button py-xs"
          onPress={() => {
            onClose();
            navigation.navigate('Urge', { id: urge.id });
          }}>
          <Icon
            glyph={urge.status === 'kept' ? SparklesIcon : BagIcon}
            tone={urge.status === 'kept' ? 'accent' : 'ink'}
          />
          <View className="shrink grow basis-[5rem]">
            <Text variant="strong" numberOfLines={2}>
              {urge.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`urge.status.${urge.status}`)}
            </Text>
          </View>
          <Text variant="strong" tabular>
            {formats.money(priceOf(urge))}
          </Text>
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
