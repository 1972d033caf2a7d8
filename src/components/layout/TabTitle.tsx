import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface Props {
  title: string;
  badge?: ReactNode;
  action?: ReactNode;
}

export function TabTitle({ title, badge, action }: Props): ReactElement {
  return (
    <View className="min-h-[80px] flex-row flex-wrap items-center gap-x-sm py-md">
      <Text variant="display" level={1}>
        {title}
      </Text>
      {badge}
      <View className="-mr-sm ml-auto max-w-full">{action}</View>
    </View>
  );
}
