import type * as Notifee from '@notifee/react-native';
import Constants, { ExecutionEnvironment } from 'expo-constants';

import type { Notifier } from './ports';

const isAvailable = Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;

function library(): typeof Notifee {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in Expo Go
  return require('@notifee/react-native') as typeof Notifee;
}

function allows({ authorizationStatus }: Notifee.NotificationSettings): boolean {
  return authorizationStatus >= library().AuthorizationStatus.AUTHORIZED;
}

export const notifier: Notifier = {
  isAvailable,
  isAllowed: async () => isAvailable && allows(await library().default.getNotificationSettings()),
  askPermission: async () => isAvailable && allows(await library().default.requestPermission()),

  async schedule(reminders) {
    if (!isAvailable) return;
    const { default: notifee, TriggerType } = library();
    await notifee.cancelTriggerNotifications();
    if (reminders.length === 0) return;
    const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders' });
    for (const { id, at, title, body } of reminders) {
      await notifee.createTriggerNotification(
        { id, title, body, android: { channelId, pressAction: { id: 'default' } } },
        { type: TriggerType.TIMESTAMP, timestamp: at },
      );
    }
  },

  handleBackgroundEvents() {
    // Android insists on a handler; a tap only has to open the app.
    if (isAvailable) library().default.onBackgroundEvent(async () => undefined);
  },
};
