import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Badge({ label, quiet }: { label: string; quiet?: boolean }): ReactElement {
  return (
    <View className={`max-w-full rounded-badge px-sm py-xs ${quiet ? 'bg-raised' : 'bg-accent'}`}>
      <Text variant="badge" tone={quiet ? 'ink' : 'onAccent'}>
        {label}
      </Text>
    </View>
  );
}
