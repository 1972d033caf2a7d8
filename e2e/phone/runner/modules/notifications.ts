import type {
  Behaviour,
  Button,
  Channel,
  Request,
} from '../../../../src/services/reminders/__fixtures__/notificationSystem';
import type { StandIn } from '../engine/nativeModules';
import { notificationsOf } from '../notificationCentre';

/** expo-notifications. It has no push functions, so asking for a token is a fault. */
export const standIn: StandIn = (app) => {
  const centre = notificationsOf(app.phone);
  const later =
    <Args extends unknown[]>(work: (...args: Args) => unknown) =>
    (...args: Args): Promise<unknown> =>
      app.later(() => work(...args));

  return {
    expo: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: later(() => centre.permissions()),
        requestPermissionsAsync: later(() => centre.ask()),
      },
      ExpoNotificationScheduler: {
        getAllScheduledNotificationsAsync: later(() => centre.listPending()),
        scheduleNotificationAsync: later(
          (identifier: string, content: Request['content'], trigger: Request['trigger']) =>
            centre.schedule({ identifier, content, trigger })
        ),
        cancelScheduledNotificationAsync: later((id: string) => centre.cancel(id)),
      },
      ExpoNotificationPresenter: {
        getPresentedNotificationsAsync: later(() => centre.listShown()),
        dismissNotificationAsync: later((id: string) => centre.dismiss(id)),
      },
      ExpoNotificationsHandlerModule: {
        handleNotificationAsync: later((id: string, how: Behaviour) => centre.handle(id, how)),
      },
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => centre.lastResponse,
        clearLastNotificationResponse: () => void (centre.lastResponse = null),
      },
      ExpoNotificationChannelManager: {
        getNotificationChannelAsync: later((id: string) => centre.channel(id)),
        setNotificationChannelAsync: later((id: string, channel: Channel) =>
          centre.setChannel(id, channel)
        ),
      },
      ExpoNotificationCategoriesModule: {
        setNotificationCategoryAsync: later((identifier: string, actions: Button[]) => {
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
