import { useNavigation } from '@react-navigation/native';
import { millisecondsInHour } from 'date-fns/constants';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { isCoolHours } from '../../../shared/limits';
import { HOURS_IN_DAY } from '../../../shared/time';
import { unlockFor } from '../../domain/tiers';
import { useAllows } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { LockIcon } from '../ui/icons';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LengthPicker } from './LengthPicker';

const USUAL_DAYS = [1, 3, 7, 14];

interface Props {
  value: number;
  onChange(hours: number): void;
}

function LockedLength({ hours }: { hours: number }): ReactElement {
  const navigation = useNavigation();
  const length = durationText(hours * millisecondsInHour);
  return (
    <Touchable
      aria-label={t('length.locked', { length })}
      className="flex-row flex-wrap content-center items-center justify-between gap-x-sm"
      onPress={() => navigation.navigate('Pro', { for: unlockFor({ to: 'chooseLength' }) })}>
      <Text variant="label">{t('length.label')}</Text>
      <View className="flex-row items-center gap-sm">
        <Text tone="muted">{length}</Text>
        <Icon glyph={LockIcon} size={16} />
      </View>
    </Touchable>
  );
}

export const LengthField = memo(function LengthField({ value, onChange }: Props): ReactElement {
  if (!useAllows({ to: 'chooseLength' })) return <LockedLength hours={value} />;
  return (
    <Field
      label={t('length.label')}
      error={isCoolHours(value) ? undefined : t('refusal.coolHoursRange')}>
      <ChoiceGroup label={t('length.label')}>
        {USUAL_DAYS.map((count) => (
          <Pill
            key={count}
            compact
            label={t('time.days', { count })}
            selected={value === count * HOURS_IN_DAY}
            onPress={() => onChange(count * HOURS_IN_DAY)}
          />
        ))}
      </ChoiceGroup>
      <LengthPicker value={value} onChange={onChange} />
    </Field>
  );
});
