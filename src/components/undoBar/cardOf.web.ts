import type { View } from 'react-native';

/** An urge's card, if it is drawn on the same screen as `neighbour`. */
export function cardOf(urgeId: string, neighbour: View | null): View | null {
  const screen = (neighbour as HTMLElement | null)?.closest('[role="main"]');
  return (screen?.querySelector(`[data-urge="${urgeId}"]`) ?? null) as View | null;
}
