import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useToneColor } from '../../theme/useToneColor';
import type { Tone } from './Text';

export type Glyph = LucideIcon;

const FIXED_SIZE = { flexShrink: 0 };

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  tone = 'muted',
  size = 20,
}: Props): ReactElement {
  return <Drawing color={useToneColor(tone)} size={size} style={FIXED_SIZE} aria-hidden />;
});
