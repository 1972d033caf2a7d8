import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** How much of the window's foot the keyboard covers, from the moment it starts to rise. */
export const useKeyboardHeight = (): number => useKeyboardState(({ height }) => height);
