import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startOf, type Month } from '../../domain/history/months';
import type { KeptInMonth } from '../../domain/progress/keptByMonth';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PLOT_HEIGHT = 128;
/** So that a small amount never looks like none. */
const SHORTEST_BAR = 4;
const ANY_WIDTH = { minWidth: 0 };

interface Props {
  months: readonly KeptInMonth[];
  most: KeptInMonth;
  onOpen(month: Month): void;
}

/**
 * The year's shape, under a line at its best month. Columns are narrower than a thumb, so screen
 * readers and keyboards get the same months from `MonthButtons` instead.
 */
export function MonthColumns({ months, most, onOpen }: Props): ReactElement {
  const formats = useFormats();
  const heightOf = (minor: number): number =>
    Math.max(SHORTEST_BAR, (PLOT_HEIGHT * minor) / most.kept.minor);
  return (
    <View className="gap-xs">
      <Text variant="small" tone="muted" tabular>
        {t('progress.mostKept', {
          month: formats.time(startOf(most.month), 'monthName'),
          amount: formats.money(most.kept),
        })}
      </Text>
      <View aria-hidden className="flex-row border-t border-raised">
        {months.map(({ month, kept, decided }) => (
          <Touchable
            key={month}
            role="none"
            tabIndex={-1}
            disabled={decided === 0}
            className="flex-1 gap-xs"
            style={ANY_WIDTH}
            onPress={() => onOpen(month)}>
            <View
              className="items-center justify-end border-b border-outline"
              style={{ height: PLOT_HEIGHT + 1 }}>
              {kept.minor > 0 && (
                <View
                  testID="month-bar"
                  className="w-2/3 rounded-t-badge border border-b-0 border-accent bg-accent"
                  style={{ height: heightOf(kept.minor) }}
                />
              )}
            </View>
            <Text
              variant={month === most.month ? 'badge' : 'small'}
              tone={month === most.month ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center web:text-[length:min(0.75rem,16px)]">
              {formats.time(startOf(month), 'monthInitial')}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
