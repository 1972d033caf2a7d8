import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export interface ChoiceProps extends ComponentProps<typeof Button> {
  /** What the choice does, said before it is made. */
  effect: string | undefined;
}

export function Choice({ effect, className = '', ...button }: ChoiceProps): ReactElement {
  return (
    <View className={`gap-xs ${className}`}>
      <Button accessibilityHint={effect} {...button} />
      {effect && (
        <Text variant="small" tone="muted" className="text-center">
          {effect}
        </Text>
      )}
    </View>
  );
}
