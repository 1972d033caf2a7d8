import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  accented?: boolean;
  /** For a card whose children reach its edges. */
  flush?: boolean;
}

export function Card({ accented, flush, className = '', ...props }: Props): ReactElement {
  const border = accented ? 'border-2 border-accent' : 'border border-raised';
  return (
    <View
      className={`rounded-card bg-card ${border} ${flush ? '' : 'p-md'} ${className}`}
      {...props}
    />
  );
}
