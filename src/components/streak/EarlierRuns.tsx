import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { earlierRuns, type StreakStart } from '../../domain/categories/streaks';
import { useFormats } from '../../hooks/data/useApp';
import { usePages } from '../../hooks/data/usePages';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

const RUNS_PER_PAGE = 5;

interface Props {
  start: StreakStart;
  purchaseTimes: readonly number[];
}

export function EarlierRuns({ start, purchaseTimes }: Props): ReactElement | null {
  const formats = useFormats();
  const [limit, showMore] = usePages(RUNS_PER_PAGE);
  const runs = useMemo(
    // Two purchases at one moment have no run between them.
    () =>
      earlierRuns(start, purchaseTimes)
        .filter(({ from, to }) => to > from)
        .reverse(),
    [start, purchaseTimes]
  );
  if (runs.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('category.earlierRuns')} count={runs.length} />
      <Card className="gap-md">
        {runs.slice(0, limit).map(({ from, to }) => (
          <View key={from} accessible>
            <Text variant="strong">{durationText(to - from)}</Text>
            <Text variant="caption" tone="muted">
              {t('category.runDates', {
                from: formats.time(from, 'date'),
                to: formats.time(to, 'date'),
              })}
            </Text>
          </View>
        ))}
        {runs.length > limit && (
          <Button kind="secondary" label={t('common.showEarlier')} onPress={showMore} />
        )}
      </Card>
    </View>
  );
}
