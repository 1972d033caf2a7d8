import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { MAX_COOL_HOURS } from '../../../shared/limits';
import { HOURS_IN_DAY } from '../../../shared/time';
import { useIsPastFirstFrame } from '../../hooks/time/useOneStepBehind';
import { t } from '../../i18n';
import { usePalette } from '../../theme/ThemeScope';

interface WheelProps {
  unit: 'days' | 'hours';
  highest: number;
  value: number;
  onChange(value: number): void;
}

function Wheel({ unit, highest, value, onChange }: WheelProps): ReactElement {
  const { ink, card, muted } = usePalette();
  // The phones' pickers read only `accessibilityLabel`, and the web's only `aria-label`.
  const label = t(`length.${unit}`);
  // A browser makes an element of each item, and shows only the chosen one until it is opened.
  const hasAllItems = useIsPastFirstFrame() || Platform.OS !== 'web';
  const counts = hasAllItems ? [...Array(highest + 1).keys()] : [value];
  const webBox = Platform.select({
    web: {
      fontSize: '1rem' as never,
      fontFamily: 'System',
      borderWidth: 0,

      borderRadius: 8,
      paddingHorizontal: 12,
    },
  });
  return (
    <View className="min-w-[7rem] flex-1 overflow-hidden rounded-button border border-outline bg-card web:pr-sm web:focus-within:border-accent web:focus-within:outline web:focus-within:outline-1 web:focus-within:outline-accent">
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        selectedValue={value}
        // The web's picker answers with a string.
        onValueChange={(picked) => onChange(Number(picked))}
        mode="dropdown"
        dropdownIconColor={muted}
        style={[{ minHeight: 48, color: ink, backgroundColor: card }, webBox]}
        itemStyle={{ color: ink, height: 132 }}>
        {counts.map((count) => (
          <Picker.Item key={count} value={count} label={t(`time.${unit}`, { count })} />
        ))}
      </Picker>
    </View>
  );
}

/** A cooling length in days and hours. */
export function LengthPicker({
  value,
  onChange,
}: Pick<WheelProps, 'value' | 'onChange'>): ReactElement {
  const days = Math.floor(value / HOURS_IN_DAY);
  const hours = value % HOURS_IN_DAY;
  return (
    <View className="flex-row flex-wrap gap-sm">
      <Wheel
        unit="days"
        highest={MAX_COOL_HOURS / HOURS_IN_DAY}
        value={days}
        onChange={(picked) => onChange(picked * HOURS_IN_DAY + hours)}
      />
      <Wheel
        unit="hours"
        highest={HOURS_IN_DAY - 1}
        value={hours}
        onChange={(picked) => onChange(days * HOURS_IN_DAY + picked)}
      />
    </View>
  );
}
