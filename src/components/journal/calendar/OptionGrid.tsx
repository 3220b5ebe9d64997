import { View } from 'react-native';

import { createStyleHook } from '../../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/tokens';
import { Field } from '../../form/Field';
import { AppText } from '../../ui/AppText';
import type { Option } from '../../ui/SegmentedControl';
import { Touchable } from '../../ui/Touchable';

interface OptionGridProps {
  label: string;
  options: readonly Option<number>[];
  value: number;
  onChange: (value: number) => void;
}

/** A labelled choice of one option, as four columns of tiles. */
export function OptionGrid({ label, options, value, onChange }: OptionGridProps) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}: ${option.label}`}
              onPress={() => onChange(option.value)}
              style={styles.cell}
            >
              <View style={[styles.tile, isSelected && styles.selected]}>
                <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} isCentered isCompact>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const CELL_PADDING = 2;
/** Under 25%, so that a rounding error cannot wrap the last cell of a row. */
const CELL_WIDTH = '24.9%';

const useStyles = createStyleHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { width: CELL_WIDTH, padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: palette.surfaceRaised,
  },
  selected: { backgroundColor: palette.accent },
}));
