import type { ReactElement } from 'react';

import { Icon, type Glyph } from './Icon';
import type { Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'repeats' | 'onPress'> {
  glyph: Glyph;
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({ glyph, label, tone, size, ...props }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-button ${props.disabled ? 'opacity-30' : ''}`}
      {...props}>
      <Icon glyph={glyph} tone={tone} size={size} />
    </Touchable>
  );
}
