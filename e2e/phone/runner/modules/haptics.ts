import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

/** Each vibration so far, such as `success` or `light`. */
export const hapticsOf = stateOf<Phone, string[]>(() => []);

export const standIn: StandIn = ({ phone }) => {
  const play = async (kind = 'selection'): Promise<void> => void hapticsOf(phone).push(kind);
  return {
    expo: { ExpoHaptics: { notificationAsync: play, impactAsync: play, selectionAsync: play } },
  };
};
