import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { decidedOn, factsOf, type DayFacts } from '../../domain/categories/calendar';
import type { CategoryGroup } from '../../domain/categories/categories';
import { dayOf, type Day } from '../../domain/days/days';
import { daysOf } from '../../domain/days/monthDays';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useToday } from '../../hooks/time/useToday';
import { t } from '../../i18n';
import { MonthGrid, monthOfDay } from '../days/MonthGrid';
import { Text } from '../ui/Text';
import { CalendarCell, DayMark } from './CalendarCell';
import { DayDialog } from './DayDialog';

function Legend({ days }: { days: readonly DayFacts[] }): ReactElement {
  const total = (count: (day: DayFacts) => number): number =>
    days.reduce((sum, day) => sum + count(day), 0);
  const lines = [
    ['clean', t('calendar.cleanCount', { count: total((day) => Number(day.isClean)) })],
    ['letGo', t('calendar.letGoCount', { count: total((day) => day.letGo) })],
    ['bought', t('calendar.boughtCount', { count: total((day) => day.bought) })],
  ] as const;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-[12px] gap-y-xs px-sm pt-sm">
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
  category: CategoryGroup;
  decided: readonly DecidedUrge[];
}

export function Calendar({ category, decided }: Props): ReactElement {
  const today = useToday();
  const [turnedTo, turnTo] = useState<number | null>(null);
  const [picked, pick] = useState<Day | null>(null);
  const month = turnedTo ?? monthOfDay(today);
  const started = dayOf(category.cleanSince);
  const firstDecision = dayOf(decided[0]?.decidedAt ?? category.cleanSince);
  const facts = (day: Day): DayFacts => factsOf(day, decided, started, today);

  return (
    <View className="pb-sm">
      <MonthGrid
        month={month}
        first={firstDecision < started ? firstDecision : started}
        last={today}
        onMonth={turnTo}
        isInRun={(day) => facts(day).isClean}
        renderDay={(day) => (
          <CalendarCell
            day={day}
            today={today}
            isPicked={day === picked}
            onPick={pick}
            {...facts(day)}
          />
        )}
      />
      <Legend days={daysOf(month).map(facts)} />
      {picked && (
        <DayDialog
          categoryId={category.id}
          day={picked}
          isClean={facts(picked).isClean}
          decided={decidedOn(picked, decided)}
          onClose={() => pick(null)}
        />
      )}
    </View>
  );
}
