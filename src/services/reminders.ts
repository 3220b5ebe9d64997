import { getReminderIdentifier, parseTimeOfDay, type ReminderKind } from '../models/reminder';
import type { Settings } from '../models/settings';

import type { AppContext } from './dependencies';

const NOTIFICATION_TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  weight: { title: 'Time to weigh', body: 'Tap to log today’s weight.' },
  feeding: { title: 'Feeding time', body: 'Tap to log the feed.' },
  flight: { title: 'Flying today?', body: 'Tap to log the flight.' },
};

/**
 * Schedules the reminder if it is on in `settings`, and cancels it otherwise. An unchanged reminder is
 * scheduled again too, since Android keeps its old instant after a time zone change.
 */
export function applyReminderSetting(
  { notifications }: Pick<AppContext, 'notifications'>,
  settings: Settings,
  kind: ReminderKind,
): Promise<void> {
  const identifier = getReminderIdentifier(kind);
  if (!settings[`${kind}ReminderOn`]) return notifications.cancel(identifier);
  const time = parseTimeOfDay(settings[`${kind}ReminderTime`]);
  return notifications.scheduleDaily({ identifier, ...NOTIFICATION_TEXTS[kind], ...time });
}
