import { AccessibilityInfo, type View } from 'react-native';

/** Tells a screen reader, or the keyboard, about something that has just appeared. */
export function drawAttention(_view: View | null, text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** A phone's screen reader moves on by itself when a view goes. */
export function releaseAttention(_view: View | null): void {}
