import { LinearGradient } from 'expo-linear-gradient';
import type { StyleProp, ViewStyle } from 'react-native';

import { applyOpacity, type ColorName } from '../../theme/palettes';
import { createStyleHook, usePalette } from '../../theme/themeContext';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Sentence case and less padding, for buttons that share a row or sit in a card. */
  isCompact?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'accentText',
  destructive: 'error',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  accessibilityLabel,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isLarge = !isCompact && (variant === 'primary' || variant === 'secondary');
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, isLarge && styles.large, styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[palette.accent, palette.accentGradientEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      )}
      {icon && <Icon name={icon} color={LABEL_COLORS[variant]} />}
      <AppText variant={isLarge ? 'button' : 'bodyStrong'} color={LABEL_COLORS[variant]} isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
  },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.md },
  primary: { backgroundColor: palette.accent, boxShadow: `0 4px 12px ${applyOpacity(palette.accent, 0.25)}` },
  secondary: { backgroundColor: palette.surfaceRaised },
  text: {},
  destructive: {},
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.xl },
}));
