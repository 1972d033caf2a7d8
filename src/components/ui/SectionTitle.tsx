import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ title, count }: { title: string; count?: number }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-sm pb-sm pt-md">
      <Text variant="heading" level={2} className="shrink">
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="strong" tone="muted" tabular>
          {count}
        </Text>
      )}
    </View>
  );
}
