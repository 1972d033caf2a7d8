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

/** When the wait in the form would end. Without `parkedAt`, it starts now. */
export function ReadyTime({ parkedAt }: { parkedAt?: number }): ReactElement {
  const formats = useFormats();
  const now = useNowInSteps(millisecondsInMinute);
  const hours = useWatch<UrgeFields, 'coolHours'>({ name: 'coolHours' });
  const endsAt = endOfWait(parkedAt ?? now, hours);
  const time = formats.time(endsAt, 'moment');
  return (
    <View testID="ready-time" className="shrink grow basis-0">
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
        {t('length.ready')}
      </Text>
      <Text variant="label" tabular maxFontSizeMultiplier={1.3}>
        {isCoolHours(hours) ? (endsAt > now ? time : t('length.atOnce')) : t('length.unknown')}
      </Text>
    </View>
  );
}
