import { useEffect, useEffectEvent, useState } from 'react';

import { createSerialQueue } from '../../database/connection';
import { getUserMessage } from '../../models/errors';
import { listEnabledReminders, REMINDER_KINDS, type ReminderKind } from '../../models/reminder';
import type { AppContext } from '../../services/dependencies';
import { applyReminderSetting } from '../../services/reminders';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { showToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';
import { useOnForeground } from '../useOnForeground';

const ALL_REMINDERS_OFF = { weightReminderOn: false, feedingReminderOn: false, flightReminderOn: false };

/** Switches the reminder off, and rethrows, when it cannot be scheduled. */
async function reconcileReminder(context: AppContext, kind: ReminderKind): Promise<void> {
  const settings = useSettingsStore.getState();
  try {
    await applyReminderSetting(context, settings, kind);
  } catch (error) {
    if (settings[`${kind}ReminderOn`])
      await updateSettings(context.database, { [`${kind}ReminderOn`]: false });
    throw error;
  }
}

/** Switches every reminder off, and says so, when one is on and `getPermission` resolves to false. */
async function reconcileReminders(context: AppContext, getPermission: () => Promise<boolean>): Promise<void> {
  const needsPermission = listEnabledReminders(useSettingsStore.getState()).length > 0;
  if (needsPermission && !(await getPermission())) {
    await updateSettings(context.database, ALL_REMINDERS_OFF);
    showToast(
      'error',
      'Reminders switched off',
      'Allow notifications for Tiercel, then switch them on in Settings.',
    );
  }
  await Promise.all(REMINDER_KINDS.map((kind) => reconcileReminder(context, kind)));
}

/** Makes the scheduled notifications match the settings: at launch, on foreground and when settings change. */
export function useReminderSync(): void {
  const context = useAppContext();
  const { hasPermission, requestPermission } = context.notifications;
  const [enqueue] = useState(createSerialQueue);

  function enqueueReconciliation(getPermission: () => Promise<boolean>) {
    enqueue(() => reconcileReminders(context, getPermission)).catch((error: unknown) =>
      showToast('error', 'Reminders could not be set', getUserMessage(error)),
    );
  }

  // Launch and foreground never prompt: closing Android's prompt is itself a return to the foreground.
  const onLaunch = useEffectEvent(() => enqueueReconciliation(hasPermission));
  useOnForeground(() => enqueueReconciliation(hasPermission));
  // A restore can switch reminders on before this phone has been asked.
  const onSettingsChange = useEffectEvent(() => enqueueReconciliation(requestPermission));

  useEffect(() => {
    onLaunch();
    return useSettingsStore.subscribe(() => onSettingsChange());
  }, []);
}
