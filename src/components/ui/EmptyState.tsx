import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  title: string;
  help?: string;
  /** For an empty state that is the whole page. */
  level?: 1;
  children?: ReactNode;
}

export function EmptyState({ glyph, title, help, level, children }: Props): ReactElement {
  return (
    <View className="items-center gap-sm py-xl">
      <View className="mb-sm rounded-pill bg-wash p-lg">
        <Icon glyph={glyph} tone="accent" size={40} />
      </View>
      <Text variant="heading" level={level} className="text-center web:text-balance">
        {title}
      </Text>
      {help && (
        <Text tone="muted" className="text-center">
          {help}
        </Text>
      )}
      {children && <View className="mt-md w-full items-center gap-sm">{children}</View>}
    </View>
  );
}
