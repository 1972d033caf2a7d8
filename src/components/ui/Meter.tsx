import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decoration only: the text beside it always says the same. */
export function Meter({ percent, thin }: { percent: number; thin?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`overflow-hidden rounded-pill bg-raised ${thin ? 'h-xs' : 'h-sm'}`}>
      {/* The edge shows the length without colour: a bright fill is as light as its track. */}
      {percent > 0 && (
        <View
          className="h-full rounded-pill border border-accent bg-accent"
          style={{ width: `${percent}%` }}
        />
      )}
    </View>
  );
}
