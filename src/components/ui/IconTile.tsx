import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';
import { radii } from '../../theme/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({ name, isDestructive }: { name: IconName; isDestructive?: boolean }) {
  const palette = usePalette();
  const backgroundColor = applyOpacity(isDestructive ? palette.error : palette.accent, TINT_OPACITY);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} color={isDestructive ? 'error' : 'accentText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radii.md, alignItems: 'center', justifyContent: 'center' },
});
