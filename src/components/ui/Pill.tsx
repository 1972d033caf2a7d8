import type { ReactElement } from 'react';

import { Icon, type Glyph } from './Icon';
import { CheckIcon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  spokenLabel?: string;
  emoji?: string;
  glyph?: Glyph;
  /** Makes the pill a radio. Left out, it is a button. */
  selected?: boolean;
  onPress(): void;
}

export function Pill({
  label,
  spokenLabel = label,
  emoji,
  glyph,
  selected,
  onPress,
}: Props): ReactElement {
  const tone = selected ? 'onAccent' : 'ink';
  const mark = selected ? CheckIcon : glyph;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spokenLabel}
      className={`max-w-full flex-row items-center justify-center gap-sm rounded-[24px] border px-md py-xs ${selected ? 'border-accent bg-accent' : 'border-outline bg-card'}`}
      onPress={onPress}>
      {mark ? <Icon glyph={mark} tone={tone} /> : emoji && <Text>{emoji}</Text>}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
