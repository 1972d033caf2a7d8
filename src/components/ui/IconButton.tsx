import type { ReactElement } from 'react';

import { Icon, type Glyph } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface Props {
  glyph: Glyph;
  label: string;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ glyph, label, tone, size, disabled, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={`items-center justify-center rounded-button ${disabled ? 'opacity-30' : ''}`}
      onPress={onPress}>
      <Icon glyph={glyph} tone={tone} size={size} />
    </Touchable>
  );
}
