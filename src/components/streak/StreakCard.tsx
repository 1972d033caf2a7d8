import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { milestonesAt, type Streak } from '../../domain/categories/streaks';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

const daysText = (count: number): string => t('time.days', { count });

function Reached({ milestones }: { milestones: readonly number[] }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t('category.reached', { days: milestones.map(daysText).join(', ') })}
      className="flex-row flex-wrap gap-xs">
      {milestones.map((days) => (
        <View key={days} className="flex-row items-center gap-xs rounded-pill bg-wash px-sm py-xs">
          <Icon glyph={CheckIcon} tone="accent" size={14} />
          <Text variant="badge">{daysText(days)}</Text>
        </View>
      ))}
    </View>
  );
}

export function StreakCard({ emoji, streak }: { emoji: string; streak: Streak }): ReactElement {
  const formats = useFormats();
  const { reached, next } = milestonesAt(streak.days);
  const elapsed = streak.days * millisecondsInDay + streak.hours * millisecondsInHour;
  const goal = next * millisecondsInDay;
  return (
    <Card className="gap-md">
      <View accessible className="items-center gap-xs">
        <EmojiTile emoji={emoji} />
        <BigFigure tone="accent" testID="running-days">
          {formats.number(streak.days)}
        </BigFigure>
        <Text variant="strong" className="text-center">
          {t(streak.hours > 0 ? 'category.daysAndHours' : 'categories.daysClean', {
            count: streak.days,
            hours: t('time.hours', { count: streak.hours }),
          })}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {t('category.since', { date: formats.time(streak.since, 'date') })}
        </Text>
      </View>
      <View accessible className="gap-sm">
        <View className="flex-row flex-wrap justify-between gap-x-md">
          <Text variant="label">{t('category.nextMilestone', { days: daysText(next) })}</Text>
          <Text variant="caption" tone="muted">
            {t('category.toGo', { time: durationText(goal - elapsed) })}
          </Text>
        </View>
        <Meter percent={(100 * elapsed) / goal} />
      </View>
      {reached.length > 0 && <Reached milestones={reached} />}
    </Card>
  );
}
