import { createContext, useContext } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** How far from the first tap, each way, a second one is still at the same place. */
export const REACH = 24;

export interface Point {
  x: number;
  y: number;
}

export interface Gesture extends Point {
  /** Names the switch, stepper or field that was tapped, which may be tapped again. */
  repeater?: string;
}

/** One gesture does one thing, whatever has come under the finger since it began. */
export interface TapGuard {
  store: StoreApi<{ gesture: Gesture | null }>;
  /** Whether a press may act. One that may begins a gesture. */
  admits(event: GestureResponderEvent | undefined, repeater?: string): boolean;
  end(gesture: Gesture): void;
}

type Press = Partial<Record<'pageX' | 'pageY' | 'screenX' | 'screenY' | 'detail', number>>;

/** Where in the window a press was. One from a keyboard or a screen reader has no place. */
function placeOf(event: GestureResponderEvent | undefined): Point | null {
  const press: Press = event?.nativeEvent ?? {};
  // On iOS a sheet is a page of its own.
  const [x, y] =
    Platform.OS === 'ios' ? [press.screenX, press.screenY] : [press.pageX, press.pageY];
  return x === undefined || y === undefined || press.detail === 0 ? null : { x, y };
}

const isNear = (one: Point, other: Point): boolean =>
  Math.abs(one.x - other.x) <= REACH && Math.abs(one.y - other.y) <= REACH;

export function createTapGuard(): TapGuard {
  const store = createStore<{ gesture: Gesture | null }>(() => ({ gesture: null }));
  return {
    store,
    admits(event, repeater) {
      const place = placeOf(event);
      if (!place) return true;
      const last = store.getState().gesture;
      const isRepeat = repeater !== undefined && repeater === last?.repeater;
      if (last && isNear(last, place) && !isRepeat) return false;
      store.setState({ gesture: { ...place, repeater } });
      return true;
    },
    end(gesture) {
      if (store.getState().gesture === gesture) store.setState({ gesture: null });
    },
  };
}

export const TapGuardContext = createContext<TapGuard | null>(null);

export function useTapGuard(): TapGuard {
  const guard = useContext(TapGuardContext);
  if (!guard) throw new Error('A control was drawn outside the root');
  return guard;
}
