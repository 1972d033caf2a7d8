import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-sm">
      {children}
    </View>
  );
}
