/**
 * The native side of expo-notifications on iOS and on Android 13, as its Swift and Kotlin sources
 * and the systems behind them behave. Jest and the phone runner both use it.
 */

export interface Request {
  identifier: string;
  content: {
    title?: string;
    body?: string;
    data?: object;
    sound?: boolean;
    interruptionLevel?: string;
    categoryIdentifier?: string;
  };
  trigger: { type: string; timestamp?: number; channelId?: string } | null;
}

export interface Button {
  identifier: string;
  buttonTitle: string;
  options?: { opensAppToForeground?: boolean };
}

export interface Channel {
  name: string;
  importance: number;
}

/** The app's answer, for a notification that falls due while it is in front. */
export interface Behaviour {
  shouldShowList?: boolean;
  shouldShowBanner?: boolean;
  shouldPlaySound?: boolean;
}

/** A notification as the user meets it. */
export interface Shown extends Request {
  sounded: boolean;
  litScreen: boolean;
  buttons: Button[];
}

export interface Host {
  os: string;
  now(): number;
  /** Returns a function that cancels it. */
  setAlarm(wait: number, ring: () => void): () => void;
  /** Asks the app's handler if the app is in front, and answers whether it was. */
  askApp(notification: object, id: string): boolean;
}

export const OPEN_APP = 'expo.modules.notifications.actions.DEFAULT';
export const IMPORTANCE = { none: 2, default: 5, high: 6 };
const IOS_MOST_PENDING = 64;
const IN_BACKGROUND = { shouldShowList: true, shouldShowBanner: true, shouldPlaySound: true };
/** Android groups this many under a summary of its own, which the app then finds in its list. */
const ANDROID_GROUPS_AT = 4;
const GROUP_SUMMARY: Request = {
  identifier: 'expo-notifications://foreign_notifications?tag=ranker_group&id=2147483647',
  content: { data: {} },
  trigger: null,
};

export class NotificationSystem {
  /** What the user does when asked. */
  allows = true;
  isGranted = false;
  prompts = 0;
  readonly channels = new Map<string, Channel>();
  readonly categories = new Map<string, Button[]>();
  readonly pending = new Map<string, Request>();
  readonly shown = new Map<string, Shown>();
  lastResponse: object | null = null;

  private readonly alarms = new Map<string, () => void>();
  private readonly awaitingApp = new Map<string, Request>();
  private readonly isIos: boolean;

  constructor(private readonly host: Host) {
    this.isIos = host.os === 'ios';
  }

  permissions(): { status: string; granted: boolean; canAskAgain: boolean } {
    const { isGranted: granted, isIos, prompts } = this;
    // Android answers "denied" before it has asked, too.
    const refusal = isIos && prompts === 0 ? 'undetermined' : 'denied';
    const canAskAgain = granted || prompts < (isIos ? 1 : 2);
    return { status: granted ? 'granted' : refusal, granted, canAskAgain };
  }

  ask(): object {
    // Android shows no prompt until the app has a channel.
    const canPrompt = this.permissions().canAskAgain && (this.isIos || this.channels.size > 0);
    if (canPrompt && !this.isGranted) {
      this.prompts += 1;
      this.isGranted = this.allows;
    }
    return this.permissions();
  }

  channel(id: string): Channel | null {
    if (this.isIos) throw new Error('Channels exist only on Android.');
    return this.channels.get(id) ?? null;
  }

  /** Once a channel exists, only its name is the app's to change. */
  setChannel(id: string, channel: Channel): Channel | null {
    this.channels.set(id, { ...channel, ...this.channel(id), name: channel.name });
    return this.channel(id);
  }

  schedule(given: Request): string {
    const request: Request = JSON.parse(JSON.stringify(given));
    const { identifier, trigger } = request;
    if (trigger?.timestamp === undefined) throw new Error('Only a date trigger is modelled.');
    if (this.isIos) trigger.timestamp = Math.floor(trigger.timestamp / 1000) * 1000;
    const wait = trigger.timestamp - this.host.now();
    if (this.isIos && wait <= 0) throw new Error('The time interval must be greater than 0.');
    this.cancel(identifier);
    // Neither system says that it has dropped one.
    if (wait < 0 || (this.isIos && this.pending.size >= IOS_MOST_PENDING)) return identifier;
    this.pending.set(identifier, request);
    this.alarms.set(
      identifier,
      this.host.setAlarm(wait, () => this.deliver(request))
    );
    return identifier;
  }

  cancel(identifier: string): void {
    this.alarms.get(identifier)?.();
    this.pending.delete(identifier);
  }

  /** iOS gives a date back as an interval. */
  listPending(): object[] {
    return [...this.pending.values()].map(({ trigger, ...request }) => {
      const value = Number(trigger?.timestamp);
      const seconds = (value - this.host.now()) / 1000;
      return { ...request, trigger: this.isIos ? { seconds } : { type: 'date', value } };
    });
  }

  listShown(): object[] {
    const isGrouped = !this.isIos && this.shown.size >= ANDROID_GROUPS_AT;
    return [...this.shown.values(), ...(isGrouped ? [GROUP_SUMMARY] : [])].map((request) => ({
      request,
    }));
  }

  dismiss(identifier: string): void {
    if (identifier === GROUP_SUMMARY.identifier) this.shown.clear();
    this.shown.delete(identifier);
  }

  /** Android's "Force stop": the alarms go, though expo-notifications still lists them. */
  dropAlarms(): void {
    for (const cancel of this.alarms.values()) cancel();
    this.shown.clear();
  }

  /** Taps a notification, or its button with that title, and answers whether the app opens. */
  press(identifier: string, title?: string): boolean {
    const request = this.shown.get(identifier);
    if (!request) throw new Error(`No notification "${identifier}" is showing.`);
    const button = request.buttons.find(({ buttonTitle }) => buttonTitle === title);
    if (title !== undefined && !button) throw new Error(`It has no "${title}" button.`);
    // On Android a button leaves the notification where it is.
    if (this.isIos || !button) this.shown.delete(identifier);
    const actionIdentifier = button?.identifier ?? OPEN_APP;
    this.lastResponse = { actionIdentifier, notification: { date: this.host.now(), request } };
    return !button || (button.options?.opensAppToForeground ?? !this.isIos);
  }

  handle(identifier: string, behaviour: Behaviour): void {
    this.show(this.awaitingApp.get(identifier)!, behaviour);
  }

  private deliver(request: Request): void {
    const { identifier } = request;
    this.pending.delete(identifier);
    if (!this.isGranted) return;
    this.awaitingApp.set(identifier, request);
    const notification = { date: this.host.now(), request };
    if (!this.host.askApp(notification, identifier)) this.show(request, IN_BACKGROUND);
  }

  private show(request: Request, behaviour: Behaviour): void {
    const { content, trigger } = request;
    // For a channel that does not exist, the library makes a loud one.
    const { importance } = this.channels.get(trigger?.channelId ?? '') ?? {
      importance: IMPORTANCE.high,
    };
    if (!behaviour.shouldShowList || importance === IMPORTANCE.none) return;
    const interrupts = this.isIos
      ? content.interruptionLevel !== 'passive'
      : importance >= IMPORTANCE.default;
    this.shown.set(request.identifier, {
      ...request,
      // Left out, `sound` means the default one on both systems.
      sounded: interrupts && content.sound !== false && behaviour.shouldPlaySound === true,
      litScreen: interrupts && behaviour.shouldShowBanner === true,
      buttons: this.categories.get(content.categoryIdentifier ?? '') ?? [],
    });
  }
}
