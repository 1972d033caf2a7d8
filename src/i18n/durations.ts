import { minutesInDay, minutesInHour, millisecondsInMinute } from 'date-fns/constants';

import { t } from './index';

/** "2 days 23 hours". Minutes show only in the last hour, so a screen reader is not kept talking. */
export function durationText(milliseconds: number): string {
  const minutes = Math.floor(milliseconds / millisecondsInMinute);
  if (minutes < 1) return t('time.underAMinute');
  if (minutes < minutesInHour) return t('time.minutes', { count: minutes });
  const days = Math.floor(minutes / minutesInDay);
  const hours = Math.floor((minutes % minutesInDay) / minutesInHour);
  const parts = { days: t('time.days', { count: days }), hours: t('time.hours', { count: hours }) };
  if (days === 0) return parts.hours;
  return hours === 0 ? parts.days : t('time.daysAndHours', parts);
}
