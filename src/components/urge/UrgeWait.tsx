import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge, UrgeStatus } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { dayOf, lastMomentOf } from '../../domain/days/days';
import { wasNeverParked } from '../../domain/urges/purchases';
import { firstParkedAt, hasTimeLeft, isDecided } from '../../domain/urges/urges';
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
      <Text variant="label" tabular className="ml-auto text-right">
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

/** The countdown, or how long the user waited in all, over the urge's times. */
export function UrgeWait({ urge, status }: { urge: Urge; status: UrgeStatus }): ReactElement {
  const formats = useFormats();
  const began = toMillis(firstParkedAt(urge));
  const now = useNowInSteps(millisecondsInMinute, began);
  const until = isDecided(urge) ? toMillis(urge.decidedAt) : now;
  const wasParked = !wasNeverParked(urge);
  const isStillAhead = status === 'cooling' || hasTimeLeft(urge, until);
  // The user gave a day and no time, so showing one would make it up.
  const isDayOnly = until === lastMomentOf(dayOf(until));
  const moment = (time: number | string): string => formats.time(time, 'momentWithYear');
  return (
    <Card className="gap-sm">
      {status === 'cooling' ? (
        <TimeLeft urge={urge} />
      ) : (
        <Text variant="strong">
          {wasParked
            ? t('urge.waited', { time: durationText(until - began) })
            : t('urge.neverParked')}
        </Text>
      )}
      {wasParked && <Fact label={t('urge.parked')} value={moment(began)} />}
      {!isDecided(urge) && began < toMillis(urge.parkedAt) && (
        <Fact label={t('urge.waitedAgain')} value={moment(urge.parkedAt)} />
      )}
      {wasParked && (
        <Fact label={t('length.label')} value={durationText(urge.coolHours * millisecondsInHour)} />
      )}
      {/* A wait that a decision cut short has no end of its own. */}
      {wasParked && !(isDecided(urge) && isStillAhead) && (
        <Fact label={t(isStillAhead ? 'urge.ends' : 'urge.ended')} value={moment(urge.endsAt)} />
      )}
      {isDecided(urge) && (
        <Fact
          label={t(`urge.decided.${urge.status}`)}
          value={isDayOnly ? formats.time(until, 'date') : moment(until)}
        />
      )}
    </Card>
  );
}
