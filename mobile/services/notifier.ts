import type * as Notifee from '@notifee/react-native';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

import type { Notifier } from './ports';

const isAvailable = Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;
// An inexact alarm needs no permission and wakes an idle phone. Only Android 12 and later limit its delay.
const HAS_TIMELY_ALARMS = Platform.OS === 'android' && Platform.Version >= 31;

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
    const { default: notifee, AlarmType, TriggerType } = library();
    // Not "cancel all": Android answers that before it has finished, and may delete what is added next.
    const wanted = new Set(reminders.map(({ id }) => id));
    const stale = (await notifee.getTriggerNotificationIds()).filter((id) => !wanted.has(id));
    if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);
    if (reminders.length === 0) return;

    const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders', sound: 'default' });
    const android = { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } };
    const alarmManager = HAS_TIMELY_ALARMS && { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
    // One with the same id is replaced, which moves it after a change of time zone.
    for (const { id, at, title, body } of reminders) {
      await notifee.createTriggerNotification(
        { id, title, body, android, ios: { sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager },
      );
    }
  },

  handleBackgroundEvents() {
    // Android insists on a handler; a tap only has to open the app.
    if (isAvailable) library().default.onBackgroundEvent(async () => undefined);
  },
};
