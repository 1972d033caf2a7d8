import type { Reminder, ReminderStamp } from '../../domain/urges/reminders';

export type NotificationPermission =
  | 'granted'
  /** Android: the user has turned off only the channel for silent reminders. */
  | 'silentDenied'
  | 'denied'
  | 'undecided'
  /** This browser has no notifications to allow. */
  | 'unavailable';

export const REMINDER_BUTTONS = ['letGo', 'waitAgain'] as const;
export type ReminderButton = (typeof REMINDER_BUTTONS)[number];

export interface ReminderTap extends Pick<ReminderStamp, 'id' | 'basis'> {
  /** One of `REMINDER_BUTTONS`. Anything else is a tap on the reminder itself. */
  action: string;
}

/** The platform's local notifications. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** For a change made without leaving the app. Returns a function that stops it. */
  onPermissionChange(listener: () => void): () => void;
  /** Renames the buttons and channels that the system holds. */
  reword(): Promise<void>;
  scheduled(): Promise<ReminderStamp[]>;
  /** Replaces any scheduled reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Those in the system's notification list. */
  shown(): Promise<ReminderStamp[]>;
  dismiss(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops it. */
  onTap(listener: (tap: ReminderTap) => void): () => void;
}
