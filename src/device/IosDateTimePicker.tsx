import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, usePalette } from '../theme/themeContext';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, textVariants } from '../theme/tokens';

import type { DateTimePickerProps } from './dateTimePicker';

/** React Native's Button is lower than MIN_TOUCH_SIZE. */
function PickerButton({ label, color, onPress }: { label: string; color: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={[textVariants.heading, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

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
          <PickerButton label="Cancel" color={palette.textSecondary} onPress={onCancel} />
          <PickerButton label="Done" color={palette.accentText} onPress={() => onConfirm(date.getTime())} />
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
    padding: spacing.sm,
  },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: 0.6 },
}));
