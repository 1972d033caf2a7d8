import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DayFacts } from '../../domain/categories/calendar';
import { firstMomentOf, type Day } from '../../domain/days/days';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { DayCell } from '../days/DayCell';
import { Icon } from '../ui/Icon';
import { BagIcon, SparklesIcon } from '../ui/icons';

type Mark = 'clean' | 'letGo' | 'bought';

/** Each fact has its own shape, so none depends on colour. */
export function DayMark({ mark }: { mark: Mark }): ReactElement {
  if (mark === 'clean')
    return <View className="m-[4px] h-[4px] w-[4px] rounded-pill border-2 border-accent" />;
  return (
    <Icon
      glyph={mark === 'letGo' ? SparklesIcon : BagIcon}
      tone={mark === 'letGo' ? 'accent' : 'ink'}
      size={13}
    />
  );
}

interface Props extends DayFacts {
  day: Day;
  today: Day;
  isPicked: boolean;
  onPick(day: Day): void;
}

export const CalendarCell = memo(function CalendarCell({
  day,
  today,
  isClean,
  letGo,
  bought,
  ...cell
}: Props): ReactElement {
  const formats = useFormats();
  const spoken = [
    formats.time(firstMomentOf(day), 'day'),
    day === today && t('calendar.today'),
    isClean && t('calendar.spokenClean'),
    letGo > 0 && t('calendar.letGoCount', { count: letGo }),
    bought > 0 && t('calendar.boughtCount', { count: bought }),
  ];
  const isAhead = day > today;
  return (
    <DayCell
      day={day}
      spokenLabel={spoken.filter(Boolean).join(', ')}
      look={(bought > 0 && 'raised') || (isAhead && 'faint') || 'plain'}
      isToday={day === today}
      disabled={isAhead}
      {...cell}>
      <View className="h-[14px] flex-row items-center">
        {isClean && letGo === 0 && <DayMark mark="clean" />}
        {letGo > 0 && <DayMark mark="letGo" />}
        {bought > 0 && <DayMark mark="bought" />}
      </View>
    </DayCell>
  );
});
