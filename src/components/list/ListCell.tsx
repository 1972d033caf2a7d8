import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement {
  // Browsers report a layout late, and FlashList throws if it is for a row that has gone since.
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  });
  return (
    <View
      dataSet={{ row: index }}
      onLayout={(event) => latestOnLayout.current?.(event)}
      {...props}
    />
  );
}
