import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { Day } from '../../domain/days/days';
import { Touchable } from '../ui/Touchable';

/** Seven columns share the width, whatever that leaves each. */
const ANY_WIDTH = { minWidth: 0 };

const LOOKS = {
  plain: { ground: '', text: 'text-ink' },
  faint: { ground: '', text: 'text-muted opacity-40' },
  raised: { ground: 'bg-raised', text: 'font-semibold text-ink' },
  filled: { ground: 'bg-accent', text: 'font-bold text-onAccent' },
};

interface Props {
  day: Day;
  spokenLabel: string;
  look: keyof typeof LOOKS;
  isToday: boolean;
  isPicked: boolean;
  disabled: boolean;
  onPick(day: Day): void;
  /** Drawn under the date. */
  children?: ReactNode;
}

export function DayCell({
  day,
  spokenLabel,
  look,
  isToday,
  isPicked,
  disabled,
  onPick,
  children,
}: Props): ReactElement {
  const { ground, text } = LOOKS[look];
  const ring = (isPicked && 'border-2 border-accent') || (isToday && 'border border-outline') || '';
  return (
    <Touchable
      role="radio"
      aria-checked={isPicked}
      aria-label={spokenLabel}
      disabled={disabled}
      style={ANY_WIDTH}
      className="rounded-card p-[2px]"
      onPress={() => onPick(day)}>
      <View className={`h-[44px] items-center justify-center rounded-card ${ground} ${ring}`}>
        {/* Seven columns leave no room for larger text. */}
        <Text allowFontScaling={false} className={`text-[14px] ${text}`}>
          {Number(day.slice(-2))}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}
