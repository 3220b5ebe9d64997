import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotifications } from '../expoNotifications';

// Only the local API exists here, so a call to any push API would throw.
jest.mock('expo-notifications', () => {
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const library = jest.mocked(ExpoNotifications);
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall ?? [];
const removeListener = jest.fn();

function setPermission(permission: { status: string; granted: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(
    permission as ExpoNotifications.NotificationPermissionsStatus,
  );
}

function buildResponse(identifier: string) {
  return { notification: { request: { identifier } } } as ExpoNotifications.NotificationResponse;
}

/** Like the library, retains `response` until it is cleared. */
function setLastResponse(response: ExpoNotifications.NotificationResponse) {
  library.getLastNotificationResponse.mockReturnValue(response);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
}

beforeEach(() => {
  for (const value of Object.values(library)) if (jest.isMockFunction(value)) value.mockReset();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

it('schedules a daily trigger with a fixed identifier, on the reminder channel', async () => {
  await expoNotifications.scheduleDaily({
    identifier: 'weight',
    title: 'Title',
    body: 'Body',
    hour: 7,
    minute: 5,
  });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'weight',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'reminders' },
  });
});

it('cancels by identifier', async () => {
  await expoNotifications.cancel('weight');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weight');
});

it('shows a notification that arrives in the foreground', async () => {
  const behavior = await foregroundHandler?.handleNotification(buildResponse('weight').notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('has no permission when status is "denied" although granted is true', async () => {
  setPermission({ status: 'denied', granted: true });
  expect(await expoNotifications.hasPermission()).toBe(false);
});

it('treats a blocked channel as no permission, on Android only', async () => {
  setPermission({ status: 'granted', granted: true });
  const channel = { importance: ExpoNotifications.AndroidImportance.NONE };
  library.setNotificationChannelAsync.mockResolvedValue(channel as ExpoNotifications.NotificationChannel);
  expect(await expoNotifications.hasPermission()).toBe(Platform.OS !== 'android');
});

it('does not prompt when permission is granted', async () => {
  setPermission({ status: 'granted', granted: true });
  await expoNotifications.requestPermission();
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the answer to the prompt', async () => {
  setPermission({ status: 'undetermined', granted: false });
  library.requestPermissionsAsync.mockImplementation(() => {
    setPermission({ status: 'granted', granted: true });
    return library.getPermissionsAsync();
  });
  expect(await expoNotifications.requestPermission()).toBe(true);
});

it('creates the channel before it prompts, on Android only', async () => {
  setPermission({ status: 'undetermined', granted: false });
  await expoNotifications.requestPermission();
  const [promptOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
  const [channelOrder = Infinity] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder < promptOrder).toBe(Platform.OS === 'android');
});

it('reports a tap while subscribed', () => {
  const onTap = jest.fn();
  expoNotifications.subscribeToTaps(onTap);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse('flight'));
  expect(onTap.mock.calls).toEqual([['flight']]);
});

it('reports the tap that launched the app to the first subscription only', () => {
  setLastResponse(buildResponse('weight'));
  const onTap = jest.fn();
  expoNotifications.subscribeToTaps(onTap);
  expoNotifications.subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([['weight']]);
});

it('removes its listener on unsubscribe', () => {
  const unsubscribe = expoNotifications.subscribeToTaps(jest.fn());
  unsubscribe();
  expect(removeListener).toHaveBeenCalled();
});
