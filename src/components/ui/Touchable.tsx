import { useId, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useChoiceKeys } from '../../hooks/platform/useChoiceKeys';
import { useTapGuard } from './taps/tapGuard';

export interface TouchableProps extends PressableProps {
  /** For a stepper, where quick taps each count. They always do on a switch. */
  repeats?: boolean;
  /** For a radio that only marks a choice. Otherwise arrow keys move the focus, and Space picks. */
  choosesOnArrow?: boolean;
  onPress(): void;
}

/** Anything that can be tapped: big enough for a thumb, visibly pressed, and safe to double-tap. */
export function Touchable({
  role = 'button',
  repeats = role === 'switch',
  choosesOnArrow = false,
  className = '',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const guard = useTapGuard();
  const id = useId();
  const keys = useChoiceKeys({ role, choosesOnArrow, onPress });
  return (
    <Pressable
      role={role}
      className={`min-h-touch min-w-touch active:opacity-60 ${className}`}
      onPress={(event) => guard.admits(event, repeats ? id : undefined) && onPress()}
      {...keys}
      {...props}
    />
  );
}
