import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReminderKind } from '../../models/reminder';
import { updateSettings } from '../../stores/settingsStore';
import { showErrorToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';
import { useOnForeground } from '../useOnForeground';

/** Saves a switch once notifications are permitted. `useReminderSync` then updates the schedule. */
export function useReminderSwitches() {
  const { database, notifications } = useAppContext();
  const [deniedKind, setDeniedKind] = useState<ReminderKind | null>(null);

  const { mutate: switchReminder } = useMutation({
    async mutationFn({ kind, isOn }: { kind: ReminderKind; isOn: boolean }) {
      const isDenied = isOn && !(await notifications.requestPermission());
      setDeniedKind(isDenied ? kind : null);
      if (!isDenied) await updateSettings(database, { [`${kind}ReminderOn`]: isOn });
    },
  });

  // Completes the denied request when the user comes back from granting permission in device settings.
  useOnForeground(() => {
    if (deniedKind === null) return;
    notifications.hasPermission().then((isGranted) => {
      if (isGranted) switchReminder({ kind: deniedKind, isOn: true });
    }, showErrorToast);
  });

  return { switchReminder, isDenied: deniedKind !== null, dismissDenial: () => setDeniedKind(null) };
}
