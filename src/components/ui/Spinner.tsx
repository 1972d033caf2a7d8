import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useToneColor } from '../../theme/useToneColor';
import type { Tone } from './Text';

export function Spinner({ tone, ...props }: { tone: Tone } & ActivityIndicatorProps): ReactElement {
  return <ActivityIndicator color={useToneColor(tone)} {...props} />;
}
