import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from './notifications';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates Android's channel if it is missing. Resolves to false when the user has blocked the channel. */
async function prepareChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
  return channel?.importance !== AndroidImportance.NONE;
}

/** Reads `status`: on Android, `granted` ignores the switch that turns off all of an app's notifications. */
async function hasPermission(): Promise<boolean> {
  return (await prepareChannel()) && (await getPermissionsAsync()).status === 'granted';
}

async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) return true;
  await requestPermissionsAsync();
  return hasPermission();
}

export const expoNotifications: Notifications = {
  hasPermission,
  requestPermission,
  async scheduleDaily({ identifier, title, body, hour, minute }) {
    await scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: CHANNEL_ID },
    });
  },
  cancel: (identifier) => cancelScheduledNotificationAsync(identifier),
  subscribeToTaps(onTap) {
    function reportTap(response: NotificationResponse) {
      // The library retains the last response, which a later subscription would report again.
      clearLastNotificationResponse();
      onTap(response.notification.request.identifier);
    }
    const subscription = addNotificationResponseReceivedListener(reportTap);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
