import { View } from 'react-native';

import { createStyleHook } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is a radio button; omitted, it is a plain button. */
  isSelected?: boolean;
  /** Fills a plain button with the accent. */
  isEmphasized?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isEmphasized,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const isFilled = isSelected || isEmphasized;
  const color = isFilled ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} isCompact>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 40,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: palette.surfaceRaised,
  },
  filled: { backgroundColor: palette.accent },
}));
