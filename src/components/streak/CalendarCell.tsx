import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { CalendarDay } from '../../domain/categories/calendar';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { BagIcon, SparklesIcon } from '../ui/icons';

type Mark = 'clean' | 'letGo' | 'bought';

/** Each fact has its own shape, so none depends on colour. */
export function DayMark({ mark }: { mark: Mark }): ReactElement {
  if (mark === 'clean') return <View className="m-[4px] h-[5px] w-[5px] rounded-pill bg-accent" />;
  return (
    <Icon
      glyph={mark === 'letGo' ? SparklesIcon : BagIcon}
      tone={mark === 'letGo' ? 'accent' : 'ink'}
      size={13}
    />
  );
}

export const CalendarCell = memo(function CalendarCell({
  start,
  dayOfMonth,
  isToday,
  isClean,
  letGo,
  bought,
}: CalendarDay): ReactElement {
  const formats = useFormats();
  const spoken = [
    formats.time(start, 'day'),
    isToday && t('calendar.today'),
    isClean && t('calendar.spokenClean'),
    letGo > 0 && t('calendar.letGoCount', { count: letGo }),
    bought > 0 && t('calendar.boughtCount', { count: bought }),
  ];
  const ground = (bought > 0 && 'bg-raised') || (isClean && 'bg-wash') || '';
  return (
    <View
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      className={`h-[44px] flex-1 items-center justify-center rounded-button border-2 ${isToday ? 'border-accent' : 'border-transparent'} ${ground}`}>
      {/* Seven columns leave no room for larger text. */}
      <Text
        allowFontScaling={false}
        className={`text-[14px] ${ground ? 'font-semibold text-ink' : 'text-muted'}`}>
        {dayOfMonth}
      </Text>
      <View className="h-[14px] flex-row items-center">
        {isClean && letGo === 0 && <DayMark mark="clean" />}
        {letGo > 0 && <DayMark mark="letGo" />}
        {bought > 0 && <DayMark mark="bought" />}
      </View>
    </View>
  );
});
