import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface Props {
  title: string;
  action?: ReactNode;
}

export function TabTitle({ title, action }: Props): ReactElement {
  return (
    <View className="min-h-[64px] flex-row flex-wrap items-center gap-x-sm py-sm">
      <Text variant="display" level={1}>
        {title}
      </Text>
      <View className="-mr-sm ml-auto max-w-full">{action}</View>
    </View>
  );
}
