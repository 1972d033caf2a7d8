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
  /** Narrower, for a row that must fit above the keyboard. */
  compact?: boolean;
  onPress(): void;
}

export function Pill({
  label,
  spokenLabel = label,
  emoji,
  glyph,
  selected,
  compact,
  onPress,
}: Props): ReactElement {
  const tone = selected ? 'onAccent' : 'ink';
  const mark = selected ? CheckIcon : glyph;
  const compactPadding = emoji ? 'gap-xs pl-sm pr-[10px]' : 'gap-xs px-[12px]';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      choosesOnArrow
      aria-checked={selected}
      aria-label={spokenLabel}
      className={`max-w-full flex-row items-center justify-center rounded-[24px] border py-xs ${compact ? compactPadding : 'gap-sm px-md'} ${selected ? 'border-accent bg-accent' : 'border-outline bg-card'}`}
      onPress={onPress}>
      {mark ? <Icon glyph={mark} tone={tone} /> : emoji && <Text>{emoji}</Text>}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
