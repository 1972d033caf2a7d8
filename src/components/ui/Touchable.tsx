import { useId, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { useTapGuard } from './taps/tapGuard';

export interface TouchableProps extends PressableProps {
  /** For a stepper, where quick taps each count. They always do on a switch. */
  repeats?: boolean;
  onPress(): void;
}

/** Anything that can be tapped: big enough for a thumb, visibly pressed, and safe to double-tap. */
export function Touchable({
  role = 'button',
  repeats = role === 'switch',
  className = '',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const guard = useTapGuard();
  const id = useId();
  // react-native-web answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      className={`min-h-touch min-w-touch active:opacity-60 ${className}`}
      onPress={(event) => guard.admits(event, repeats ? id : undefined) && onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
