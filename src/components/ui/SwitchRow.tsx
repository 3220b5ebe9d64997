import { Switch, View } from 'react-native';

import { usePalette } from '../../theme/themeContext';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={value}
              thumbColor={palette.switchThumb}
              trackColor={{ false: palette.border, true: palette.accent }}
              ios_backgroundColor={palette.border}
            />
          </View>
        }
      />
    </Touchable>
  );
}
