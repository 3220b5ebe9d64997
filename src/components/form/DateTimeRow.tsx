import { useState } from 'react';

import type { DateTimePickerProps } from '../../device/dateTimePicker';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { ListRow } from '../ui/ListRow';

interface DateTimeRowProps {
  label: string;
  mode?: DateTimePickerProps['mode'];
  value: number;
  onChange: (timestamp: number) => void;
  /** Returns the latest time that the picker offers. Called when the picker opens. */
  getMaximum?: () => number;
  error?: string;
}

/** A list row that shows a date or time and opens the platform's picker. */
export function DateTimeRow({
  label,
  mode = 'datetime',
  value,
  onChange,
  getMaximum,
  error,
}: DateTimeRowProps) {
  const { DateTimePicker } = useAppContext();
  const formatter = useFormatter();
  const [openPicker, setOpenPicker] = useState<{ maximum?: number } | null>(null);
  const formatValue = {
    date: formatter.formatDay,
    time: formatter.formatTime,
    datetime: formatter.formatDayAndTime,
  }[mode];

  function confirmValue(timestamp: number) {
    setOpenPicker(null);
    // A picker drops seconds and cannot tell the repeated DST hours apart, so an equal display is no edit.
    if (formatValue(timestamp) !== formatValue(value)) onChange(timestamp);
  }

  return (
    <>
      <ListRow
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        title={formatValue(value)}
        subtitle={label}
        error={error}
        onPress={() => setOpenPicker({ maximum: getMaximum?.() })}
      />
      {openPicker && (
        <DateTimePicker
          mode={mode}
          value={value}
          maximum={openPicker.maximum}
          onConfirm={confirmValue}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
