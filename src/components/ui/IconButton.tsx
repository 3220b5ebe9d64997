import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/palettes';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by a screen reader. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
