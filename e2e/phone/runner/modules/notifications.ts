import type { StandIn } from '../engine/nativeModules';
import { notificationsOf, type Notification } from '../notificationCentre';

/** expo-notifications. It has no push functions, so asking for a token is a fault. */
export const standIn: StandIn = (app) => {
  const centre = notificationsOf(app.phone);
  const isIos = app.phone.os === 'ios';
  const later =
    <Args extends unknown[]>(work: (...args: Args) => unknown) =>
    (...args: Args): Promise<unknown> =>
      app.later(() => work(...args));

  function permissions(): object {
    // Android answers "denied" before it has asked, too.
    const refusal = isIos && centre.prompts === 0 ? 'undetermined' : 'denied';
    const { isGranted: granted, canAsk: canAskAgain } = centre;
    return { status: granted ? 'granted' : refusal, granted, canAskAgain, expires: 'never' };
  }

  /** iOS gives a date back as an interval. */
  function listed({ trigger, ...rest }: Notification): object {
    const value = trigger?.timestamp ?? app.phone.now;
    const seconds = (value - app.phone.now) / 1000;
    return {
      ...rest,
      trigger: isIos ? { type: 'timeInterval', seconds } : { ...trigger, value },
    };
  }

  return {
    expo: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: later(permissions),
        requestPermissionsAsync: later(() => (centre.ask(), permissions())),
      },
      ExpoNotificationScheduler: {
        getAllScheduledNotificationsAsync: later(() => [...centre.pending.values()].map(listed)),
        scheduleNotificationAsync: later((identifier: string, content: object, trigger: object) => {
          centre.schedule(JSON.parse(JSON.stringify({ identifier, content, trigger })));
          return identifier;
        }),
        cancelScheduledNotificationAsync: later((id: string) => centre.cancel(id)),
      },
      ExpoNotificationPresenter: {
        getPresentedNotificationsAsync: later(() =>
          [...centre.shown.values()].map((request) => ({ request }))
        ),
        dismissNotificationAsync: later((id: string) => centre.shown.delete(id)),
        dismissAllNotificationsAsync: later(() => centre.shown.clear()),
      },
      ExpoNotificationsHandlerModule: {
        handleNotificationAsync: later((id: string, { shouldShowList = false }) => {
          if (shouldShowList) centre.shown.set(id, centre.awaitingHandler.get(id)!);
        }),
      },
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => centre.lastResponse,
        clearLastNotificationResponse: () => void (centre.lastResponse = null),
      },
      ExpoNotificationChannelManager: {
        getNotificationChannelAsync: later((id: string) => centre.channels.get(id) ?? null),
        // Once a channel exists, only its name is the app's to change.
        setNotificationChannelAsync: later((id: string, channel: { name: string }) => {
          centre.channels.set(id, {
            id,
            ...channel,
            ...centre.channels.get(id),
            name: channel.name,
          });
          return centre.channels.get(id);
        }),
      },
      ExpoNotificationCategoriesModule: {
        setNotificationCategoryAsync: later((identifier: string, actions: object[]) => {
          centre.categories.set(identifier, actions);
          return { identifier, actions };
        }),
      },
      NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
      ExpoNotificationChannelGroupManager: {},
      ExpoBackgroundNotificationTasksModule: {},
      ExpoTopicSubscriptionModule: {},
      ExpoPushTokenManager: {},
      ExpoBadgeModule: {},
    },
  };
};
