import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { firstMomentOf, lastMomentOf, type Day } from '../../domain/days/days';
import { weeksOf } from '../../domain/days/monthDays';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { IconButton } from '../ui/IconButton';
import { BackIcon, ForwardIcon } from '../ui/icons';
import { Text } from '../ui/Text';

export const monthOfDay = (day: Day): number => startOfMonth(firstMomentOf(day)).getTime();

function Band({ opens, closes }: { opens: boolean; closes: boolean }): ReactElement {
  const left = opens ? 'left-[2px] rounded-l-card' : 'left-0';
  const right = closes ? 'right-[2px] rounded-r-card' : 'right-0';
  return <View className={`absolute inset-y-[2px] bg-wash ${left} ${right}`} />;
}

interface Props {
  /** Its first moment. */
  month: number;
  /** The arrows stop at the months of these. */
  first: Day;
  last: Day;
  onMonth(month: number): void;
  /** Neighbouring days for which this holds are joined by a band. */
  isInRun?(day: Day): boolean;
  renderDay(day: Day): ReactNode;
}

/** A month's heading, arrows and weeks. Its days are radios, of which one can be picked. */
export function MonthGrid({
  month,
  first,
  last,
  onMonth,
  isInRun,
  renderDay,
}: Props): ReactElement {
  const formats = useFormats();
  const weeks = weeksOf(month, formats.weekStartsOn);
  const title = formats.time(month, 'month');
  const step = (months: number): number => startOfMonth(addMonths(month, months)).getTime();
  const runs = (day: Day | null | undefined): boolean => Boolean(day && isInRun?.(day));
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          repeats
          glyph={BackIcon}
          tone="ink"
          label={t('calendar.previous')}
          disabled={month <= firstMomentOf(first)}
          onPress={() => onMonth(step(-1))}
        />
        <Text variant="strong" level={2} aria-live="polite" className="flex-1 text-center">
          {title}
        </Text>
        <IconButton
          repeats
          glyph={ForwardIcon}
          tone="ink"
          label={t('calendar.next')}
          disabled={step(1) > lastMomentOf(last)}
          onPress={() => onMonth(step(1))}
        />
      </View>
      {/* The second week is always whole, so it can name the columns. */}
      <View aria-hidden className="flex-row pb-xs">
        {weeks[1]?.map((day, column) => (
          <Text key={column} variant="small" tone="muted" className="flex-1 text-center">
            {day && formats.time(firstMomentOf(day), 'weekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={title}>
        {weeks.map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((day, column) => (
              <View key={day ?? column} className="flex-1">
                {runs(day) && (
                  <Band opens={!runs(week[column - 1])} closes={!runs(week[column + 1])} />
                )}
                {day && renderDay(day)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
