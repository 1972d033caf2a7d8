import { millisecondsInMinute } from 'date-fns/constants';

import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { useNow } from './useNow';

/** "2 days 23 hours left", for screen readers. */
export function useTimeLeft(urge: Urge): string {
  const minutes = useNow((now) => Math.floor((toMillis(urge.endsAt) - now) / millisecondsInMinute));
  return t('time.left', { time: durationText(minutes * millisecondsInMinute) });
}
