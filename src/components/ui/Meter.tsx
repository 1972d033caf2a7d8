import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decoration only: the text beside it always says the same. */
export function Meter({ percent, thin }: { percent: number; thin?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`overflow-hidden rounded-pill bg-raised ${thin ? 'h-xs' : 'h-sm'}`}>
      <View className="h-full rounded-pill bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
