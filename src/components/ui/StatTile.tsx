import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  testID?: string;
  /** Makes the tile a button with this spoken name. */
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

const IN_A_ROW = 'min-w-[45%] max-w-full grow';

/** Sits in a wrapping row, two across where there is room. */
export function StatTile({ label, value, testID, action, children }: Props): ReactElement {
  const card = (
    <Card accessible={!action} className="grow gap-xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title" tabular testID={testID}>
        {value}
      </Text>
      {children}
    </Card>
  );
  if (!action) return <View className={IN_A_ROW}>{card}</View>;
  return (
    <Touchable aria-label={action.label} className={IN_A_ROW} onPress={action.onPress}>
      {card}
    </Touchable>
  );
}
