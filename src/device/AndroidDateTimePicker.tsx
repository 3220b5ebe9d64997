import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../utils/toast';

import type { DateTimePickerProps } from './dateTimePicker';
import { expoSystem } from './expoSystem';

/** Android has no `datetime` mode, so that mode opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({ mode, value, maximum, onConfirm, onCancel }: DateTimePickerProps) {
  const openFirstDialog = useEffectEvent(() => {
    function openDialog(dialogMode: 'date' | 'time', date: Date) {
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: date,
        maximumDate: maximum === undefined ? undefined : new Date(maximum),
        is24Hour: expoSystem.getLocale().uses24HourClock ?? undefined,
        onDismiss: onCancel,
        onError(error) {
          showErrorToast(error);
          onCancel();
        },
        onValueChange(_event, pickedDate) {
          if (mode === 'datetime' && dialogMode === 'date') openDialog('time', pickedDate);
          else onConfirm(pickedDate.getTime());
        },
      });
    }
    openDialog(mode === 'time' ? 'time' : 'date', new Date(value));
  });

  useEffect(() => openFirstDialog(), []);
  return null;
}
