import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, usePalette } from '../theme/themeContext';
import { radii, spacing } from '../theme/tokens';

import type { DateTimePickerProps } from './dateTimePicker';

export function IosDateTimePicker({ mode, value, maximum, onConfirm, onCancel }: DateTimePickerProps) {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(() => new Date(value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
        <NativeDateTimePicker
          display="spinner"
          mode={mode}
          value={date}
          maximumDate={maximum === undefined ? undefined : new Date(maximum)}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
        <View style={styles.actions}>
          <Button title="Cancel" color={palette.textSecondary} onPress={onCancel} />
          <Button title="Done" color={palette.accentText} onPress={() => onConfirm(date.getTime())} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    backgroundColor: palette.surfaceCard,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
}));
