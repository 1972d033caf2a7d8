import { useNavigation } from '@react-navigation/native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { isCoolHours } from '../../../shared/limits';
import { endOfWait } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { useAllows } from '../../hooks/data/useAppState';
import { useNowInSteps } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { LockIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LengthPicker } from './LengthPicker';

interface Props {
  value: number;
  /** Left out, the wait starts now. */
  parkedAt?: number;
  onChange(hours: number): void;
}

export const LengthField = memo(function LengthField({
  value,
  parkedAt,
  onChange,
}: Props): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const canChoose = useAllows({ to: 'chooseLength' });
  const now = useNowInSteps(millisecondsInMinute);
  const endsAt = endOfWait(parkedAt ?? now, value);
  const time = formats.time(endsAt, 'moment');
  return (
    <Field
      label={t('length.label')}
      hint={t(endsAt > now ? 'length.readyAt' : 'length.alreadyOver', { time })}
      error={isCoolHours(value) ? undefined : t('refusal.coolHoursRange')}>
      {canChoose ? (
        <LengthPicker value={value} onChange={onChange} />
      ) : (
        <Touchable
          className="flex-row items-center gap-md rounded-button border border-raised bg-card px-md py-sm"
          onPress={() => navigation.navigate('Pro')}>
          <View className="flex-1">
            <Text variant="strong">
              {t('length.inDaysAndHours', {
                length: durationText(value * millisecondsInHour),
                hours: value,
              })}
            </Text>
            <Text variant="caption" tone="muted">
              {t('length.locked')}
            </Text>
          </View>
          <Icon glyph={LockIcon} />
        </Touchable>
      )}
    </Field>
  );
});
