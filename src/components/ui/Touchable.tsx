import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  onPress(): void;
}

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Touchable({
  role = 'button',
  className = '',
  onPress,
  ...props
}: TouchableProps): ReactElement {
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
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
