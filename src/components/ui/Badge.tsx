import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, TINT_OPACITY } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Badge({ icon, label, color }: { icon: IconName; label: string; color: ColorName }) {
  const backgroundColor = applyOpacity(usePalette()[color], TINT_OPACITY);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
