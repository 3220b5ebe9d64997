import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from './notifications';

const CHANNEL_ID = 'reminders';

export const expoNotifications: Notifications = {
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status === 'granted',
  async requestPermission() {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
    return (await ExpoNotifications.requestPermissionsAsync()).status === 'granted';
  },
  async scheduleDaily({ identifier, title, body, hour, minute }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier,
      content: { title, body },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: (identifier) => ExpoNotifications.cancelScheduledNotificationAsync(identifier),
  subscribeToTaps(onTap) {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) =>
      onTap(response.notification.request.identifier),
    );
    return () => subscription.remove();
  },
};
