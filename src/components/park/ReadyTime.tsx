import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { isCoolHours } from '../../../shared/limits';
import type { UrgeFields } from '../../domain/urges/urgeForm';
import { endOfWait } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { useNowInSteps } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Text } from '../ui/Text';

/** It shares a line with Save, and any taller would leave no room for a field above the keyboard. */
const MOST_GROWTH = 1.15;

/** When the wait in the form would end. Without `parkedAt`, it starts now. */
export function ReadyTime({ parkedAt }: { parkedAt?: number }): ReactElement {
  const formats = useFormats();
  const now = useNowInSteps(millisecondsInMinute);
  const hours = useWatch<UrgeFields, 'coolHours'>({ name: 'coolHours' });
  const endsAt = endOfWait(parkedAt ?? now, hours);
  const time = formats.time(endsAt, 'moment');
  return (
    <View testID="ready-time" className="shrink">
      <Text
        variant="small"
        tone="muted"
        maxFontSizeMultiplier={MOST_GROWTH}
        className="web:text-[length:min(0.75rem,14px)] web:leading-[1.3]">
        {t('length.ready')}
      </Text>
      <Text
        variant="label"
        tabular
        maxFontSizeMultiplier={MOST_GROWTH}
        className="web:text-[length:min(0.875rem,16px)] web:leading-[1.4]">
        {isCoolHours(hours) ? (endsAt > now ? time : t('length.atOnce')) : t('length.unknown')}
      </Text>
    </View>
  );
}
