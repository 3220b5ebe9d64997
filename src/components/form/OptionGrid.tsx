import { View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { Option } from '../ui/SegmentedControl';
import { Touchable } from '../ui/Touchable';

import { Field } from './Field';

export interface OptionGridProps<Value> {
  label: string;
  /** An option's `caption` is a word under its label. */
  options: readonly (Option<Value> & { caption?: string })[];
  /** Omitted, the options share each line according to their widths. */
  columnCount?: number;
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** A labelled choice of one option, as tiles that fill the width. */
export function OptionGrid<Value>({
  label,
  options,
  columnCount,
  value,
  onChange,
  error,
}: OptionGridProps<Value>) {
  const styles = useStyles();
  const cellSize: ViewStyle =
    columnCount === undefined ? { flexGrow: 1 } : { width: `${ROW_WIDTH_PERCENT / columnCount}%` };
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}: ${option.label}${option.caption ? `, ${option.caption}` : ''}`}
              onPress={() => onChange(option.value)}
              style={[styles.cell, cellSize]}
            >
              <View style={[styles.tile, isSelected && styles.selected]}>
                <AppText variant={option.caption ? 'heading' : 'label'} color={color} isCentered isCompact>
                  {option.label}
                </AppText>
                {option.caption ? (
                  <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
                    {option.caption}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const CELL_PADDING = 2;
/** Under 100, so that a rounding error cannot wrap the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;

const useStyles = createStyleHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { minWidth: MIN_TOUCH_SIZE, padding: CELL_PADDING },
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
