import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  testID?: string;
  children?: ReactNode;
}

/** Sits in a wrapping row, two across where there is room. */
export function StatTile({ label, value, testID, children }: Props): ReactElement {
  return (
    <Card accessible className="min-w-[45%] max-w-full grow gap-xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title" tabular testID={testID}>
        {value}
      </Text>
      {children}
    </Card>
  );
}
