import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge, UrgeStatus } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { wasNeverParked } from '../../domain/urges/purchases';
import { hasTimeLeft } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { useNowInSteps } from '../../hooks/time/useNow';
import { useTimeLeft } from '../../hooks/time/useTimeLeft';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Countdown, WaitMeter } from './Countdown';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-md">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="label" tabular>
        {value}
      </Text>
    </View>
  );
}

function TimeLeft({ urge }: { urge: Urge }): ReactElement {
  return (
    <View className="mb-sm gap-sm">
      <Countdown urge={urge} big />
      <WaitMeter urge={urge} />
      <Text variant="caption" tone="muted">
        {useTimeLeft(urge)}
      </Text>
    </View>
  );
}

/** The countdown, or how long the user waited, over the urge's times. */
export function UrgeWait({ urge, status }: { urge: Urge; status: UrgeStatus }): ReactElement {
  const formats = useFormats();
  const parkedAt = toMillis(urge.parkedAt);
  const now = useNowInSteps(millisecondsInMinute, parkedAt);
  const waited = (urge.decidedAt === null ? now : toMillis(urge.decidedAt)) - parkedAt;
  const wasParked = !wasNeverParked(urge);
  return (
    <Card className="gap-sm">
      {status === 'cooling' ? (
        <TimeLeft urge={urge} />
      ) : (
        <Text variant="heading">
          {wasParked ? t('urge.waited', { time: durationText(waited) }) : t('urge.neverParked')}
        </Text>
      )}
      {wasParked && (
        <>
          <Fact label={t('urge.parked')} value={formats.time(urge.parkedAt, 'momentWithYear')} />
          <Fact label={t('length.label')} value={durationText(toMillis(urge.endsAt) - parkedAt)} />
          <Fact
            label={t(hasTimeLeft(urge, now) ? 'urge.ends' : 'urge.ended')}
            value={formats.time(urge.endsAt, 'momentWithYear')}
          />
        </>
      )}
      {urge.decidedAt !== null && (
        <Fact label={t('urge.decided')} value={formats.time(urge.decidedAt, 'momentWithYear')} />
      )}
    </Card>
  );
}
