import { AccessibilityInfo, type View } from 'react-native';

/** Tells a screen reader, or the keyboard, about something that has just appeared. */
export function drawAttention(_view: View | null, text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
