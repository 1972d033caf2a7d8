import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './haptics';

export const deviceHaptics: Haptics = {
  celebrate: () => void notificationAsync(NotificationFeedbackType.Success),
  acknowledge: () => void impactAsync(ImpactFeedbackStyle.Light),
};
