import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyleHook, usePalette } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  /** Read by a screen reader. */
  label: string;
  unit?: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, unit, hasError, onFocus, onBlur, ...props }: TextBoxProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accentText}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {unit !== undefined && (
        <AppText color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.ms,
    fontSize: textVariants.body.fontSize,
    color: palette.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingTop: spacing.ms,
    paddingBottom: spacing.ms,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0, paddingRight: spacing.ms },
}));
