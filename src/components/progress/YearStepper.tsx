import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { IconButton } from '../ui/IconButton';
import { BackIcon, ForwardIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import type { ShownYear } from './useKeptInYear';

export function YearStepper({ year, kept, earlier, later, showYear }: ShownYear): ReactElement {
  const formats = useFormats();
  const steps = [
    { to: earlier, glyph: BackIcon, label: t('progress.earlierYear') },
    { to: later, glyph: ForwardIcon, label: t('progress.laterYear') },
  ];
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View accessible aria-live="polite" className="max-w-full">
        <Text variant="label" tone="muted" testID="chart-year">
          {t('progress.keptInYear', { year: String(year) })}
        </Text>
        <Text variant="title" tabular testID="year-total">
          {formats.money(kept)}
        </Text>
      </View>
      {(earlier ?? later) !== undefined && (
        <View className="-mr-sm ml-auto flex-row">
          {steps.map(({ to, ...step }) => (
            <IconButton
              key={step.label}
              {...step}
              repeats
              tone="ink"
              size={24}
              disabled={to === undefined}
              onPress={() => showYear(to ?? year)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
