import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { usePalette } from '../../theme/ThemeScope';
import type { Tone } from './Text';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ glyph: Drawing, tone = 'muted', size = 20 }: Props): ReactElement {
  return <Drawing color={usePalette()[tone]} size={size} style={FIXED_SIZE} aria-hidden />;
}

const FIXED_SIZE = { flexShrink: 0 };
