import { NotificationSystem } from '../../../src/services/reminders/__fixtures__/notificationSystem';
import { emitFromExpo } from './engine/nativeModules';
import { SETTLE_MS, type Phone } from './phone';
import { stateOf } from './stateOf';

/** The system's side of notifications, which carries on while the app is closed. */
class NotificationCentre extends NotificationSystem {
  constructor(private readonly phone: Phone) {
    super({
      os: phone.os,
      now: () => phone.now,
      setAlarm(wait, ring) {
        const alarm = phone.clock.setTimeout(ring, wait);
        return () => phone.clock.clearTimeout(alarm);
      },
      askApp(notification, id) {
        if (!phone.isRunning || phone.app.state !== 'active') return false;
        const event = { id, notification };
        emitFromExpo(phone.app, 'ExpoNotificationsHandlerModule', 'onHandleNotification', event);
        return true;
      },
    });
  }

  forceStop(): void {
    this.phone.kill();
    this.dropAlarms();
  }

  /** Taps a notification, or its button with that title, which starts the app if it is closed. */
  async tap(identifier: string, button?: string): Promise<void> {
    if (!this.press(identifier, button)) return;
    if (!this.phone.isRunning) return this.phone.launch();
    const event = 'onDidReceiveNotificationResponse';
    emitFromExpo(this.phone.app, 'ExpoNotificationsEmitter', event, this.lastResponse);
    this.phone.app.moveTo('active');
    await this.phone.advance(SETTLE_MS);
  }
}

export const notificationsOf = stateOf((phone: Phone) => new NotificationCentre(phone));
