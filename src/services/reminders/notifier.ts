import type { Reminder } from '../../domain/urges/reminders';

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

/** The platform's local notifications. A reminder is known by its urge's id. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduled(): Promise<Reminder[]>;
  /** Replaces any reminder for the same urge. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(urgeId: string): Promise<void>;
  /** Takes reminders that have already been shown out of the notification list. */
  dismissShown(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops it. */
  onTap(listener: (urgeId: string) => void): () => void;
}
