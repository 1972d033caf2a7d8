import type { Reminder } from '../domain/urges/reminders';
import type { NotificationPermission, Notifier, ReminderTap } from '../services/reminders/notifier';
import type { FileAccess, OutgoingFile } from '../services/files/fileAccess';
import type { LanguageChoice } from '../services/device/language/languageChoice';
import type { Secrets } from '../services/device/secrets';

const IOS_PENDING_LIMIT = 64;

export function memorySecrets(
  values = new Map<string, string>()
): Secrets & { values: typeof values } {
  return {
    values,
    read: async (name) => values.get(name) ?? null,
    async write(name, value) {
      if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid key provided to SecureStore: ${name}`);
      values.set(name, value);
    },
    remove: async (name) => void values.delete(name),
  };
}

export function memoryLanguageChoice(stored: string | null = null): LanguageChoice {
  return {
    read: async () => stored,
    write: async (language) => void (stored = language),
    takeAsked: async () => null,
    onAsked: () => () => undefined,
  };
}

export class FakeNotifier implements Notifier {
  current: NotificationPermission = 'undecided';
  /** What the user answers when prompted. */
  answer: NotificationPermission | Promise<NotificationPermission> = 'granted';
  prompts = 0;
  calls = 0;
  pending = new Map<string, Reminder>();
  showing = new Map<string, Reminder>();
  permissionListeners = new Set<() => void>();
  tapListeners = new Set<(tap: ReminderTap) => void>();

  permission = async () => this.current;
  reword = async () => undefined;
  scheduled = async () => [...this.pending.values()];
  shown = async () => [...this.showing.values()];
  dismiss = async (id: string) => void this.showing.delete(id);

  onPermissionChange = (listener: () => void) => {
    this.permissionListeners.add(listener);
    return () => void this.permissionListeners.delete(listener);
  };

  requestPermission = async () => {
    this.prompts += 1;
    return (this.current = await this.answer);
  };

  schedule = async (reminder: Reminder) => {
    this.calls += 1;
    this.pending.set(reminder.id, reminder);
    if (this.pending.size > IOS_PENDING_LIMIT) throw new Error('iOS keeps only 64 notifications');
  };

  cancel = async (id: string) => {
    this.calls += 1;
    this.pending.delete(id);
  };

  onTap = (listener: (tap: ReminderTap) => void) => {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  };
}

export class FakeFiles implements FileAccess {
  shared: { name: string; text: string } | null = null;
  share = async ({ name, parts }: OutgoingFile) =>
    void (this.shared = { name, text: parts.join('') });
  pick = async () => null;
  discard = async () => void (this.shared = null);
}
