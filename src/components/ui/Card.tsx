import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** For a card whose children reach its edges. */
  flush?: boolean;
}

export function Card({ flush, className = '', ...props }: Props): ReactElement {
  return (
    <View
      className={`rounded-card border border-raised bg-card ${flush ? '' : 'p-md'} ${className}`}
      {...props}
    />
  );
}
