import { addMonths } from 'date-fns/addMonths';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { toMillis } from '../../../shared/time';
import { daysOfMonth, inWeeks, type CalendarDay } from '../../domain/categories/calendar';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { useNowInSteps } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { BackIcon, ForwardIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { CalendarCell, DayMark } from './CalendarCell';

function Legend({ days }: { days: readonly CalendarDay[] }): ReactElement {
  const total = (count: (day: CalendarDay) => number): number =>
    days.reduce((sum, day) => sum + count(day), 0);
  const lines = [
    ['clean', t('calendar.cleanCount', { count: total((day) => Number(day.isClean)) })],
    ['letGo', t('calendar.letGoCount', { count: total((day) => day.letGo) })],
    ['bought', t('calendar.boughtCount', { count: total((day) => day.bought) })],
  ] as const;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-[12px] gap-y-xs pt-sm">
      {lines.map(([mark, text]) => (
        <View key={mark} className="max-w-full flex-row items-center gap-xs">
          <DayMark mark={mark} />
          <Text variant="small" tone="muted" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  cleanSince: number;
  decided: readonly DecidedUrge[];
}

export function Calendar({ cleanSince, decided }: Props): ReactElement {
  const formats = useFormats();
  const now = useNowInSteps(millisecondsInMinute);
  const [monthsBack, setMonthsBack] = useState(0);
  const month = addMonths(startOfMonth(now), -monthsBack).getTime();
  const earliest = Math.min(cleanSince, decided[0] ? toMillis(decided[0].decidedAt) : cleanSince);
  const days = daysOfMonth({ month, decided, cleanSince, now });
  const weeks = inWeeks(days, formats.weekStartsOn);

  return (
    <Card flush className="gap-xs px-sm pb-md pt-xs">
      <View className="flex-row items-center">
        <IconButton
          glyph={BackIcon}
          tone="ink"
          label={t('calendar.previous')}
          disabled={month <= earliest}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="strong" level={2} aria-live="polite" className="flex-1 text-center">
          {formats.time(month, 'month')}
        </Text>
        <IconButton
          glyph={ForwardIcon}
          tone="ink"
          label={t('calendar.next')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </View>
      {/* The second week is always whole, so it can name the columns. */}
      <View aria-hidden className="flex-row gap-xs">
        {weeks[1]?.map((day, column) => (
          <Text key={column} variant="small" tone="muted" className="flex-1 text-center">
            {day && formats.time(day.start, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="flex-row gap-xs">
          {week.map((day, column) =>
            day ? (
              <CalendarCell key={column} {...day} />
            ) : (
              <View key={column} className="flex-1 border-2 border-transparent" />
            )
          )}
        </View>
      ))}
      <Legend days={days} />
    </Card>
  );
}
