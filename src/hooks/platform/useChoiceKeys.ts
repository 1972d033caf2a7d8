import type { PressableProps } from 'react-native';

export interface Choice {
  role: PressableProps['role'];
  choosesOnArrow: boolean;
  onPress(): void;
}

/** Phones bring their own ways to move among radios and to work a switch. */
export function useChoiceKeys(_choice: Choice): object {
  return {};
}
