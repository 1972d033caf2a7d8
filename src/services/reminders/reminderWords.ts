export interface ReminderWords {
  /** What Android's settings call these notifications. */
  channelName: string;
  title: string;
  body(urgeName: string): string;
}
