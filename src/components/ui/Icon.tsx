import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ENTRY_ICONS = {
  flight: 'map-marker-path',
  weight: 'scale',
  health: 'medical-bag',
  feed: 'food-drumstick',
} as const satisfies Record<string, IconName>;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
