import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Uses each value as its own label. */
export function createOptions<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: value }));
}

interface SegmentedControlProps<Value> {
  /** Read by a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'textSecondary'} isCentered isCompact>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.lg,
    backgroundColor: palette.surfaceRaised,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: radii.md },
  selected: { backgroundColor: palette.accent },
}));
