import type { View } from 'react-native';

/** Phones have no keyboard focus to hand on. */
export function cardOf(_urgeId: string, _neighbour: View | null): View | null {
  return null;
}
