import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';
import { COMPACT_FONT_SCALE, getMaxFontScale, type TextVariant, textVariants } from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits font scaling, for text in a control of fixed size. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isCompact,
  style,
  ...props
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : getMaxFontScale(variant)}
      {...props}
      style={[
        styles.text,
        textVariants[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
