import { emitFromExpo } from './engine/nativeModules';
import { SETTLE_MS, type Phone } from './phone';
import { stateOf } from './stateOf';

export interface Notification {
  identifier: string;
  content: { title?: string; body?: string; [name: string]: unknown };
  trigger: { type: string; timestamp?: number; channelId?: string } | null;
}

const OPEN_APP = 'expo.modules.notifications.actions.DEFAULT';
const IOS_MOST_PENDING = 64;

/** The system's side of notifications, which carries on while the app is closed. */
class NotificationCentre {
  /** What the user does when asked. */
  allows = true;
  isGranted = false;
  prompts = 0;
  readonly channels = new Map<string, object>();
  readonly categories = new Map<string, object[]>();
  readonly pending = new Map<string, Notification>();
  readonly shown = new Map<string, Notification>();
  lastResponse: object | null = null;

  private readonly alarms = new Map<string, number>();

  constructor(private readonly phone: Phone) {}

  get canAsk(): boolean {
    return this.isGranted || this.prompts < (this.phone.os === 'ios' ? 1 : 2);
  }

  ask(): void {
    // Android shows no prompt until the app has a channel.
    if (this.isGranted || !this.canAsk) return;
    if (this.phone.os === 'android' && this.channels.size === 0) return;
    this.prompts += 1;
    this.isGranted = this.allows;
  }

  schedule(notification: Notification): void {
    const { identifier, trigger } = notification;
    const wait = trigger ? Number(trigger.timestamp) - this.phone.now : 0;
    if (Number.isNaN(wait)) throw new Error(`The runner has no "${trigger?.type}" trigger.`);
    this.cancel(identifier);
    if (this.phone.os === 'ios') {
      if (trigger && wait <= 0) throw new Error('The time interval must be greater than 0.');
      if (this.pending.size >= IOS_MOST_PENDING) return;
    }
    this.pending.set(identifier, notification);
    const alarm = this.phone.clock.setTimeout(() => this.deliver(notification), Math.max(0, wait));
    this.alarms.set(identifier, Number(alarm));
  }

  cancel(identifier: string): void {
    this.phone.clock.clearTimeout(this.alarms.get(identifier) ?? 0);
    this.pending.delete(identifier);
  }

  /** Android's "Force stop": the alarms go, though expo-notifications still lists them. */
  forceStop(): void {
    this.phone.kill();
    for (const alarm of this.alarms.values()) this.phone.clock.clearTimeout(alarm);
    this.shown.clear();
  }

  /** Taps a notification or one of its buttons, which starts the app if it is closed. */
  async tap(identifier: string, actionIdentifier = OPEN_APP): Promise<void> {
    const request = this.shown.get(identifier);
    if (!request) throw new Error(`No notification "${identifier}" is showing.`);
    this.shown.delete(identifier);
    this.lastResponse = { actionIdentifier, notification: { date: this.phone.now, request } };
    if (!this.phone.isRunning) return this.phone.launch();
    const event = 'onDidReceiveNotificationResponse';
    emitFromExpo(this.phone.app, 'ExpoNotificationsEmitter', event, this.lastResponse);
    this.phone.app.moveTo('active');
    await this.phone.advance(SETTLE_MS);
  }

  /** While the app is in front, its handler decides. */
  readonly awaitingHandler = new Map<string, Notification>();

  private deliver(request: Notification): void {
    const id = request.identifier;
    this.pending.delete(id);
    if (!this.isGranted) return;
    const isInFront = this.phone.isRunning && this.phone.app.state === 'active';
    (isInFront ? this.awaitingHandler : this.shown).set(id, request);
    if (!isInFront) return;
    const event = { id, notification: { date: this.phone.now, request } };
    emitFromExpo(this.phone.app, 'ExpoNotificationsHandlerModule', 'onHandleNotification', event);
  }
}

export const notificationsOf = stateOf((phone: Phone) => new NotificationCentre(phone));
