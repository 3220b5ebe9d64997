import { format } from 'date-fns/format';
import { getYear } from 'date-fns/getYear';
import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { parseTimeOfDay } from '../../models/reminder';
import { applyOpacity, TINT_OPACITY } from '../../theme/palettes';
import { createStyleHook } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ReminderTimeButtonProps {
  /** Read by a screen reader, before the time. */
  label: string;
  /** "HH:mm". */
  timeOfDay: string;
  onChange: (timeOfDay: string) => void;
}

export function ReminderTimeButton({ label, timeOfDay, onChange }: ReminderTimeButtonProps) {
  const styles = useStyles();
  const { DateTimePicker } = useAppContext();
  const { today, formatTime } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  // On 15 January, because today may be a DST change on which this time does not exist.
  const timestamp = new Date(getYear(today), 0, 15, hour, minute).getTime();

  function confirmTime(pickedTimestamp: number) {
    setIsPickerOpen(false);
    onChange(format(pickedTimestamp, 'HH:mm'));
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatTime(timestamp)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong" color="accentText" isCompact>
          {formatTime(timestamp)}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={timestamp}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.ms,
    borderRadius: radii.md,
    backgroundColor: applyOpacity(palette.accent, TINT_OPACITY),
  },
}));
