import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export function ScrollBody(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // The price keypad on iOS has no key that puts it away.
      keyboardDismissMode="interactive"
      contentContainerClassName="grow gap-md px-lg pb-lg pt-sm"
      {...props}
    />
  );
}
