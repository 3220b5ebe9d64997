import { createFakeControl } from './fakeControl';
import type { DailyNotification, Notifications } from '../../src/device/notifications';

export function createFakeNotifications() {
  const control = createFakeControl('Notifications', ['granted', 'denied']);
  const schedules = new Map<string, DailyNotification>();
  const hasPermission = async () => control.mode === 'granted';

  const notifications: Notifications = {
    hasPermission,
    requestPermission: hasPermission,
    scheduleDaily: async (notification) => void schedules.set(notification.identifier, notification),
    cancel: async (identifier) => void schedules.delete(identifier),
    subscribeToTaps: () => () => undefined,
  };
  return { ...notifications, control, schedules };
}
