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
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

export function StreakCard({ emoji, streak }: { emoji: string; streak: Streak }): ReactElement {
  const formats = useFormats();
  const { next } = milestonesAt(streak.days);
  const elapsed = streak.days * millisecondsInDay + streak.hours * millisecondsInHour;
  const goal = next * millisecondsInDay;
  return (
    <Card className="gap-md">
      <View accessible className="flex-row items-start gap-md">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-sm">
            <BigFigure tone="accent" testID="running-days">
              {formats.number(streak.days)}
            </BigFigure>
            <Text variant="heading">{t('categories.daysClean', { count: streak.days })}</Text>
          </View>
          <Text variant="caption" tone="muted">
            {t('category.since', { date: formats.time(streak.since, 'date') })}
          </Text>
        </View>
        <EmojiTile emoji={emoji} />
      </View>
      <View accessible className="gap-sm">
        <View className="flex-row flex-wrap justify-between gap-x-md">
          <Text variant="label">{t('category.nextMilestone', { count: next })}</Text>
          <Text variant="caption" tone="muted">
            {t('category.toGo', { time: durationText(goal - elapsed) })}
          </Text>
        </View>
        <Meter percent={(100 * elapsed) / goal} />
      </View>
    </Card>
  );
}
