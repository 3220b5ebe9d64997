import { set } from 'date-fns/set';

import type { DailyNotification, Notifications } from '../../src/device/notifications';

import { createFakeControl } from './fakeControl';

interface FakeSchedule extends DailyNotification {
  /** The scheduled time on the day of scheduling. As on Android, a time zone change does not move it. */
  triggerAt: number;
}

export function createFakeNotifications() {
  const control = createFakeControl('Notifications', ['granted', 'not asked', 'denied', 'scheduling fails']);
  const schedules = new Map<string, FakeSchedule>();
  let tapListener: ((identifier: string) => void) | null = null;
  let launchIdentifier: string | null = null;
  const hasPermission = async () => control.mode !== 'not asked' && control.mode !== 'denied';

  const notifications: Notifications = {
    hasPermission,
    requestPermission() {
      if (control.mode === 'not asked') control.mode = 'granted';
      return hasPermission();
    },
    async scheduleDaily(notification) {
      if (control.mode === 'scheduling fails') throw new Error('Failed to schedule the notification');
      const { identifier, hour: hours, minute: minutes } = notification;
      const triggerAt = set(Date.now(), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
      schedules.set(identifier, { ...notification, triggerAt });
    },
    cancel: async (identifier) => void schedules.delete(identifier),
    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (launchIdentifier !== null) onTap(launchIdentifier);
      launchIdentifier = null;
      return () => {
        tapListener = null;
      };
    },
  };

  /** While the app is closed, the tap is reported at the next launch. */
  function tapNotification(identifier: string): void {
    if (tapListener === null) launchIdentifier = identifier;
    else tapListener(identifier);
  }

  return { ...notifications, control, schedules, tapNotification };
}
