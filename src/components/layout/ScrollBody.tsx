import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export function ScrollBody(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-md px-lg pb-lg pt-sm"
      {...props}
    />
  );
}
