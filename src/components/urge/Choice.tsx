import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export interface ChoiceProps extends ComponentProps<typeof Button> {
  /** What the choice does, said before it is made. */
  effect: string | undefined;
}

/** Two share a row on a narrow phone. */
const ROOM_FOR_A_LONG_WORD = { paddingLeft: 4, paddingRight: 4 };

export function Choice({ effect, className = '', ...button }: ChoiceProps): ReactElement {
  return (
    <View className={`gap-xs ${className}`}>
      <Button accessibilityHint={effect} style={ROOM_FOR_A_LONG_WORD} {...button} />
      {effect && (
        <Text variant="small" tone="muted" className="text-center">
          {effect}
        </Text>
      )}
    </View>
  );
}
