import { useEffect, useEffectEvent } from 'react';

import { useReminderSync } from '../../hooks/reminders/useReminderSync';
import { useAppContext } from '../../hooks/useAppContext';
import { type LogScreenName, useOpenLogScreen } from '../../hooks/useOpenLogScreen';
import { getReminderIdentifier, REMINDER_KINDS, type ReminderKind } from '../../models/reminder';

const SCREEN_NAMES: Record<ReminderKind, LogScreenName> = {
  weight: 'LogWeight',
  feeding: 'AddFeed',
  flight: 'LogFlight',
};

/** Keeps reminders scheduled, and opens a tapped reminder's form. Mount it once navigation is ready. */
export function ReminderHost() {
  const { notifications } = useAppContext();
  const openLogScreen = useOpenLogScreen();
  useReminderSync();

  const onTap = useEffectEvent((identifier: string) => {
    const tappedKind = REMINDER_KINDS.find((kind) => getReminderIdentifier(kind) === identifier);
    if (tappedKind !== undefined) openLogScreen(SCREEN_NAMES[tappedKind]);
  });
  useEffect(() => notifications.subscribeToTaps((identifier) => onTap(identifier)), [notifications]);

  return null;
}
