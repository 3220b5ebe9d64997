import { View } from 'react-native';

import { WELLNESS_LABELS } from '../../models/healthNote';
import { createStyleHook } from '../../theme/themeContext';
import { BUTTON_HEIGHT, radii, spacing } from '../../theme/tokens';
import { Field } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface WellnessFieldProps {
  value: number | null;
  onChange: (wellness: number) => void;
  error?: string;
}

/** A scale from 1 to 5 with a word under each number. */
export function WellnessField({ value, onChange, error }: WellnessFieldProps) {
  const styles = useStyles();
  return (
    <Field label="Wellness" error={error}>
      <View role="radiogroup" aria-label="Wellness" style={styles.scale}>
        {WELLNESS_LABELS.map((label, index) => {
          const wellness = index + 1;
          const isSelected = wellness === value;
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`Wellness: ${wellness}, ${label}`}
              onPress={() => onChange(wellness)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText variant="heading" color={color} isCompact>
                {wellness}
              </AppText>
              <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((palette) => ({
  scale: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  option: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: palette.surfaceRaised,
  },
  selected: { backgroundColor: palette.accent },
}));
